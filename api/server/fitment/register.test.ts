import { expect, test } from 'vitest';
import { indexChuckNames } from '@/utils/chuck-names';
import { modelTitle } from '@/utils/chuck-title';
import { readShippedRegister } from './register';

const models = await readShippedRegister();

test('models of no one maker are titled in Russian', () => {
  expect(models.map(modelTitle)).toEqual(
    expect.arrayContaining(['Kitagawa B-208', 'ГОСТ 7100-0009', 'K11-200']),
  );
});

// The consultant offers titles as replies to tap.
test('each title, typed back, names its own model and no other', () => {
  const names = indexChuckNames(models);
  const titles = models.map(modelTitle);
  expect(titles.map((title) => names.find(title).map(modelTitle).join())).toEqual(titles);
});
