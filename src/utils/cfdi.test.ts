import {enumValues} from '../api/constraints.generated';
import {isValidPostalCode, listCfdiUses} from './cfdi';

describe('listCfdiUses', () => {
  it.each([
    ['D01', '605 606 607 608 611 612 614 615 625'],
    ['G03', '601 603 606 612 620 621 622 623 624 625 626'],
    ['S01', enumValues.TaxRegime.join(' ')],
  ] as const)('offers %s to exactly the regimes %s', (use, expected) => {
    const regimes = enumValues.TaxRegime.filter(regime =>
      listCfdiUses(regime).includes(use),
    );

    expect(regimes.join(' ')).toBe(expected);
  });

  it('lists medical expenses first', () => {
    expect(listCfdiUses('612')).toEqual(['D01', 'G03', 'S01']);
  });
});

describe('isValidPostalCode', () => {
  it.each([
    ['03100', true],
    [' 03 100 ', true],
    ['3100', false],
    ['0310O', false],
  ])('reports %p as %p', (text, expected) => {
    expect(isValidPostalCode(text)).toBe(expected);
  });
});
