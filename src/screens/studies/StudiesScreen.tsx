import {useTranslation} from 'react-i18next';

import {SearchScreen} from '../../components';
import {CartButton} from '../checkout/CartButton';
import {NotificationBell} from '../notifications/NotificationBell';
import {FilteredListSkeleton} from './FilteredListSkeleton';
import {StudyList} from './StudyList';
import {useStudies} from './useStudies';

export function StudiesScreen() {
  const {t} = useTranslation();
  const catalog = useStudies();
  return (
    <SearchScreen
      title={t('studies.title')}
      actions={
        <>
          <CartButton />
          <NotificationBell />
        </>
      }
      searchLabel={t('studies.searchLabel')}
      searchPlaceholder={t('studies.searchPlaceholder')}
      query={{...catalog, data: catalog.studies}}
      skeleton={<FilteredListSkeleton leading="tile" />}
      emptyState={{
        icon: 'flask-outline',
        title: t('studies.empty.title'),
        message: t('studies.empty.message'),
      }}>
      {listProps => <StudyList {...listProps} />}
    </SearchScreen>
  );
}
