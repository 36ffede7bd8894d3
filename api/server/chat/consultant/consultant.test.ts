import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { chatRoutes } from '@/api/contract/chat';
import { fileRoutes } from '@/api/contract/files';
import { drawChuckPhoto } from '@/tests/plates/photos';
import { connectChat, WORKING_HOURS } from '@/tests/support/chat';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { DAY_MS } from '@/utils/moscow-time';
import { products } from '../../catalog/tables';
import { advise } from './advise';
import type { Answer } from './request';
import { understand } from './understand';

const shop = await shopForThisFile();
const shelf = await shop.fitment.shelf();

beforeEach(() => shop.clock.set(WORKING_HOURS));

function answerTo(messages: string[]): Answer {
  return messages.reduce<Answer>(
    ({ memory }, text) => advise(understand(text, memory, shelf.register), memory, shelf),
    { text: '', memory: {} },
  );
}

/** The demo's articles begin with their kind: SB is a basic soft jaw, HR a hardened one, TN a nut. */
const kindsOf = ({ productIds = [] }: Answer) =>
  productIds.map((id) => shelf.catalog.find(id)!.sku.replace(/-\d+-(\d\d|M\d+)$|-\d{3}$/, '')).join(' ');

const SOFT = 'SB S60 S80 SP SW SL';

describe('the built-in consultant', () => {
  it.each([
    ['нужны сырые кулачки на китагаву б-208', 'Kitagawa B-208', SOFT],
    ['сухари для hs-08', 'Samchully HS-08', 'TN'],
    ['b-208,сухари', 'Kitagawa B-208', 'TN'],
    ['сырые высотой 60 мм для Autostrong N-208', 'AutoStrong N-208', 'S60'],
    ['алюминиевые секторные на chandox op-208', 'Chandox OP-208', 'AS'],
    ['кулачки для обработки алюминия на b-208', 'Kitagawa B-208', 'SB HR S60 AL AS SS'],
    ['на B-208 нужны сырые, каленые не нужны', 'Kitagawa B-208', SOFT],
    ['кольцо для расточки сырых кулачков на hs-10', 'Samchully HS-10', 'BR'],
    ['винты для сырых высоких кулачков на b-208', 'Kitagawa B-208', 'SC-M12-40'],
    ['калёные кулачки и винты к ним на b-208', 'Kitagawa B-208', 'HR SC-M12-30'],
    ['Станок Doosan Puma, патрон HS-10, калёные, деталь диаметром 120 мм', 'Samchully HS-10', 'HR'],
    ['b-208 210 мм калёные', 'Kitagawa B-208', 'HR'],
    ['sb-200-01 подойдет к hs-08?', 'Samchully HS-08', 'SB'],
    ['калёные | китагава 8 дюймов | Kitagawa BB208', 'Kitagawa BB208', 'HR'],
    ['сырые на b-208 | а калёные? | не b-208, а b-210', 'Kitagawa B-210', 'HR'],
    ['калёные на howa h01ma8 | 1,5×60° | 14 | м12 | 25 мм', 'Howa H01MA8', 'HR'],
    [
      'калёные | Не знаю модель | 1.5х60 | паз 14, винт М12, между отверстиями 25 | 3 | 210',
      'по вашим замерам',
      'HR',
    ],
    ['сырые на b-208 | и сухари сразу докиньте', 'Kitagawa B-208', 'TN'],
    ['калёные | патрон у нас корейский, samchully hc-10', 'Samchully HC-10', 'HR'],
    ['винты М12х30', 'Совместимость я не проверял', 'SC-M12-30'],
  ])('offers goods for «%s»', (messages, chuck, kinds) => {
    const answer = answerTo(messages.split(' | '));
    expect(answer.text).toContain(chuck);
    expect(kindsOf(answer)).toBe(kinds);
  });

  it.each([
    ['кулачки на 8 дюймов', 'Какая модель патрона?'],
    ['кулачки на 16к20', 'Какая модель патрона?'],
    ['китагава 208 сырые', 'одна из этих'],
    ['сырые на b-208 и b-210', 'С какой модели начнём?'],
    ['samchully b-208 сырые', 'это патрон Kitagawa'],
    ['b-208 250 мм сырые', 'а вы указали 250'],
    ['сухари для hs-08 | винты м16х40', 'а вы указали M16'],
    ['кулачки на howa h01ma8', 'Какая зубчатка'],
    ['SB-200-01 подойдёт на b-210?', 'не для Kitagawa B-210'],
    ['сырые на b-208 | а на самчулли 8 дюймов?', 'Какая модель патрона Samchully?'],
    ['сырые на b-208 | а на 10 дюймов?', 'Какая модель патрона?'],
    ['сырые на b-208 | сухари форкардт', 'Какая модель патрона?'],
    ['сырые на b-208 | а для мазака?', 'Какая модель патрона?'],
    ['сырые на b-208 | а для другого патрона?', 'Какая модель патрона?'],
    ['сырые на b-208 | а если модель не знаю?', 'Какая зубчатка'],
  ])('shows nothing for «%s», and asks or explains', (messages, words) => {
    const answer = answerTo(messages.split(' | '));
    expect(answer.text).toContain(words);
    expect([kindsOf(answer), answer.needsManager]).toEqual(['', undefined]);
  });

  it.each([
    'где мой заказ?',
    'какая погода',
    'нужна пружина для b-208',
    'b-208 не зажимает',
    'обратные кулачки на b-208',
    'сырые высотой 100 на b-208',
    'сырые P90 на b-208',
    'сырые на b-209',
    'китайский аналог b-208, нужны сырые',
    'кулачки на 7100-0009',
    'сырые на b-208 | а на zx-500?',
    'сырые на howa h037m8 | не знаю',
    `сырые на b-208 ${'и ещё '.repeat(40)}`,
  ])('leaves «%s» to a manager', (messages) => {
    const answer = answerTo(messages.split(' | '));
    expect([kindsOf(answer), answer.needsManager]).toEqual(['', true]);
  });

  it('understands each of its own ready answers', () => {
    const opening = 'кулачки на b-208';
    const offered = answerTo([opening]).choices!.map((choice) => answerTo([opening, choice]));
    const typesOf = ({ productIds = [] }: Answer) =>
      [...new Set(productIds.map((id) => shelf.catalog.find(id)!.type))].join();
    expect(offered.map(typesOf)).toEqual([
      'soft',
      'hardened',
      'aluminium',
      'aluminium_sector',
      'steel_sector',
      'tnut',
      'screw',
      'boring_fixture',
    ]);
    for (const { id, brand, model } of shelf.register.models) {
      expect(answerTo(['сырые', `${brand} ${model}`]).memory.modelId, model).toBe(id);
    }
  });

  it('shows only what fits the last chuck that was named, whatever else is said', () => {
    const words =
      'сырые калёные кулачки сухари винты кольцо не без и для на м12 м16х40 паз 14 25 3 200 мм 8" 1,5х60 SB-200-01 китагава h80 ?'.split(
        ' ',
      );
    const phrase = fc
      .array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme', maxLength: 4 })), {
        maxLength: 5,
      })
      .map((some) => some.join(' '));
    const complete = shelf.register.models.filter(
      (one) => one.spacingMm && one.jawCount && one.slotMm && one.bolt && one.serration,
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...complete),
        fc.constantFrom(...complete),
        phrase,
        phrase,
        (earlier, model, before, after) => {
          const answer = answerTo([
            `${earlier.brand} ${earlier.model}`,
            before,
            `${model.brand} ${model.model}, ${after}`,
          ]);
          const { judge } = shelf.forChuck(shelf.register.resolve({ chuckModelId: model.id })!);
          expect((answer.productIds ?? []).filter((id) => !judge(shelf.catalog.find(id)!))).toEqual([]);
        },
      ),
      { numRuns: 200 },
    );
  });
});

