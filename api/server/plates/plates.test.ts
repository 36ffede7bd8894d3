import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileRoutes } from '@/api/contract/files';
import { plateRoutes } from '@/api/contract/plates';
import { putInLathe, STICKERS } from '@/tests/plates/lathe';
import { FONTS } from '@/tests/plates/lettering';
import { drawChuckPhoto, drawPhoto, FROM_AFAR } from '@/tests/plates/photos';
import { seeded } from '@/tests/plates/random';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { readShippedRegister } from '../fitment/register';
import { chuckModels } from '../fitment/tables';
import { packagePath } from '../platform/package-path';

const shop = await shopForThisFile({ PLATE_QUEUE: '3', PLATE_WORKERS: '1' });
const buyer = await shop.signIn();
const b208 = await drawChuckPhoto({ brand: 'Kitagawa', model: 'B-208' });
const listed = (await shop.fitment.register()).models.find(({ model }) => model === 'B-208');

const scan = (file, user = buyer) => user.call(plateRoutes.scanPlate, { file, filename: 'plate.jpg' });
const upload = (file) => buyer.call(fileRoutes.uploadPhoto, { file, filename: 'plate.jpg' });
const thumbnail = (bytes) => sharp(bytes).resize(32, 24, { fit: 'fill' }).greyscale().raw().toBuffer();

test('a listed chuck is named, with what fits it and its photo', async () => {
  const result = await scan(b208);
  expect(result).toMatchObject({
    brand: 'Kitagawa',
    model: 'B-208',
    diameterMm: 200,
    chuckModelId: listed.id,
  });
  expect(result.confidence).toBeGreaterThan(0.8);
  expect(result.productIds).not.toEqual([]);
  expect(result.productIds).toEqual(await shop.fitment.fittingIds({ chuckModelId: listed.id }));
  expect(await shop.plates.latestScanOf(buyer.id, listed.id)).toMatchObject({ photoId: result.photoId });
  expect(await shop.plates.readStored(result.photoId)).toMatchObject({ chuckModelId: listed.id });
});

test('a lathe’s warning about its cylinder does not hide the chuck beside it', async () => {
  const chuck = await sharp(b208).resize(1100).toBuffer();
  const { chuckModelId, text } = await scan(await putInLathe(chuck, STICKERS[0], FONTS.tuning[0], seeded(1)));
  expect(text.join()).toContain('THE LATHE');
  expect(chuckModelId).toBe(listed.id);
});

