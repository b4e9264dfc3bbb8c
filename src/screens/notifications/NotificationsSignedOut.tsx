import {useTranslation} from 'react-i18next';

import {SignedOutState} from '../../components';

export function NotificationsSignedOut() {
  const {t} = useTranslation();
  return (
    <SignedOutState
      icon="notifications-outline"
      title={t('notifications.signedOut.title')}
      message={t('notifications.signedOut.message')}
    />
  );
}
