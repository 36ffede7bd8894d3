import { describe, expect, it } from 'vitest';
import { chuckRoutes } from '@/api/contract/chucks';
import { mountingSheetRoutes } from '@/api/contract/mounting-sheet';
import { officeCatalogRoutes as office } from '@/api/contract/office-catalog';
import { productRoutes } from '@/api/contract/products';
import { settingsRoutes } from '@/api/contract/settings';
import { modelId, placeOrder, putInCart, stockOf } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { composeMountingSheet } from '@/utils/mounting-sheet';

const shop = await shopForThisFile();

const B_208 = { serration: '1.5x60', slotMm: 14, bolt: 'M12', spacingMm: 25, diameterMm: 200 } as const;
const JAW = {
  name: 'Кулачки свои',
  type: 'soft',
  material: 'steel',
  priceKopecks: 4500_00,
  weightG: 2400,
  piecesPerSet: 3,
} as const;
const MODEL = {
  ...B_208,
  ...{ aliases: [], bodyDiameterMm: 210, jawCount: 3, mountKind: 'serrated', slotFamily: null, maxRpm: null },
  ...{ torqueNm: null, torqueSource: null },
  brand: 'Уралпатрон',
  isConfirmed: false,
};

async function idsThatFit(chuckModelId: string, type?: string) {
  const { items } = await shop.guest.call(productRoutes.listProducts, {
    query: { chuckModelId, type, limit: 1000 },
  });
  return new Map(items.map(({ id, fit }) => [id, fit]));
}

describe('products', () => {
  it('sells a new jaw to the chucks that its mounting fits, and finds it by its new name', async () => {
    const manager = await shop.signInManager();
    const { id } = await manager.call(office.addProduct, {
      body: { ...JAW, ...B_208, sku: 'OWN-1', heightMm: 40 },
    });
    expect((await idsThatFit(await modelId(shop, 'B-208'))).get(id)).toBe('confirmed');
    expect((await idsThatFit(await modelId(shop, 'B-206'))).has(id)).toBe(false);

    const changed = await manager.call(office.changeProduct, {
      params: { id },
      body: { name: 'Кулачки бронзовые', widthMm: 35 },
    });
    expect(changed).toMatchObject({ heightMm: 40, widthMm: 35, priceKopecks: 4500_00 });
    const found = await shop.guest.call(productRoutes.listProducts, { query: { q: 'бронзовый' } });
    expect(found.items).toMatchObject([{ id, sizes: { heightMm: 40, widthMm: 35 } }]);
    const { items } = await manager.call(settingsRoutes.listChanges, { query: { subject: `product:${id}` } });
    expect(items).toMatchObject([
      {
        manager: manager.email,
        summary: 'OWN-1. Наименование: Кулачки свои → Кулачки бронзовые; Ширина, мм: — → 35',
      },
      { summary: 'OWN-1. Новый товар' },
    ]);
  });

  it('refuses a listing that contradicts the chuck, and names the dimension', async () => {
    const manager = await shop.signInManager();
    const body = {
      ...JAW,
      ...B_208,
      sku: 'OWN-2',
      spacingMm: 30,
      listedModelIds: [await modelId(shop, 'B-208')],
    };
    await expect(manager.call(office.addProduct, { body })).rejects.toMatchObject({
      fields: {
        listedModelIds: expect.stringMatching(
          /B-208\. Между отверстиями: у патрона 25\sмм, у кулачков 30\sмм/,
        ),
      },
    });
  });

  it('refuses another spelling of a taken article or barcode, and a product with no price', async () => {
    const manager = await shop.signInManager();
    const add = (values: object) => manager.call(office.addProduct, { body: { ...JAW, ...values } });
    await add({ sku: 'KM-3', barcodes: ['036000291452'] });
    await expect(add({ sku: 'км-3' })).rejects.toThrow('Уже есть товар с артикулом KM-3');
    await expect(add({ sku: 'KM-4', barcodes: ['0036000291452'] })).rejects.toThrow('есть и у товара KM-3');
    await expect(add({ sku: 'KM-5', priceKopecks: undefined })).rejects.toThrow('Цена. Заполните это поле');
  });

  it('keeps what orders hold when the stock is corrected', async () => {
    const [manager, buyer] = [await shop.signInManager(), await shop.signIn()];
    const { id } = await manager.call(office.addProduct, { body: { ...JAW, sku: 'OWN-6', onHand: 10 } });
    await putInCart(buyer, id, 4);
    await placeOrder(buyer);
    await manager.call(office.changeProduct, { params: { id }, body: { onHand: 5 } });
    expect(await stockOf(shop, id)).toEqual({ onHand: 5, reserved: 4 });
  });

  it('shows a photo to guests until it is removed', async () => {
    const { default: sharp } = await import('sharp');
    const manager = await shop.signInManager();
    const { id } = await manager.call(office.addProduct, { body: { ...JAW, sku: 'OWN-7' } });
    const file = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'grey' } })
      .png()
      .toBuffer();
    const [photo] = (await manager.call(office.addPhoto, { params: { id }, file })).photos;
    expect((await shop.guest.call(productRoutes.getProduct, { params: { id } })).photos).toEqual([photo.url]);
    expect(await sharp(await shop.guest.download(photo.url)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 60,
    });
    await manager.call(office.removePhoto, { params: { id, photoId: photo.id } });
    await expect(shop.guest.download(photo.url)).rejects.toThrow('404');
  });
});

