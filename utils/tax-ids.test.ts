import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cleanIdentifier,
  isValidAccount,
  isValidCorrespondentAccount,
  isValidInn,
  isValidKpp,
  isValidOgrn,
} from './tax-ids';

test('known numbers pass', () => {
  expect(['7707083893', '123456789047'].map(isValidInn)).toEqual([true, true]);
  expect(['1027700132195', '312770000000012'].map(isValidOgrn)).toEqual([true, true]);
  expect(['773601001', '7736AB001'].map(isValidKpp)).toEqual([true, true]);
  expect(isValidAccount('40702810200000000001', '044525225')).toBe(true);
  expect(isValidCorrespondentAccount('30101810400000000225', '044525225')).toBe(true);
});

test('zeros, wrong lengths and another bank’s account fail', () => {
  expect(['0000000000', '000000000000', '770708389', '12345678904'].some(isValidInn)).toBe(false);
  expect(['0000000000000', '1027700132196'].some(isValidOgrn)).toBe(false);
  expect(['000000000', '77360100', '77A601001'].some(isValidKpp)).toBe(false);
  expect(isValidAccount('40702810200000000001', '044525226')).toBe(false);
});

test('exactly one last digit completes a number', () => {
  const completions = (body, isValid) => [...'0123456789'].filter((digit) => isValid(body + digit)).length;
  fc.assert(fc.property(fc.stringMatching(/^[1-9]\d{8}$/), (body) => completions(body, isValidInn) === 1));
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9](\d{11}|\d{13})$/), (body) => completions(body, isValidOgrn) === 1),
  );
});

test.each([' 7707 083 893 ', 'ИНН: 7707083893', '77-07-083893', '7707\u00a0083893\n'])(
  '%j is cleaned',
  (typed) => {
    expect(cleanIdentifier(typed)).toBe('7707083893');
  },
);
