import {formatPhone} from './phone';

it.each([
  ['+525512345678', '55 1234 5678'],
  ['+526641234567', '664 123 4567'],
  ['+14155550123', '+14155550123'],
])('formats %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
