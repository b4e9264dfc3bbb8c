import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  LargeHeader,
  QueryContent,
  Screen,
  SearchField,
} from '../../components';
import {NotificationBell} from '../notifications/NotificationBell';
import {BranchesSkeleton} from './BranchesSkeleton';
import {BranchFinder} from './BranchFinder';
import {useBranches} from './useBranches';

export function BranchesScreen() {
  const {t} = useTranslation();
  const catalog = useBranches();
  const [query, setQuery] = useState('');

  return (
    <Screen
      scroll={false}
      header={
        <LargeHeader title={t('branches.title')} actions={<NotificationBell />}>
          <SearchField
            label={t('branches.searchLabel')}
            placeholder={t('branches.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </LargeHeader>
      }>
      <QueryContent
        query={{...catalog, data: catalog.branches}}
        skeleton={<BranchesSkeleton />}>
        {branches =>
          branches.length === 0 ? (
            <EmptyState
              icon="location-outline"
              badgeIcon="time"
              title={t('branches.empty.title')}
              message={t('branches.empty.message')}
              action={{label: t('common.retry'), onPress: catalog.refetch}}
            />
          ) : (
            <BranchFinder
              branches={branches}
              location={catalog.location}
              query={query}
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
