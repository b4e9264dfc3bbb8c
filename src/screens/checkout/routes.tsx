import {Stack} from '../../navigation/navigators';
import {PendingScreen} from '../../navigation/PendingScreen';

export type CheckoutRoutes = {
  Cart: undefined;
  Checkout: undefined;
  Voucher: {purchaseId: string};
  Purchases: undefined;
};

export const checkoutScreens = (
  <>
    <Stack.Screen name="Cart" component={PendingScreen} />
    <Stack.Screen name="Checkout" component={PendingScreen} />
    <Stack.Screen name="Voucher" component={PendingScreen} />
    <Stack.Screen name="Purchases" component={PendingScreen} />
  </>
);
