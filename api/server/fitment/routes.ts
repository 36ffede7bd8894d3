import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { chuckRoutes } from '@/api/contract/chucks';
import { ApiError } from '@/api/contract/errors';
import { facetRoutes } from '@/api/contract/facets';
import { isJaw, JAW_TYPES, productRoutes, type Product, type ProductFilters } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { fitOf, openQuestions } from '@/utils/fit/jaws';
import { countFacets, isOnSale, matchesFilters } from '../catalog/filters';
import { products, type ProductRow } from '../catalog/tables';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import type { SharedCache } from '../platform/shared-cache';
import { chucksServedBy, jawOf, judgeFor, readAccessories, readCandidates } from './fitting';
import { assembleKit } from './kits';
import { presentProduct } from './present';
import type { KnownChuck, Register } from './register';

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

interface Narrowed {
  register: Register;
  filters: ProductFilters;
  judge?: ReturnType<typeof judgeFor>;
  fitting?: SQL;
}

export function serveProducts({ http, db, photos }: Platform, cache: SharedCache<Register>): void {
  const byId = db
    .select()
    .from(products)
    .where(eq(products.id, sql.placeholder('id')))
    .prepare('product_by_id');
  const requireProduct = async (id: string): Promise<ProductRow> =>
    found((await byId.execute({ id }))[0], 'Товар не найден');

  /** Narrows a query to what fits the chuck that it gives or names. */
  async function narrow(query: ProductFilters & ChuckRef): Promise<Narrowed> {
    const register = await cache.get();
    const given = register.resolve(query);
    const { chuck, words } = given ? { chuck: given, words: query.q } : splitQuery(query.q ?? '', register);
    const filters = { ...query, q: words };
    if (!chuck) return { register, filters };
    const candidates = await readCandidates(db, chuck);
    const judge = judgeFor(chuck, candidates);
    const ids = candidates.filter(judge).map(({ id }) => id);
    return { register, filters, judge, fitting: inArray(products.id, ids) };
  }

  http.handle(facetRoutes.countProducts, async ({ query }) => {
    const { filters, fitting } = await narrow(query);
    return countFacets(db, filters, fitting);
  });

  http.handle(productRoutes.listProducts, async ({ query }) => {
    const { register, filters, judge, fitting } = await narrow(query);
    const where = and(matchesFilters(filters), fitting);
    const [rows, total] = await Promise.all([
      db
        .select()
        .from(products)
        .where(where)
        .orderBy(products.position)
        .limit(query.limit)
        .offset(query.offset),
      db.$count(products, where),
    ]);
    return {
      items: rows.map((row) => ({
        ...presentProduct(row, register, photos),
        fit: judge?.(row) ?? undefined,
      })),
      total,
    };
  });

  http.handle(productRoutes.getProduct, async ({ params, query }): Promise<Product> => {
    const register = await cache.get();
    const chuck = register.resolve(query);
    const row = await requireProduct(params.id);
    const fit = chuck && (judgeFor(chuck, isJaw(row) ? [] : await readCandidates(db, chuck))(row) ?? 'none');
    const product: Product = { ...presentProduct(row, register, photos), fit: fit ?? undefined };
    if (isJaw(row) || row.type === 'tnut') return product;
    // These depend on the other products, so only the product's own page works them out.
    const served = await chucksServedBy(db, row, register.chucks);
    return { ...product, compatibleModels: served.map(({ title }) => title) };
  });

  http.handle(productRoutes.getKit, async ({ query }) => {
    const register = await cache.get();
    const chuck = register.resolve(query);
    if (!chuck) throw new ApiError('invalid_input', 'Укажите патрон: крепёж зависит от него');
    const [jaw, accessories] = await Promise.all([requireProduct(query.jawId), readAccessories(db, chuck)]);
    const { lines, missing } = assembleKit(jaw, chuck, accessories);
    const judge = judgeFor(chuck, [jaw, ...accessories]);
    const shown = (row: ProductRow): Product => ({
      ...presentProduct(row, register, photos),
      fit: judge(row) ?? 'check',
    });
    return { lines: lines.map((line) => ({ ...line, product: shown(line.row) })), missing };
  });
}

export function serveChucks({ http, db }: Platform, cache: SharedCache<Register>): void {
  const { serration, slotMm, bolt, spacingMm, diameterMm, piecesPerSet } = products;
  const stockedMountings = db
    .selectDistinct({ serration, slotMm, bolt, spacingMm, diameterMm, jawCount: piecesPerSet })
    .from(products)
    .where(and(isOnSale, inArray(products.type, JAW_TYPES)))
    .orderBy(diameterMm, serration, slotMm, piecesPerSet)
    .prepare('stocked_mountings');

  http.handle(chuckRoutes.listChuckModels, async ({ query: { q, limit } }) => {
    const { models, names } = await cache.get();
    return { items: (q ? names.search(q) : models).slice(0, limit) };
  });

  http.handle(chuckRoutes.describeChuck, async ({ query }) => {
    const register = await cache.get();
    // No chuck at all is one with nothing but blanks: the measuring guide starts from it.
    const chuck = register.resolve(query) ?? register.unknown;
    const { options, ask } = openQuestions(chuck, await stockedMountings.execute());
    const hasJaws = (await readCandidates(db, chuck)).some((row) => isJaw(row) && fitOf(jawOf(row), chuck));
    const reason = chuck.hasOnePieceJaws
      ? 'У этого патрона цельные кулачки: накладные на него не ставятся.'
      : 'Кулачков с таким креплением в каталоге сейчас нет.';
    return { ...chuck, options, ask, nothingFits: hasJaws || options.length > 0 ? null : reason };
  });
}
