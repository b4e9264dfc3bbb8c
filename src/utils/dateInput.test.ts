import fc from 'fast-check';

import {insertDateSeparators, parseDateInput} from './dateInput';
import {formatDate} from './dates';

it.each(['01/03/1978', '1/3/1978', ' 01-03-1978 ', '1.3.1978', '1978-03-01'])(
  'reads %p in Spanish as the first of March',
  text => {
    expect(parseDateInput(text, 'es')).toBe('1978-03-01');
  },
);

it('reads the month first in English', () => {
  expect(parseDateInput('01/03/1978', 'en')).toBe('1978-01-03');
});

it.each(['', '01/03/78', '29/02/2027', '01/13/1978', '00/00/0000', 'marzo'])(
  'refuses %p',
  text => {
    expect(parseDateInput(text, 'es')).toBeUndefined();
  },
);

it('reads back any date that is typed digit by digit', () => {
  const dates = fc
    .date({
      min: new Date('1900-01-01'),
      max: new Date('2099-12-31'),
      noInvalidDate: true,
    })
    .map(date => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(dates, fc.constantFrom('es', 'en'), (date, language) => {
      const digits = formatDate(date, 'numericDate', language).replace(
        /\D/g,
        '',
      );
      const text = [...digits].reduce((typedText, digit) =>
        insertDateSeparators(typedText + digit),
      );
      expect(parseDateInput(text, language)).toBe(date);
    }),
    {seed: 1},
  );
});
