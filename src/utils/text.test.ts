import {formatFolio, getInitials, joinDetails} from './text';

it.each([
  ['Ana Ramírez Soto', 'AR'],
  [' maría de los ángeles ', 'MÁ'],
  ['Mateo', 'M'],
])('abbreviates %p as %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

it('splits a folio in two groups', () => {
  expect(formatFolio('H4T8R2WN6C')).toBe('H4T8R 2WN6C');
});

it('joins only the details that are present', () => {
  expect(joinDetails('Ana', undefined, false, 'Polanco')).toBe('Ana · Polanco');
});
