import { ApiError } from '@/api/contract/errors';
import { isJaw, type Kit, type ProductType } from '@/api/contract/products';
import { fixtureFits, nutFits, screwFits, screwReachMm, SCREWS_PER_JAW } from '@/utils/fit/accessories';
import type { ChuckRef } from '@/utils/fit/chuck';
import { fitOf } from '@/utils/fit/jaws';
import { formatMm } from '@/utils/format';
import { availableOf } from '../catalog/stock';
import type { ProductRow } from '../catalog/tables';
import { jawOf } from './fitting';
import type { KnownChuck, Register } from './register';

export interface KitRows {
  lines: { row: ProductRow; qty: number; why: string; isOptional: boolean }[];
  missing: Kit['missing'];
}

export function requireChuck(register: Register, ref: ChuckRef): KnownChuck {
  const chuck = register.resolve(ref);
  if (!chuck) throw new ApiError('invalid_input', 'Укажите патрон: крепёж зависит от него');
  return chuck;
}

/** The first that is in stock, so that an equal part stands in for one that has run out. */
function bestOf(rows: ProductRow[]): (ProductRow & { standsInFor?: string }) | undefined {
  const [first] = rows;
  const inStock = rows.find((row) => availableOf(row) > 0);
  return inStock && inStock !== first ? { ...inStock, standsInFor: first?.sku } : first;
}

export function assembleKit(jaw: ProductRow, chuck: KnownChuck, candidates: ProductRow[]): KitRows {
  const kit: KitRows = { lines: [], missing: [] };
  const ofType = (type: ProductType): ProductRow[] => candidates.filter((row) => row.type === type);
  const lack = (type: ProductType, reason: string): void =>
    void kit.missing.push({ type, reason: `${reason}. Спросите менеджера` });
  const add = (row: ProductRow & { standsInFor?: string }, pieces: number, why: string): void =>
    void kit.lines.push({
      row,
      qty: Math.ceil(pieces / row.piecesPerSet),
      why: row.standsInFor ? `${why}. Равноценная замена: ${row.standsInFor} нет в наличии` : why,
      isOptional: row.type === 'boring_fixture',
    });

  if (!isJaw(jaw) || !fitOf(jawOf(jaw), chuck)) {
    for (const type of ['tnut', 'screw'] as const)
      lack(type, 'Не подтверждено, что эти кулачки подходят к этому патрону');
    return kit;
  }

  const screwCount = jaw.piecesPerSet * SCREWS_PER_JAW;
  const nut = bestOf(ofType('tnut').filter((row) => nutFits(row, chuck)));
  const screw = bestOf(ofType('screw').filter((row) => screwFits(row, jaw, nut)));
  const reach = nut && screwReachMm(jaw, nut);
  if (jaw.serration === 'tongue_groove') {
    if (screw) add(screw, screwCount, 'Кулачки «шип-паз» крепятся без сухарей, винтами этой длины');
    else lack('screw', 'Кулачки «шип-паз» крепятся без сухарей, а их винты не указаны или не продаются');
  } else if (!nut) {
    lack(
      'tnut',
      chuck.slotFamily
        ? 'Сухарей под Т-паз этого патрона нет в каталоге'
        : 'По замерам кулачка Т-паз патрона не определить',
    );
    lack('screw', 'Длина винта зависит от сухаря');
  } else {
    add(nut, screwCount / (nut.sizes.holes ?? 1), `Под Т-паз ${chuck.title}, резьба ${nut.bolt}`);
    if (!reach) lack('screw', 'Не известна высота сухаря или толщина кулачка под головкой винта');
    else if (!screw) lack('screw', `Винтов ${jaw.bolt} нужной длины нет в каталоге`);
    else add(screw, screwCount, `От головки винта до низа сухаря ${formatMm(reach)}: винт не выступает`);
  }

  const ring = bestOf(ofType('boring_fixture').filter((row) => fixtureFits(row, jaw, chuck)));
  if (ring) add(ring, 1, 'Пальцы входят в зенковки этих кулачков');
  return kit;
}
