import {useTranslation} from 'react-i18next';

import {SignedOutState} from '../../components';

export function PurchasesSignedOut() {
  const {t} = useTranslation();
  return (
    <SignedOutState
      icon="bag-check-outline"
      title={t('checkout.purchases.signedOutTitle')}
      message={t('checkout.purchases.signedOutMessage')}
    />
  );
}
