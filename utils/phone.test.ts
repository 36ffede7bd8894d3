import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatPhone, parsePhone } from './phone';

it.each([
  '+7 (912) 345-67-89',
  '89123456789',
  '8-912-345-67-89',
  '7 912 345 67 89',
  '9123456789',
  '8(912)345–67–89',
  '912.345.67.89',
  'тел. 8 912 3456789, доб. 204',
])('reads %s', (typed) => {
  expect(parsePhone(typed)).toBe('+79123456789');
});

it('reads a landline whose code starts with 8', () => {
  expect(parsePhone('(812) 345-67-89')).toBe('+78123456789');
});

it.each(['', '345-67-89', '+375 29 123-45-67', '+7 701 123 45 67', '8 912 345 67 890', 'позвоните'])(
  'refuses «%s»',
  (typed) => {
    expect(parsePhone(typed)).toBeNull();
  },
);

it('reads what it prints', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+7[3489]\d{9}$/), (phone) => {
      expect(parsePhone(formatPhone(phone))).toBe(phone);
    }),
  );
});
