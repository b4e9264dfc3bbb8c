import fc from 'fast-check';

import {createSearchIndex, searchItems, sortByText} from './search';

const NAMES = [
  'Biometría hemática',
  'Examen general de orina',
  'Glucosa en sangre',
  'Ultrasonido de riñón',
  'Vitamina B12',
  'Vitamina D',
];
const index = createSearchIndex(NAMES, name => [name]);

describe('searchItems', () => {
  it.each([
    ['case and accents', 'BIOMETRIA hematica', 'Biometría hemática'],
    ['word order', 'hemática biometría', 'Biometría hemática'],
    ['decomposed accents', 'biometri\u0301a', 'Biometría hemática'],
    [
      'pasted spacing and punctuation',
      '\u200b glu\u00adcosa,\u00a0sangre.\n',
      'Glucosa en sangre',
    ],
    ['an unfinished word', 'gluc', 'Glucosa en sangre'],
    ['filler words', 'prueba de la glucosa', 'Glucosa en sangre'],
    ['plurals', 'riñones', 'Ultrasonido de riñón'],
    ['letters that sound alike', 'viometria ematica', 'Biometría hemática'],
  ])('ignores %s', (_difference, query, expected) => {
    expect(searchItems(index, query)).toEqual([expected]);
  });

  it('searches for a filler word when it is the whole query', () => {
    expect(searchItems(index, 'examen')).toEqual(['Examen general de orina']);
  });

  it('matches the start of a word only', () => {
    expect(searchItems(index, 'metria')).toEqual([]);
  });

  it('keeps a single letter that tells two names apart', () => {
    expect(searchItems(index, 'vitamina d')).toEqual(['Vitamina D']);
    expect(searchItems(index, 'vitamina a')).toEqual([]);
  });

  it('lists matches in an earlier tier first', () => {
    const tiers = [
      ['Química', 'glucosa'],
      ['Glucosa', ''],
    ];
    expect(
      searchItems(
        createSearchIndex(tiers, item => item),
        'glucosa',
      ),
    ).toEqual([tiers[1], tiers[0]]);
  });

  it('finds any item by its own text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text => {
        expect(
          searchItems(
            createSearchIndex([text], item => [item]),
            text,
          ),
        ).toEqual([text]);
      }),
      {seed: 1},
    );
  });
});

it('sorts accented names among the plain ones', () => {
  expect(sortByText(['Zinc', 'biopsia', 'Ácido úrico'], name => name)).toEqual([
    'Ácido úrico',
    'biopsia',
    'Zinc',
  ]);
});
