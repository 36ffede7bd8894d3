import { chuckRoutes } from '@/api/contract/chucks';
import { facetRoutes } from '@/api/contract/facets';
import { isJaw, productRoutes, type ProductFilters } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { openQuestions } from '@/utils/fit/jaws';
import type { Platform } from '../platform/platform';
import { assembleKit, requireChuck } from './kits';
import type { KnownChuck, Register } from './register';
import type { ChuckShelf, Shelf, Shelves } from './shelf';

/** «сухари для hs-08»: the chuck that a query names, and the words that are left. */
function splitQuery(query: string, register: Register): { chuck: KnownChuck | null; words: string } {
  const [model, other] = register.names.find(query);
  if (!model || other) return { chuck: null, words: query };
  const isPlainWord = (word: string): boolean =>
    /^[а-яё-]{4,}$/i.test(word) && register.names.brandsIn(word).length === 0;
  return {
    chuck: register.resolve({ chuckModelId: model.id }),
    words: query.split(/\s+/).filter(isPlainWord).join(' '),
  };
}

/** Narrows a query to what fits the chuck that it gives or names. */
function narrow(
  shelf: Shelf,
  query: ProductFilters & ChuckRef,
): { filters: ProductFilters; own?: ChuckShelf } {
  const given = shelf.register.resolve(query);
  const { chuck, words } =
    given || !query.q ? { chuck: given, words: query.q } : splitQuery(query.q, shelf.register);
  return { filters: { ...query, q: words }, own: chuck ? shelf.forChuck(chuck) : undefined };
}

export function serveProducts({ http }: Platform, shelves: Shelves): void {
  http.handle(facetRoutes.countProducts, async ({ query }) => {
    const shelf = await shelves.shelf();
    const { filters, own } = narrow(shelf, query);
    return shelf.catalog.filters.count(filters, own?.fitting());
  });

  http.handle(productRoutes.listProducts, async ({ query }) => {
    const shelf = await shelves.shelf();
    const { filters, own } = narrow(shelf, query);
    const selected = shelf.catalog.filters.select(filters, own?.fitting());
    return {
      items: selected.take(query.limit, query.offset).map((row) => shelf.present(row, own?.judge(row))),
      total: selected.count(),
    };
  });

  http.handle(productRoutes.getProduct, async ({ params, query }) => {
    const shelf = await shelves.shelf();
    const chuck = shelf.register.resolve(query);
    const row = shelf.requireProduct(params.id);
    const product = shelf.present(row, chuck && (shelf.forChuck(chuck).judge(row) ?? 'none'));
    if (isJaw(row) || row.type === 'tnut') return product;
    // These depend on the other products, so only the product's own page works them out.
    const served = shelf.register.chucks.filter((model) => shelf.forChuck(model).judge(row));
    return { ...product, compatibleModels: served.map(({ title }) => title) };
  });

  http.handle(productRoutes.getKit, async ({ query }) => {
    const shelf = await shelves.shelf();
    const chuck = requireChuck(shelf.register, query);
    const { judge, accessories } = shelf.forChuck(chuck);
    const { lines, missing } = assembleKit(shelf.requireProduct(query.jawId), chuck, accessories());
    return {
      lines: lines.map((line) => ({ ...line, product: shelf.present(line.row, judge(line.row) ?? 'check') })),
      missing,
    };
  });
}

export function serveChucks({ http }: Platform, shelves: Shelves): void {
  http.handle(chuckRoutes.listChuckModels, async ({ query: { q, limit } }) => {
    const { models, names } = await shelves.register();
    return { items: (q ? names.search(q) : models).slice(0, limit) };
  });

  http.handle(chuckRoutes.describeChuck, async ({ query }) => {
    const shelf = await shelves.shelf();
    // No chuck at all is one with nothing but blanks: the measuring guide starts from it.
    const chuck = shelf.register.resolve(query) ?? shelf.register.unknown;
    const { options, ask } = openQuestions(chuck, shelf.mountings());
    const hasJaws = shelf.forChuck(chuck).jaws().length > 0;
    const reason = chuck.hasOnePieceJaws
      ? 'У этого патрона цельные кулачки: накладные на него не ставятся.'
      : 'Кулачков с таким креплением в каталоге сейчас нет.';
    return { ...chuck, options, ask, nothingFits: hasJaws || options.length > 0 ? null : reason };
  });
}
