import fc from 'fast-check';

import {formatMoney, parseCentavos, toDecimalAmount} from './money';

it.each([
  ['0', '$0.00'],
  ['95.5', '$95.50'],
  ['999.99', '$999.99'],
  ['1290.00', '$1,290.00'],
  ['1234567.05', '$1,234,567.05'],
])('formats %s as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

it.each(['', '-1.00', '1.005', '1,290.00'])('refuses the amount %p', amount => {
  expect(() => parseCentavos(amount)).toThrow(RangeError);
});

it('loses no centavo in a round trip', () => {
  fc.assert(
    fc.property(fc.nat(1e12), centavos => {
      expect(parseCentavos(toDecimalAmount(centavos))).toBe(centavos);
    }),
    {seed: 1},
  );
});
