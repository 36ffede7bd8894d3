import { expect, test } from 'vitest';
import { modelTitle } from './chuck-title';

test.each([
  ['Kitagawa', 'B-208', 'Kitagawa B-208'],
  ['GOST', '7100-0009', 'ГОСТ 7100-0009'],
  ['Generic', 'K11-200', 'K11-200'],
  [null, 'B-208', 'B-208'],
  ['Kitagawa', null, 'Kitagawa'],
  [null, null, ''],
])('brand %s and model %s read as "%s"', (brand, model, title) => {
  expect(modelTitle({ brand, model })).toBe(title);
});
