import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { chuckRoutes } from '@/api/contract/chucks';
import { mountingSheetRoutes } from '@/api/contract/mounting-sheet';
import { productRoutes } from '@/api/contract/products';
import { routeUrl } from '@/api/contract/route';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const { guest } = await shopForThisFile();
const modelId = async (q: string) =>
  (await guest.call(chuckRoutes.listChuckModels, { query: { q } })).items[0]!.id;
const chuckModelId = await modelId('B-208');
const { items } = await guest.call(productRoutes.listProducts, {
  query: { chuckModelId, subtype: 'tall_h80' },
});
const query = { chuckModelId, jawId: items[0]!.id };

describe('the mounting sheet', () => {
  it('prints on one page, with the kit’s own screw and a tall jaw’s warning', async () => {
    const { lines } = await guest.call(productRoutes.getKit, { query });
    const screw = lines.find(({ product }) => product.type === 'screw')!.product;
    const pdf = await guest.download(routeUrl(mountingSheetRoutes.getPdf, { query }));
    const { text, totalPages } = await extractText(new Uint8Array(pdf), { mergePages: true });

    expect(totalPages).toBe(1);
    for (const words of ['Kitagawa B-208', `M12×${screw.sizes.lengthMm}`, 'базовый', 'Расточка', 'Демо']) {
      expect(text).toContain(words);
    }
  });

  it('warns of an ordered screw that does not suit the jaw, and shows the one that does', async () => {
    const recommended = (await guest.call(mountingSheetRoutes.getFacts, { query })).screw!;
    const screws = await guest.call(productRoutes.listProducts, { query: { type: 'screw', thread: 'M12' } });
    const wrong = screws.items.find(({ id }) => id !== recommended.id)!;
    const facts = await guest.call(mountingSheetRoutes.getFacts, {
      query: { ...query, ordered: `${query.jawId},${wrong.id}` },
    });
    expect(facts).toMatchObject({
      screw: { id: recommended.id },
      gaps: [expect.stringContaining(wrong.name)],
    });
  });

  it('is refused for a chuck that the jaw does not fit, and for no chuck', async () => {
    const read = (id?: string) =>
      guest.call(mountingSheetRoutes.getFacts, { query: { ...query, chuckModelId: id } });
    await expect(read(await modelId('B-210'))).rejects.toMatchObject({ code: 'not_found' });
    await expect(read()).rejects.toMatchObject({ code: 'invalid_input' });
  });
});
