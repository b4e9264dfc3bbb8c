import {useTranslation} from 'react-i18next';

import type {Order} from '../../api/types.generated';
import {showToast} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {formatPhone} from '../../utils/phone';

/** Returns a function that dials the order's branch, or shows its number if the device cannot. */
export function useCallBranch({branchPhone}: Order): () => void {
  const {t} = useTranslation();
  const {browser} = useServices();
  return () => {
    browser.dialPhone(branchPhone).catch(() => {
      const phone = formatPhone(branchPhone);
      showToast(t('results.order.callFailed', {phone}), 'error');
    });
  };
}
