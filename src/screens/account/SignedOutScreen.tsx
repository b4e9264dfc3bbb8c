import {useTranslation} from 'react-i18next';

import {Header, Screen, SignedOutState} from '../../components';

export function SignedOutScreen({title}: {title: string}) {
  const {t} = useTranslation();
  return (
    <Screen header={<Header title={title} />}>
      <SignedOutState
        icon="lock-closed-outline"
        title={t('account.signedOut.title')}
        message={t('account.signedOut.message')}
      />
    </Screen>
  );
}
