import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirm} from './ConfirmDialog';

/**
 * Asks before the user leaves a form while `isDirty`. Returns a function to
 * call after saving, which lets the next navigation through.
 */
export function useDiscardConfirmation(isDirty: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({data: {action}}) => {
    // A reset follows a change of session, which the user cannot decline.
    const canLeave =
      isLeavingAllowed.current ||
      action.type === 'RESET' ||
      (await confirm({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discardChanges.confirm'),
        cancelLabel: t('common.discardChanges.cancel'),
        destructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(action);
    }
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
