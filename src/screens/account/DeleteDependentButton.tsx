import {useTranslation} from 'react-i18next';

import {useDeleteDependentMutation} from '../../api/account';
import {getErrorCode} from '../../api/apiError';
import {getErrorMessage} from '../../api/errorMessage';
import type {Dependent} from '../../api/types.generated';
import {Button, Notice, showToast, useConfirm} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import {useIsOnline} from '../../store/hooks';
import {getFirstName} from '../../utils/text';

interface DeleteDependentButtonProps {
  dependent: Dependent;
  onDeleted: () => void;
}

export function DeleteDependentButton({
  dependent,
  onDeleted,
}: DeleteDependentButtonProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [deleteDependent, deletion] = useDeleteDependentMutation();
  const name = getFirstName(dependent.fullName);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('account.dependents.deleteTitle', {name}),
      message: t('account.dependents.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await deleteDependent({dependentId: dependent.id});
    const errorCode = getErrorCode(error);
    // `not_found` follows a deletion whose response was lost.
    if (!error || errorCode === 'not_found') {
      showToast(t('account.dependents.deleted', {name}));
      onDeleted();
    } else if (errorCode !== 'dependent_has_appointments') {
      showToast(getErrorMessage(error), 'error');
    }
  }

  if (getErrorCode(deletion.error) === 'dependent_has_appointments') {
    return (
      <Notice
        tone="error"
        icon="calendar-outline"
        title={t('account.dependents.hasAppointmentsTitle', {name})}
        message={t('account.dependents.hasAppointmentsMessage')}
        action={{
          label: t('account.dependents.openAppointments'),
          onPress: () => openTab('Appointments'),
        }}
      />
    );
  }
  return (
    <Button
      variant="destructiveText"
      icon="trash-outline"
      label={t('account.dependents.delete')}
      disabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}
