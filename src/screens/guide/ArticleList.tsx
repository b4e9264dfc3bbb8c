import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ChipRow,
  EmptyState,
  List,
  OfflineBanner,
  type SearchListProps,
} from '../../components';
import {useScrollToTopOnChange} from '../../components/useScrollToTopOnChange';
import {
  createSearchIndex,
  normalizeText,
  searchItems,
  sortByText,
} from '../../utils/search';
import {ArticleCard} from './ArticleCard';
import type {Article} from './useGuide';

export function ArticleList({
  items: articles,
  searchText,
  updatedAt,
  onClearSearch,
  onRefresh,
}: SearchListProps<Article>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const listRef = useScrollToTopOnChange<Article>(searchText);
  const [topic, setTopic] = useState<string>();
  const topics = sortByText(
    [
      ...new Map(
        articles.map(article => [normalizeText(article.topic), article.topic]),
      ).values(),
    ],
    name => name,
  );
  const index = useMemo(
    () =>
      createSearchIndex(articles, article => [
        article.title,
        `${article.topic} ${article.summary ?? ''}`,
        article.plainText,
      ]),
    [articles],
  );
  const openArticle = useCallback(
    (articleId: string) => navigation.navigate('Article', {articleId}),
    [navigation],
  );

  return (
    <List
      ref={listRef}
      data={searchItems(index, searchText).filter(
        article =>
          !topic || normalizeText(article.topic) === normalizeText(topic),
      )}
      keyExtractor={article => article.id}
      renderItem={({item}) => (
        <ArticleCard article={item} onPress={openArticle} />
      )}
      onRefresh={onRefresh}
      header={
        <>
          <OfflineBanner lastUpdatedAt={updatedAt} />
          <ChipRow
            label={t('guide.topicFilter')}
            options={[
              {value: undefined, label: t('common.all')},
              ...topics.map(name => ({value: name, label: name})),
            ]}
            value={topic}
            onChange={setTopic}
          />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="book-outline"
          badgeIcon="search"
          title={t('guide.noMatches.title')}
          message={t('guide.noMatches.message')}
          action={{
            label: t('guide.noMatches.showAll'),
            onPress() {
              setTopic(undefined);
              onClearSearch();
            },
          }}
        />
      }
    />
  );
}
