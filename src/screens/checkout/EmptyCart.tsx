import {useTranslation} from 'react-i18next';

import {EmptyState, useBrowseStudiesAction} from '../../components';

export function EmptyCart() {
  const {t} = useTranslation();
  const browseStudiesAction = useBrowseStudiesAction();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('checkout.cart.emptyTitle')}
      message={t('checkout.cart.emptyMessage')}
      action={browseStudiesAction}
    />
  );
}
