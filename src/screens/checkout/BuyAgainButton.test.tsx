import {screen} from '@testing-library/react-native';

import {MATEO} from '../../../dev/api/account';
import {ProblemError} from '../../../dev/api/problem';
import {buildCartItem, buildPurchaseItem} from '../../../dev/api/purchases';
import {getCartQuantities, renderVoucher} from '../../../dev/testing/checkout';
import {pressButton} from '../../../dev/testing/interactions';
import {advanceTime} from '../../../dev/testing/renderApp';
import type {TestDevice} from '../../../dev/testing/testDevice';
import type {PurchaseItem} from '../../api/types.generated';

function addMateo({server}: TestDevice) {
  server.account.dependents.push(MATEO);
}

function failDependentRequests({server}: TestDevice) {
  server.handle('listDependents', () => {
    throw new ProblemError('internal_error');
  });
}

/** Presses "Comprar de nuevo" on a used purchase of `items`. */
async function buyAgain(
  items: Partial<PurchaseItem>[],
  arrange?: (device: TestDevice) => unknown,
) {
  const {store} = await renderVoucher(
    {status: 'used', items: items.map(item => buildPurchaseItem(item))},
    arrange,
  );
  await advanceTime();
  await pressButton('Comprar de nuevo');
  return store;
}

describe('buying again', () => {
  it("uses today's price", async () => {
    const store = await buyAgain([{unitPriceMXN: '80.00'}]);

    expect(store.getState().cart.items).toMatchObject([
      {unitPriceMXN: '95.00'},
    ]);
  });

  it('keeps the person and the quantity of each line', async () => {
    const store = await buyAgain(
      [{}, {forPersonId: MATEO.id, quantity: 2}],
      addMateo,
    );

    expect(store.getState().cart.items).toEqual([
      buildCartItem('glucosa'),
      buildCartItem('glucosa', 2, MATEO.id),
    ]);
  });

  it('leaves out a study that is no longer sold, and says so', async () => {
    const store = await buyAgain([{}, {studyId: 'discontinued'}]);

    expect(getCartQuantities(store)).toEqual({glucosa: 1});
    expect(
      screen.getByText('Algunos estudios ya no están a la venta'),
    ).toBeOnTheScreen();
  });

  it("keeps a dependent's study for the dependent when the dependents fail to load", async () => {
    const store = await buyAgain(
      [{forPersonId: MATEO.id}],
      failDependentRequests,
    );

    expect(store.getState().cart.items).toEqual([
      buildCartItem('glucosa', 1, MATEO.id),
    ]);
  });

  it("gives a deleted dependent's study to the account holder", async () => {
    const store = await buyAgain([{forPersonId: MATEO.id}]);

    expect(store.getState().cart.items).toEqual([buildCartItem('glucosa')]);
  });
});
