import {Stack} from '../../navigation/navigators';
import {CartScreen} from './CartScreen';
import {CheckoutScreen} from './CheckoutScreen';
import {PurchasesScreen} from './PurchasesScreen';
import {VoucherScreen} from './VoucherScreen';

export type CheckoutRoutes = {
  Cart: undefined;
  Checkout: undefined;
  /** `isNew` marks the end of a checkout. */
  Voucher: {purchaseId: string; isNew?: boolean};
  Purchases: undefined;
};

export const checkoutScreens = (
  <>
    <Stack.Screen name="Cart" component={CartScreen} />
    <Stack.Screen name="Checkout" component={CheckoutScreen} />
    <Stack.Screen name="Voucher" component={VoucherScreen} />
    <Stack.Screen name="Purchases" component={PurchasesScreen} />
  </>
);
