import {useTranslation} from 'react-i18next';

import {openTab} from '../navigation/navigationRef';

/** Returns the next step of an empty state that starts with choosing a study. */
export function useBrowseStudiesAction() {
  const {t} = useTranslation();
  return {label: t('common.browseStudies'), onPress: () => openTab('Studies')};
}