describe('in a thread', () => {
  async function newChat() {
    const buyer = await shop.signIn();
    const photoOf = async (model: string) =>
      (await buyer.call(fileRoutes.uploadPhoto, { file: await drawChuckPhoto({ brand: 'Kitagawa', model }) }))
        .id;
    return { buyer, photoOf, ...(await connectChat(shop, buyer)) };
  }

  it('takes the chuck from a photo, and never answers an unsure photo with the remembered chuck', async () => {
    const { ask, photoOf } = await newChat();
    const sure = await ask({ text: 'калёные на этот', photoId: await photoOf('B-210') });
    expect(sure.products).toMatchObject([{ type: 'hardened', diameterMm: 250, fit: 'confirmed' }]);
    const unsure = await ask({ photoId: await photoOf('B-209') });
    expect(unsure).toMatchObject({
      products: [],
      text: expect.stringContaining('Не удалось уверенно прочитать'),
    });
  });

  it('remembers the chuck for a day', async () => {
    const { ask } = await newChat();
    await ask('у меня b-208');
    expect((await ask('сухари')).products).toHaveLength(1);
    shop.clock.advance(DAY_MS);
    expect(await ask('сухари')).toMatchObject({
      products: [],
      text: expect.stringContaining('Какая модель'),
    });
  });

  it('calls a manager in place of asking the same thing a third time', async () => {
    const { ask, thread } = await newChat();
    for (const text of ['нужны кулачки', 'кулачки нужны']) await ask(text);
    expect((await thread()).mode).toBe('ai');
    await ask('просто кулачки');
    expect((await thread()).state).toBe('escalated');
  });

  it('takes a card out of the history when the shop finds that it does not fit', async () => {
    const { buyer, ask } = await newChat();
    const [jaw] = (await ask('калёные на b-206')).products;
    await shop.db.update(products).set({ slotMm: 13 }).where(eq(products.id, jaw.id));
    const { items } = await buyer.call(chatRoutes.listMessages, { params: { id: buyer.id } });
    expect(items[0]).toMatchObject({ sender: 'ai', products: [] });
  });
});
