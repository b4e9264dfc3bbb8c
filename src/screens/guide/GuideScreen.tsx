import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  EmptyState,
  LargeHeader,
  QueryContent,
  Screen,
  SearchField,
} from '../../components';
import {spacing} from '../../theme';
import {FilteredListSkeleton} from '../studies/FilteredListSkeleton';
import {ArticleList} from './ArticleList';
import {useGuide} from './useGuide';

export function GuideScreen() {
  const {t} = useTranslation();
  const guide = useGuide();
  const [query, setQuery] = useState('');

  return (
    <Screen
      scroll={false}
      header={
        <LargeHeader hasBackButton title={t('guide.title')}>
          <View style={styles.search}>
            <SearchField
              label={t('guide.searchLabel')}
              placeholder={t('guide.searchPlaceholder')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </LargeHeader>
      }>
      <QueryContent query={guide} skeleton={<FilteredListSkeleton />}>
        {({articles}) =>
          articles.length === 0 ? (
            <EmptyState
              icon="book-outline"
              badgeIcon="time"
              title={t('guide.empty.title')}
              message={t('guide.empty.message')}
              action={{label: t('common.retry'), onPress: guide.refetch}}
            />
          ) : (
            <ArticleList
              articles={articles}
              query={query}
              updatedAt={guide.updatedAt}
              onClearQuery={() => setQuery('')}
              onRefresh={guide.refetch}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({search: {marginTop: spacing.sm}});
