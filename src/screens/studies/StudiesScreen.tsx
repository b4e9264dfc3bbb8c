import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  LargeHeader,
  QueryContent,
  Screen,
  SearchField,
} from '../../components';
import {CartButton} from '../checkout/CartButton';
import {NotificationBell} from '../notifications/NotificationBell';
import {FilteredListSkeleton} from './FilteredListSkeleton';
import {StudyList} from './StudyList';
import {useStudies} from './useStudies';

export function StudiesScreen() {
  const {t} = useTranslation();
  const catalog = useStudies();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen
      scroll={false}
      header={
        <LargeHeader
          title={t('studies.title')}
          actions={
            <>
              <CartButton />
              <NotificationBell />
            </>
          }>
          <SearchField
            label={t('studies.searchLabel')}
            placeholder={t('studies.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </LargeHeader>
      }>
      <QueryContent
        query={{...catalog, data: catalog.studies}}
        skeleton={<FilteredListSkeleton />}>
        {studies =>
          studies.length === 0 ? (
            <EmptyState
              icon="flask-outline"
              badgeIcon="time"
              title={t('studies.empty.title')}
              message={t('studies.empty.message')}
              action={{label: t('common.retry'), onPress: catalog.refetch}}
            />
          ) : (
            <StudyList
              studies={studies}
              query={deferredQuery}
              updatedAt={catalog.updatedAt}
              onClearQuery={() => setQuery('')}
              onRefresh={catalog.refetch}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
