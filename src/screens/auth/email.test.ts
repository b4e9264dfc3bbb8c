import {isValidEmail, normalizeEmail} from './email';

it.each([
  ' Ana@Example.com ',
  'ANA@EXAMPLE.COM\n',
  '\u202aana@example.com\u202c',
])('reads %j as ana@example.com', text => {
  expect(normalizeEmail(text)).toBe('ana@example.com');
});

it.each(['ana@example.com', ' ana.ramirez+lab@correo.com.mx '])(
  'accepts %j',
  text => {
    expect(isValidEmail(text)).toBe(true);
  },
);

it.each([
  'ana',
  'ana@example',
  'ana@example,com',
  'ana @example.com',
  'ana@@example.com',
  'ana@example..com',
])('refuses %j', text => {
  expect(isValidEmail(text)).toBe(false);
});

it('refuses an address longer than the server accepts', () => {
  expect(isValidEmail(`${'a'.repeat(250)}@example.com`)).toBe(false);
});
