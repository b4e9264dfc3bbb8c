import {useTranslation} from 'react-i18next';

import type {Branch} from '../../api/types.generated';
import {useConfirm} from '../../components';
import {formatPhone} from '../../utils/phone';
import {useExternalLink} from '../branches/useExternalLink';

/** Returns a function that explains the 2-hour limit and offers to call `branch`. */
export function useDeadlineExplanation(branch: Branch) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const openLink = useExternalLink();
  return async () => {
    const shouldCall = await confirm({
      title: t('appointments.deadline.title'),
      message: t('appointments.deadline.message', {
        phone: formatPhone(branch.phone),
      }),
      confirmLabel: t('common.callBranch'),
      cancelLabel: t('appointments.deadline.dismiss'),
    });
    if (shouldCall) {
      openLink(browser => browser.dialPhone(branch.phone));
    }
  };
}
