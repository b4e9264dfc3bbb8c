import {useTranslation} from 'react-i18next';

import {SearchScreen} from '../../components';
import {FilteredListSkeleton} from '../studies/FilteredListSkeleton';
import {ArticleList} from './ArticleList';
import {useGuide} from './useGuide';

export function GuideScreen() {
  const {t} = useTranslation();
  const guide = useGuide();
  return (
    <SearchScreen
      hasBackButton
      title={t('guide.title')}
      searchLabel={t('guide.searchLabel')}
      searchPlaceholder={t('guide.searchPlaceholder')}
      query={{...guide, data: guide.data?.articles}}
      skeleton={<FilteredListSkeleton leading="none" />}
      emptyState={{
        icon: 'book-outline',
        title: t('guide.empty.title'),
        message: t('guide.empty.message'),
      }}>
      {listProps => <ArticleList {...listProps} />}
    </SearchScreen>
  );
}
