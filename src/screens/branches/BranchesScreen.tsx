import {useTranslation} from 'react-i18next';

import {SearchScreen} from '../../components';
import {NotificationBell} from '../notifications/NotificationBell';
import {BranchesSkeleton} from './BranchesSkeleton';
import {BranchFinder} from './BranchFinder';
import {useBranches} from './useBranches';

export function BranchesScreen() {
  const {t} = useTranslation();
  const {branches, location, ...catalog} = useBranches();
  return (
    <SearchScreen
      title={t('branches.title')}
      actions={<NotificationBell />}
      searchLabel={t('branches.searchLabel')}
      searchPlaceholder={t('branches.searchPlaceholder')}
      query={{...catalog, data: branches}}
      skeleton={<BranchesSkeleton />}
      emptyState={{
        icon: 'location-outline',
        title: t('branches.empty.title'),
        message: t('branches.empty.message'),
      }}>
      {listProps => <BranchFinder {...listProps} location={location} />}
    </SearchScreen>
  );
}
