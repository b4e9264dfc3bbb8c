import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../theme';
import {Notice} from './Notice';

/** The part of an infinite query's result that loads the next page. */
export interface Paging {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** Ends a paged list with progress or a retry, so that it never looks complete by mistake. */
export function NextPageStatus({paging}: {paging: Paging}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (paging.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
      />
    );
  }
  if (paging.isFetchNextPageError) {
    return (
      <Notice
        tone="warning"
        title={t('common.nextPageFailed')}
        action={{label: t('common.retry'), onPress: paging.fetchNextPage}}
      />
    );
  }
  return null;
}
