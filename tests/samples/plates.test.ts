import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';
import { readShippedRegister } from '@/api/server/fitment/register';
import { platesEnvironment } from '@/api/server/plates/environment';
import { createReader } from '@/api/server/plates/reader';
import { packagePath } from '@/api/server/platform/package-path';
import { tallyAnswers } from '@/tests/plates/tally';

const sample = (name) => readFile(packagePath('../shared/samples/plates', name));

test('the sample photos are named rightly, and none surely and wrongly', async () => {
  const labels = Papa.parse(String(await sample('labels.csv')), { header: true, skipEmptyLines: true }).data;
  const register = await readShippedRegister();
  const reader = createReader(platesEnvironment.parse({ PLATE_QUEUE: labels.length }));
  onTestFinished(reader.close);
  const answers = await Promise.all(
    labels.map(async ({ file }) => (await reader.read(await sample(file), register)).reading),
  );

  const { right, of, sureAndWrong, byKind } = tallyAnswers(labels, answers);
  expect(sureAndWrong).toBe(0);
  expect(right / of).toBeGreaterThanOrEqual(0.97);
  expect(byKind.filter((kind) => kind.right / kind.of < 0.9)).toEqual([]);
});