test('an unlisted model comes back as read, is corrected by its buyer alone, and reaches the office', async () => {
  const result = await scan(await drawChuckPhoto({ brand: 'Kitagawa', model: 'B-209' }));
  expect(result).toMatchObject({ brand: 'Kitagawa', model: 'B-209', chuckModelId: null, productIds: [] });
  expect(result.confidence).toBeLessThan(0.6);
  expect(result.candidates).toHaveLength(3);

  const body = { brand: 'Kitagawa', model: 'B-208', chuckModelId: listed.id };
  const correct = (user, more = {}) =>
    user.call(plateRoutes.correctScan, { params: { id: result.id }, body: { ...body, ...more } });
  await expect(correct(await shop.signIn())).rejects.toMatchObject({ code: 'not_found' });
  await expect(correct(buyer, { chuckModelId: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  await correct(buyer);
  const { items } = await (await shop.signInManager()).call(plateRoutes.listMissedScans);
  expect(items).toMatchObject([{ id: result.id, model: 'B-209', correction: body, buyerEmail: buyer.email }]);
});

test('a distant boring ring is not taken for the chuck whose model is found on it first', async () => {
  const set = { seed: 2028, fonts: FONTS.report, kinds: FROM_AFAR };
  const { chuckModelId, text } = await scan((await drawPhoto(await readShippedRegister(), set, 49)).bytes);
  expect(text.join()).toMatch(/ROTA ?2B.+BORING ?RING/);
  expect(chuckModelId).toBeNull();
});

test('a model that is added to the register is recognised at once', async () => {
  const added = { brand: 'Uralmash', model: 'PKT-250M' };
  const photo = await drawChuckPhoto(added);
  expect((await scan(photo)).chuckModelId).toBeNull();
  const id = randomUUID();
  await shop.fitment.changeRegister((tx) =>
    tx.insert(chuckModels).values({ ...listed, ...added, id, aliases: [] }),
  );
  expect(await scan(photo)).toMatchObject({ ...added, chuckModelId: id });
});

// How a camera stores an upright scene under each tag. sharp mirrors before it turns.
const STORED_AS = [[0], [0, true], [180], [180, true], [270, true], [270], [90, true], [90]];

test.each(STORED_AS.map((stored, at) => [at + 1, ...stored]))(
  'EXIF orientation %i is read and stored upright, without its location',
  async (orientation, degrees, isMirrored = false) => {
    const file = await sharp(b208)
      .flop(isMirrored)
      .rotate(degrees)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } })
      .toBuffer();
    const result = await scan(file);
    expect(result.chuckModelId).toBe(listed.id);
    const upright = await thumbnail(b208);
    for (const link of [result.photoUrl, (await upload(file)).url]) {
      const stored = await buyer.download(link);
      expect((await sharp(stored).metadata()).exif).toBeUndefined();
      const differences = [...(await thumbnail(stored))].map((level, at) => Math.abs(level - upright[at]));
      expect(Math.max(...differences)).toBeLessThan(8);
    }
  },
);

test('a HEIC named plate.jpg is read, and stored as a JPEG', async () => {
  const file = await readFile(packagePath('tests/plates/kitagawa-b-208.heic'));
  const result = await scan(file);
  expect(result.chuckModelId).toBe(listed.id);
  for (const link of [result.photoUrl, (await upload(file)).url]) {
    expect(await sharp(await buyer.download(link)).metadata()).toMatchObject({ format: 'jpeg', width: 640 });
  }
});

const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'grey' } });

test.each([
  ['a 300 px WebP', () => sharp(b208).resize(300).webp().toBuffer()],
  ['a 16-bit grey PNG', () => sharp(b208).resize(800).toColourspace('grey16').png().toBuffer()],
  [
    'a chuck in a corner of a wide frame',
    () =>
      sharp(b208).resize(400).rotate(40).extend({ left: 1500, top: 1000, background: 'black' }).toBuffer(),
  ],
  ['a 48 MP JPEG', () => sharp(b208).resize(8000).toBuffer()],
])('%s is read', async (_name, make) => {
  expect((await scan(await make())).chuckModelId).toBe(listed.id);
});

test.each([
  [1, 1],
  [3000, 2],
  [640, 480],
])('a blank photo of %i by %i names nothing and says how to retake it', async (width, height) => {
  const result = await scan(await plain(width, height).png().toBuffer());
  expect(result).toMatchObject({ model: null, confidence: 0, advice: expect.stringContaining('не видна') });
});

test.each([
  ['text', 'unsupported_format', async () => Buffer.from('not a photo')],
  ['a cut-off JPEG', 'unsupported_format', async () => b208.subarray(0, 5000)],
  ['a GIF', 'unsupported_format', () => plain(50, 50).gif().toBuffer()],
  ['56 megapixels', 'too_large', () => plain(8000, 7000).jpeg().toBuffer()],
  ['21 MB', 'too_large', async () => Buffer.alloc(21 * 1024 * 1024)],
])('%s is refused', async (_name, code, make) => {
  await expect(scan(await make())).rejects.toMatchObject({ code });
});

test('a full queue answers 429, and takes scans again once it has drained', async () => {
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => buyer.send(plateRoutes.scanPlate, { file: b208 })),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
  expect((await scan(b208)).chuckModelId).toBe(listed.id);
});
