import { expect, it } from 'vitest';
import { shareRuns } from './share-runs';

it('gives those who call during a run the next one, shared, even when the first fails', async () => {
  const runs: { resolve(value: string): void; reject(error: Error): void }[] = [];
  const read = shareRuns(() => new Promise<string>((resolve, reject) => runs.push({ resolve, reject })));
  const first = read();
  await expect.poll(() => runs.length).toBe(1);
  const later = Promise.all([read(), read()]);

  runs[0].reject(new Error('lost'));
  await expect(first).rejects.toThrow('lost');
  await expect.poll(() => runs.length).toBe(2);
  runs[1].resolve('fresh');
  expect(await later).toEqual(['fresh', 'fresh']);
  expect(runs).toHaveLength(2);
});
