import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { fileRoutes } from '@/api/contract/files';
import { toolingRoutes } from '@/api/contract/tooling';
import { modelId } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const shop = await shopForThisFile();
const b208 = await modelId(shop, 'Kitagawa B-208');
const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

const put = (buyer, details, id = randomUUID()) =>
  buyer.call(toolingRoutes.putChuck, { params: { id }, body: { brand: '', diameterMm: null, ...details } });
const list = async (buyer) => (await buyer.call(toolingRoutes.listChucks)).items;
const primaries = async (buyer) =>
  (await list(buyer)).filter(({ isPrimary }) => isPrimary).map(({ model }) => model);

describe('the form', () => {
  test('names a register model in any spelling, by either diameter', async () => {
    const saved = await put(await shop.signIn(), { brand: 'китагава', model: 'в208', diameterMm: 210 });
    expect(saved).toMatchObject({ chuck: { chuckModelId: b208 }, title: 'Kitagawa B-208', diameterMm: 200 });
  });

  test('keeps another maker’s chuck of the same number as typed, with no fit claimed', async () => {
    const saved = await put(await shop.signIn(), { brand: 'Станкодеталь', model: 'B-208', diameterMm: 205 });
    expect([saved.chuck, saved.title, saved.diameterMm]).toEqual([{}, 'Станкодеталь B-208', 205]);
  });

  test('refuses a diameter that contradicts the model, and overlong notes', async () => {
    const buyer = await shop.signIn();
    await expect(put(buyer, { model: 'B-208', diameterMm: 250 })).rejects.toMatchObject({
      fields: { diameterMm: expect.stringContaining('200') },
    });
    await expect(put(buyer, { model: 'X', notes: 'я'.repeat(1001) })).rejects.toMatchObject({
      fields: { notes: 'Не больше 1000 знаков' },
    });
    expect(await list(buyer)).toEqual([]);
  });

  test('keeps measurements through an edit, until the model is changed for another', async () => {
    const buyer = await shop.signIn();
    const { id } = await buyer.call(toolingRoutes.saveChuck, { body: { chuck: { slotMm: 14 } } });
    expect((await put(buyer, { model: 'Старый', notes: '16К20' }, id)).chuck).toEqual({ slotMm: 14 });
    expect((await put(buyer, { model: 'B-208' }, id)).chuck).toEqual({ slotMm: 14, chuckModelId: b208 });
    expect((await put(buyer, { model: 'Другой' }, id)).chuck).toEqual({});
    expect(await list(buyer)).toHaveLength(1);
  });
});

describe('the primary chuck', () => {
  test('is the first, then the chosen one, then the newest that remains', async () => {
    const buyer = await shop.signIn();
    const saved = [];
    for (const model of ['один', 'два', 'три', 'четыре']) saved.push(await put(buyer, { model }));
    expect(await primaries(buyer)).toEqual(['один']);
    await buyer.call(toolingRoutes.setPrimaryChuck, { params: saved[1] });
    await buyer.call(toolingRoutes.deleteChuck, { params: saved[3] });
    expect(await primaries(buyer)).toEqual(['два']);
    await buyer.call(toolingRoutes.deleteChuck, { params: saved[1] });
    expect(await primaries(buyer)).toEqual(['три']);
  });

  test('is exactly one under parallel saves, choices and deletions', async () => {
    const buyer = await shop.signIn();
    const saved = await Promise.all([...'абвгдежз'].map((model) => put(buyer, { model })));
    expect(await primaries(buyer)).toHaveLength(1);
    const replies = await Promise.all([
      ...saved.map((params) => buyer.send(toolingRoutes.setPrimaryChuck, { params })),
      ...saved.slice(3).map((params) => buyer.send(toolingRoutes.deleteChuck, { params })),
    ]);
    expect(replies.filter(({ status }) => status !== 200 && status !== 404)).toEqual([]);
    expect([(await list(buyer)).length, (await primaries(buyer)).length]).toEqual([3, 1]);
  });
});

test('a chuck and its photo are their owner’s alone, and erasure removes the file', async () => {
  const [owner, other] = [await shop.signIn(), await shop.signIn()];
  const { id: photoId } = await owner.call(fileRoutes.uploadPhoto, { file: picture });
  const body = { chuck: { chuckModelId: b208 }, photoId };
  const saved = await owner.call(toolingRoutes.saveChuck, { body });
  expect((await owner.call(toolingRoutes.saveChuck, { body })).id).toBe(saved.id);
  expect((await sharp(await owner.download(saved.platePhotoUrl)).metadata()).width).toBe(40);

  for (const attempt of [
    () => put(other, { model: 'Чужой' }, saved.id),
    () => put(other, { model: 'Чужой', photoId }),
    () => other.call(toolingRoutes.saveChuck, { body }),
    () => other.call(toolingRoutes.setPrimaryChuck, { params: saved }),
    () => other.call(toolingRoutes.deleteChuck, { params: saved }),
  ])
    await expect(attempt()).rejects.toMatchObject({ code: 'not_found' });

  await owner.call(accountRoutes.eraseAccount);
  await shop.runJobs();
  await expect(shop.platform.photos.read(photoId)).rejects.toMatchObject({ code: 'not_found' });
});
