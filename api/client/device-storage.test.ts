import { expect, it } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { removePersonalFiles } from './device-files';
import { serializeWhatFits } from './stored-queries';

it('a full cache keeps the user’s own records and the latest pages, within Android’s 2 MB', () => {
  const query = (name: string, owner: string | null, dataUpdatedAt: number) => ({
    queryKey: [name, {}, owner],
    state: { dataUpdatedAt, data: 'я'.repeat(250_000) },
  });
  const queries = [query('orders', 'buyer', 0), ...[1, 2, 3, 4].map((at) => query(`page ${at}`, null, at))];
  const text = serializeWhatFits({ clientState: { queries } });

  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  const kept = JSON.parse(text).clientState.queries.map(({ queryKey }) => queryKey[0]);
  expect(kept).toEqual(['orders', 'page 4', 'page 3']);
});

it('known bug 13: shared documents and photos leave the phone’s cache, and fonts stay', () => {
  for (const name of ['Счёт 12.pdf', 'plate.jpg', 'Inter.ttf']) new File(Paths.cache, name).create();
  new Directory(Paths.cache, 'ImagePicker').create();
  removePersonalFiles();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['Inter.ttf']);
});
