import {useTranslation} from 'react-i18next';

import {showToast} from '../../components';
import {useServices} from '../../context/ServicesContext';
import type {BrowserService} from '../../services/browser';

/** Returns a function that runs `open`, and reports a device with no app for the link. */
export function useExternalLink() {
  const {t} = useTranslation();
  const {browser} = useServices();
  return (open: (browser: BrowserService) => Promise<void>) => {
    open(browser).catch(() => showToast(t('branches.linkFailed'), 'error'));
  };
}
