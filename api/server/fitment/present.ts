import { isJaw, type Product } from '@/api/contract/products';
import { nutFits } from '@/utils/fit/accessories';
import { fitOf } from '@/utils/fit/jaws';
import { pitchOf } from '@/utils/fit/mounting';
import { availableOf } from '../catalog/stock';
import type { ProductRow } from '../catalog/tables';
import type { Photos } from '../platform/photos';
import { jawOf } from './fitting';
import type { KnownChuck, Register } from './register';

function compatibleChucks(row: ProductRow, { chucks }: Register): KnownChuck[] {
  if (row.type === 'tnut') return chucks.filter((chuck) => nutFits(row, chuck));
  const jaw = jawOf(row);
  return isJaw(row) ? chucks.filter((chuck) => fitOf(jaw, chuck)) : [];
}

// A row's mounting never changes: an edit makes a new row.
const remembered = new WeakMap<Register, WeakMap<ProductRow, string[]>>();

function compatibleModels(row: ProductRow, register: Register): string[] {
  const ofRegister = remembered.get(register) ?? new WeakMap<ProductRow, string[]>();
  const titles = ofRegister.get(row) ?? compatibleChucks(row, register).map(({ title }) => title);
  remembered.set(register, ofRegister.set(row, titles));
  return titles;
}

/** A product as buyers see it. The fields are named one by one, since spreading a row takes many times longer. */
export function presentProduct(
  row: ProductRow,
  register: Register,
  photos: Photos,
  fit?: Product['fit'],
): Product {
  const { serration, slotMm, bolt, spacingMm } = row;
  return {
    id: row.id,
    sku: row.sku,
    barcode: row.barcodes[0] ?? null,
    name: row.name,
    type: row.type,
    subtype: row.subtype,
    pitch: pitchOf(serration),
    material: row.material,
    chuckInch: row.chuckInch,
    diameterMm: row.diameterMm,
    priceKopecks: row.priceKopecks,
    stockQty: availableOf(row),
    weightG: row.weightG,
    piecesPerSet: row.piecesPerSet,
    mounting: isJaw(row) || row.type === 'tnut' ? { serration, slotMm, bolt, spacingMm } : null,
    thread: isJaw(row) ? null : bolt,
    sizes: row.sizes,
    compatibleModels: compatibleModels(row, register),
    photos: row.photoIds.map(photos.publicUrl),
    fit,
  };
}