describe('the register', () => {
  it('knows a new model at once, and is sure of its jaws only when it is confirmed', async () => {
    const manager = await shop.signInManager();
    const body = { ...MODEL, model: 'УП-200' };
    const { id } = await manager.call(office.addModel, { body });
    const named = await shop.guest.call(chuckRoutes.listChuckModels, { query: { q: 'уп 200' } });
    expect(named.items).toMatchObject([{ id, evidence: 'shop' }]);
    expect(new Set((await idsThatFit(id, 'soft')).values())).toEqual(new Set(['check']));
    await manager.call(office.changeModel, { params: { id }, body: { ...body, isConfirmed: true } });
    expect(new Set((await idsThatFit(id, 'soft')).values())).toEqual(new Set(['confirmed']));
  });

  it('refuses a second model of one name, and the confirmation of a row with a blank', async () => {
    const manager = await shop.signInManager();
    const add = (values: object) => manager.call(office.addModel, { body: { ...MODEL, ...values } });
    await expect(add({ brand: 'kitagawa', model: 'В 208' })).rejects.toThrow(
      'Так уже называется Kitagawa B-208',
    );
    await expect(add({ model: 'УП-201', bolt: null, isConfirmed: true })).rejects.toMatchObject({
      fields: { bolt: expect.stringContaining('заполните все размеры') },
    });
  });

  it.each([
    ['ГОСТ', 'GOST', '7100-0901'],
    ['KITAGAWA', 'Kitagawa', 'B-902'],
    ['Auto Strong', 'AutoStrong', 'N-903'],
    ['Без марки', 'Generic', 'K11-904'],
  ])('files a model of «%s» under the listed brand %s', async (typed, brand, model) => {
    const manager = await shop.signInManager();
    const added = await manager.call(office.addModel, { body: { ...MODEL, brand: typed, model } });
    expect(added.brand).toBe(brand);
  });

  it('gives a model the nuts of the T-slot family that it joins, and takes its own along', async () => {
    const manager = await shop.signInManager();
    const body = { ...MODEL, model: 'УП-202' };
    const { id, slotFamily } = await manager.call(office.addModel, { body });
    const nut = await manager.call(office.addProduct, {
      body: { ...JAW, sku: 'NUT-8', type: 'tnut', slotMm: 14, bolt: 'M12', holes: 1, slotFamily },
    });
    expect([...(await idsThatFit(id, 'tnut')).keys()]).toEqual([nut.id]);
    await manager.call(office.changeModel, {
      params: { id },
      body: { ...body, slotFamily: 'Kitagawa B-208' },
    });
    const joined = [...(await idsThatFit(id, 'tnut')).keys()];
    expect(joined).toHaveLength(2);
    expect([...(await idsThatFit(await modelId(shop, 'B-208'), 'tnut')).keys()]).toEqual(joined);
  });

  it('prints a torque on the mounting sheet only with its source', async () => {
    const manager = await shop.signInManager();
    const body = { ...MODEL, model: 'УП-204', torqueNm: 101 };
    await expect(manager.call(office.addModel, { body })).rejects.toThrow('Укажите руководство');
    const { id: chuckModelId } = await manager.call(office.addModel, {
      body: { ...body, torqueSource: 'паспорт, с. 38' },
    });
    const [jawId] = (await idsThatFit(chuckModelId, 'soft')).keys();
    const facts = await shop.guest.call(mountingSheetRoutes.getFacts, { query: { chuckModelId, jawId } });
    expect(composeMountingSheet(facts).figures).toContainEqual({
      label: 'Момент затяжки',
      value: '101\u00a0Н·м (паспорт, с. 38)',
    });
  });

  it('drops a listing that a corrected mounting contradicts', async () => {
    const manager = await shop.signInManager();
    const body = { ...MODEL, model: 'УП-203', slotMm: null };
    const model = await manager.call(office.addModel, { body });
    const jaw = await manager.call(office.addProduct, {
      body: { ...JAW, ...B_208, sku: 'OWN-9', listedModelIds: [model.id] },
    });
    expect((await idsThatFit(model.id)).get(jaw.id)).toBe('confirmed');
    await manager.call(office.changeModel, { params: model, body: { ...body, slotMm: 17 } });
    expect((await idsThatFit(model.id)).has(jaw.id)).toBe(false);
    expect((await manager.call(office.getProduct, { params: jaw })).listedModelIds).toEqual([]);
  });
});
