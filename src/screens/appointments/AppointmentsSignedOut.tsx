import {useTranslation} from 'react-i18next';

import {SignedOutState} from '../../components';
import {useBookAction} from './useBookAction';

export function AppointmentsSignedOut() {
  const {t} = useTranslation();
  const bookAction = useBookAction();
  return (
    <SignedOutState
      icon="calendar-outline"
      title={t('appointments.list.signedOutTitle')}
      message={t('appointments.list.signedOutMessage')}
      secondaryAction={bookAction}
    />
  );
}
