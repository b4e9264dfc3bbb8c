import {act} from '@testing-library/react-native';

import type {Purchase} from '../../src/api/types.generated';
import type {PaymentPageResult} from '../../src/services/browser';
import {itemAdded} from '../../src/store/cartSlice';
import type {AppStore} from '../../src/store/createStore';
import {buildCartItem, buildPurchase} from '../api/purchases';
import {pressButton} from './interactions';
import {advanceTime, renderApp, type RenderOptions} from './renderApp';
import type {TestDevice} from './testDevice';

export async function addToCart(store: AppStore, studyId: string) {
  act(() => {
    store.dispatch(itemAdded(buildCartItem(studyId)));
  });
  await advanceTime();
}

/** Returns the cart as `{studyId: quantity}`. */
export function getCartQuantities(store: AppStore) {
  const {items} = store.getState().cart;
  return Object.fromEntries(items.map(item => [item.studyId, item.quantity]));
}

/** Opens Ana's cart with a glucose test and a lipid panel, which total $480.00. */
export async function renderCart(options?: RenderOptions<'Cart'>) {
  const app = await renderApp({isSignedIn: true, screen: 'Cart', ...options});
  await addToCart(app.store, 'glucosa');
  await addToCart(app.store, 'perfil-lipidos');
  return app;
}

export async function renderCheckout(options?: RenderOptions<'Cart'>) {
  const app = await renderCart(options);
  await pressButton('Pagar');
  await advanceTime();
  return app;
}

/** Opens the voucher of `buildPurchase(overrides)`. */
export function renderVoucher(
  overrides?: Partial<Purchase>,
  arrange?: (device: TestDevice) => unknown,
) {
  const purchase = buildPurchase(overrides);
  return renderApp({
    isSignedIn: true,
    screen: 'Voucher',
    params: {purchaseId: purchase.id},
    arrange(device) {
      device.server.purchases.purchases.push(purchase);
      return arrange?.(device);
    },
  });
}

export async function closeCardPage(
  {services}: TestDevice,
  result: PaymentPageResult = 'returned',
) {
  act(() => services.browser.page.getValue()!.close(result));
  await advanceTime();
}
