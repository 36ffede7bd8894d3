import { productValues, type ProductValues } from '@/api/contract/office-catalog';
import { isJaw } from '@/api/contract/products';
import { canonicalCode, foldCode } from '@/utils/codes';
import type { Chuck } from '@/utils/fit/chuck';
import { FIT_KEYS, FIT_TITLES, formatFact, type FitFacts } from '@/utils/fit/mounting';
import type { Register } from '../fitment';
import type { ProductKey } from './values';

export type Faults = Partial<Record<ProductKey, string>>;

/** Why a jaw cannot be listed for a chuck, or null when it can. */
export function listingFault(jaw: FitFacts, chuck: Chuck): string | null {
  if (chuck.hasOnePieceJaws) return `У ${chuck.title} цельные кулачки: накладные на него не ставятся`;
  const key = FIT_KEYS.find((one) => jaw[one] !== null && chuck[one] !== null && jaw[one] !== chuck[one]);
  if (!key) return null;
  return `Не подходит к ${chuck.title}. ${FIT_TITLES[key]}: у патрона ${formatFact(chuck, key)}, у кулачков ${formatFact(jaw, key)}`;
}

function listingsFault(values: ProductValues, { chucks }: Register): string | null | undefined {
  if (!isJaw(values)) return 'Патроны указывают только у кулачков: крепёж подбирается по размерам';
  const jaw = { ...values, jawCount: values.piecesPerSet };
  return values.listedModelIds
    .map((id) => chucks.find(({ modelId }) => modelId === id))
    .map((chuck) => (chuck ? listingFault(jaw, chuck) : 'Такой модели патрона нет'))
    .find(Boolean);
}

const RANGES = [
  ['boreMinMm', 'boreMaxMm'],
  ['chuckMinMm', 'chuckMaxMm'],
] as const;

export function productFaults(values: ProductValues, register: Register): Faults {
  const faults: Faults = {};
  for (const { path, message } of productValues.safeParse(values).error?.issues ?? []) {
    const key = path[0] as ProductKey;
    faults[key] ??= values[key] === null ? 'Заполните это поле' : message;
  }
  const listings = values.listedModelIds.length > 0 && listingsFault(values, register);
  if (listings) faults.listedModelIds = listings;
  if (values.slotFamily && !register.chucks.some(({ slotFamily }) => slotFamily === values.slotFamily)) {
    faults.slotFamily = 'В реестре патронов нет такого семейства';
  }
  for (const [from, to] of RANGES) {
    if ((values[from] ?? 0) > (values[to] ?? Infinity)) faults[to] = '«До» меньше, чем «от»';
  }
  return faults;
}

type Coded = Pick<ProductValues, 'sku' | 'barcodes'>;

/** Among these products, an article or a barcode must lead to one: a scan would otherwise add the wrong jaw. */
export function clashesAmong<Product extends Coded>(all: Iterable<Product>): (product: Product) => Faults {
  const [articles, barcodes] = [new Map<string, Product[]>(), new Map<string, Product[]>()];
  function hold(holders: Map<string, Product[]>, key: string, product: Product): void {
    const held = holders.get(key);
    if (held) held.push(product);
    else holders.set(key, [product]);
  }
  for (const product of all) {
    hold(articles, foldCode(product.sku), product);
    for (const code of product.barcodes) hold(barcodes, canonicalCode(code), product);
  }
  return (product) => {
    const faults: Faults = {};
    const twin = articles.get(foldCode(product.sku))?.find((one) => one !== product);
    if (twin) faults.sku = `Уже есть товар с артикулом ${twin.sku}`;
    for (const code of product.barcodes) {
      const holder = barcodes.get(canonicalCode(code))?.find((one) => one !== product);
      if (holder) faults.barcodes = `Код ${code} есть и у товара ${holder.sku}`;
    }
    return faults;
  };
}
