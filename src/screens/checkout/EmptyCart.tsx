import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components';
import {openTab} from '../../navigation/navigationRef';

export function EmptyCart() {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('checkout.cart.emptyTitle')}
      message={t('checkout.cart.emptyMessage')}
      action={{
        label: t('checkout.browseStudies'),
        onPress: () => openTab('Studies'),
      }}
    />
  );
}
