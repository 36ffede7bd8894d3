import { expect, test } from 'vitest';
import { readsAsNotice } from './other-things';

test.each([
  ['DANGER|CYLINDER PRESSURE', true],
  ['POWER CHUCKS AND ROTARY CYLINDERS', true],
  ['ROTARY CYLINDER|S1246', false],
  ['BORING RING|DO NOT EXCEED 800 RPM', false],
])('«%s» is a notice: %s', (block, isNotice) => {
  expect(readsAsNotice(block.split('|'))).toBe(isNotice);
});
