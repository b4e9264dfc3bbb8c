import type {UnknownAction} from '@reduxjs/toolkit';
import fc from 'fast-check';
import {buildCartItem} from '../../dev/api/purchases';
import {MAX_LINE_COUNT, MAX_QUANTITY} from '../utils/cart';
import {
  cartSlice,
  itemAdded,
  itemsRestored,
  personChanged,
  quantityChanged,
} from './cartSlice';
import {paymentConfirmed} from './checkoutSlice';

const reduceItems = (...actions: UnknownAction[]) =>
  actions.reduce(cartSlice.reducer, cartSlice.getInitialState()).items;

const buildGlucose = (quantity: number, forPersonId: string | null = null) =>
  buildCartItem('glucosa', quantity, forPersonId);

describe('cart', () => {
  it('keeps one line per study and person', () => {
    const items = reduceItems(
      itemAdded(buildGlucose(1)),
      itemAdded(buildGlucose(1, 'mateo')),
      itemAdded(buildGlucose(1)),
    );

    expect(items).toEqual([buildGlucose(2), buildGlucose(1, 'mateo')]);
  });

  it('places a line beside the other lines of its study', () => {
    const lipidPanel = buildCartItem('perfil-lipidos');

    const items = reduceItems(
      itemAdded(buildGlucose(1)),
      itemAdded(lipidPanel),
      itemAdded(buildGlucose(1, 'mateo')),
    );

    expect(items).toEqual([
      buildGlucose(1),
      buildGlucose(1, 'mateo'),
      lipidPanel,
    ]);
  });

  it('joins a line with the one that its new person already has', () => {
    const items = reduceItems(
      itemAdded(buildGlucose(2)),
      itemAdded(buildGlucose(3, 'mateo')),
      personChanged({line: buildGlucose(2), forPersonId: 'mateo'}),
    );

    expect(items).toEqual([buildGlucose(5, 'mateo')]);
  });

  it('adds nothing when the same purchase is restored twice', () => {
    const restored = itemsRestored([buildGlucose(3)]);

    expect(reduceItems(itemAdded(buildGlucose(1)), restored, restored)).toEqual(
      [buildGlucose(3)],
    );
  });

  it('removes only the paid quantity for the paid person', () => {
    const items = reduceItems(
      itemAdded(buildGlucose(3)),
      itemAdded(buildGlucose(1, 'mateo')),
      paymentConfirmed({purchaseId: 'purchase-1', lines: [buildGlucose(2)]}),
    );

    expect(items).toEqual([buildGlucose(1), buildGlucose(1, 'mateo')]);
  });

  it('holds only what the server accepts, after any edits', () => {
    const person = fc.constantFrom(null, 'mateo', 'lucia');
    const item = fc.record({
      studyId: fc.nat(40).map(String),
      forPersonId: person,
      quantity: fc.integer({min: 1, max: 12}),
      name: fc.constant('Estudio'),
      unitPriceMXN: fc.constantFrom('95.00', '90.50'),
    });
    const action = fc.oneof(
      item.map(value => itemAdded(value)),
      item.map(value =>
        quantityChanged({...value, quantity: value.quantity - 1}),
      ),
      fc.array(item).map(values => itemsRestored(values)),
      fc
        .record({line: item, forPersonId: person})
        .map(value => personChanged(value)),
    );

    fc.assert(
      fc.property(fc.array(action, {maxLength: 80, size: 'max'}), actions => {
        const items = reduceItems(...actions);
        const countDistinct = (getKey: (line: (typeof items)[0]) => string) =>
          new Set(items.map(getKey)).size;

        expect(items.length).toBeLessThanOrEqual(MAX_LINE_COUNT);
        expect(
          items.filter(({quantity}) => quantity < 1 || quantity > MAX_QUANTITY),
        ).toEqual([]);
        expect(
          countDistinct(line => `${line.studyId}/${line.forPersonId}`),
        ).toBe(items.length);
        expect(
          countDistinct(line => `${line.studyId}/${line.unitPriceMXN}`),
        ).toBe(countDistinct(line => line.studyId));
      }),
      {seed: 4, numRuns: 30},
    );
  });
});
