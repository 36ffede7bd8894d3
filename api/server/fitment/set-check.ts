import { cartRoutes, type Finding } from '@/api/contract/cart';
import { isJaw } from '@/api/contract/products';
import { nutFits } from '@/utils/fit/accessories';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';
import { suits, type Setup } from '@/utils/fit/set-check';
import type { ProductRow } from '../catalog/tables';
import type { Platform } from '../platform/platform';
import { assembleKit } from './kits';
import type { KnownChuck } from './register';
import type { Shelves } from './shelf';

interface Line {
  row: ProductRow;
  qty: number;
  chuck: ChuckRef | null;
}

type RowFinding = Omit<Finding, 'fix'> & { fix: Line[] };

interface CartSetup extends Setup {
  chuck: KnownChuck;
  ref: ChuckRef;
  jaws: ProductRow[];
  /** The cart's fasteners for this chuck, and those added for none. */
  fasteners: ProductRow[];
  candidates: ProductRow[];
}

const isFastener = ({ type }: ProductRow): boolean => type === 'tnut' || type === 'screw';

function setupOf(lines: Line[], ref: ChuckRef, chuck: KnownChuck, stocked: ProductRow[]): CartSetup {
  const rowsFor = (...keys: string[]): ProductRow[] =>
    lines.filter((line) => keys.includes(chuckKey(line.chuck))).map(({ row }) => row);
  const fasteners = rowsFor(chuckKey(ref), '').filter(isFastener);
  const isNut = (row: ProductRow): boolean => row.type === 'tnut' && nutFits(row, chuck);
  // A screw's length follows the nut that the buyer has chosen, if they have.
  const chosenNut = fasteners.find(isNut);
  const candidates = chosenNut ? [chosenNut, ...stocked.filter(({ type }) => type !== 'tnut')] : stocked;
  return {
    ref,
    chuck,
    fasteners,
    candidates,
    jaws: rowsFor(chuckKey(ref)).filter(isJaw),
    nut: candidates.find(isNut),
  };
}

/** What the setup's jaws need and the cart lacks. A chuck holds one set of jaws at a time, so parts count once. */
function lackingFor(setup: CartSetup): Line[] {
  const lacking = setup.jaws.flatMap((jaw) =>
    assembleKit(jaw, setup.chuck, setup.candidates).lines.filter(
      ({ row, isOptional }) =>
        !isOptional &&
        !setup.fasteners.some((own) => own.type === row.type && suits(own, { ...setup, jaws: [jaw] })),
    ),
  );
  return [...new Map(lacking.map(({ row, qty }) => [row.id, { row, qty, chuck: setup.ref }])).values()];
}

function missingIn(setup: CartSetup): RowFinding[] {
  const fix = lackingFor(setup);
  if (setup.jaws.length === 0 || (fix.length === 0 && setup.fasteners.length > 0)) return [];
  const what =
    fix.length > 0
      ? `не хватает: ${fix.map(({ row }) => row.name).join('; ')}`
      : 'нет крепежа, и подобрать его может только менеджер';
  const id = ['missing', chuckKey(setup.ref), ...fix.map(({ row }) => row.id)].join(' ');
  return [{ id, kind: 'missing', message: `${setup.chuck.title}: к кулачкам ${what}`, fix }];
}

function unsuitable(line: Line, setups: CartSetup[]): RowFinding[] {
  const meant = setups.filter(({ ref }) => !chuckKey(line.chuck) || chuckKey(ref) === chuckKey(line.chuck));
  if (!isFastener(line.row) || meant.length === 0 || meant.some((setup) => suits(line.row, setup) !== false))
    return [];
  const titles = meant.map(({ chuck }) => chuck.title).join(', ');
  const replacements = meant.flatMap(lackingFor).filter(({ row }) => row.type === line.row.type);
  return [
    {
      id: `unsuitable ${line.row.id} ${chuckKey(line.chuck)}`,
      kind: 'unsuitable',
      message: `«${line.row.name}» не подходят ${line.row.type === 'tnut' ? 'к Т-пазу' : 'к кулачкам в корзине для'}: ${titles}`,
      fix: [{ ...line, qty: -line.qty }, ...replacements],
    },
  ];
}

function withoutChuck(lines: Line[]): RowFinding[] {
  if (lines.some(({ row }) => isFastener(row))) return [];
  return lines
    .filter(({ row, chuck }) => isJaw(row) && !chuckKey(chuck))
    .map(({ row }) => ({
      id: `no-chuck ${row.id}`,
      kind: 'missing',
      message: `К «${row.name}» нет крепежа. Откройте товар и укажите патрон, чтобы его подобрать`,
      fix: [],
    }));
}

export function serveSetCheck({ http }: Platform, shelves: Shelves): void {
  http.handle(cartRoutes.checkSet, async ({ body }) => {
    const shelf = await shelves.shelf();
    const lines = body.lines.flatMap(({ productId, qty, chuck = null }) => {
      const row = shelf.catalog.find(productId);
      return row ? { row, qty, chuck } : [];
    });
    const setups: CartSetup[] = [];
    for (const ref of new Map(lines.map(({ chuck }) => [chuckKey(chuck), chuck])).values()) {
      const chuck = shelf.register.resolve(ref);
      if (ref && chuck) setups.push(setupOf(lines, ref, chuck, shelf.forChuck(chuck).accessories()));
    }
    const findings = [
      ...lines.flatMap((line) => unsuitable(line, setups)),
      ...setups.flatMap(missingIn),
      ...withoutChuck(lines),
    ];
    const present = (line: Line): Finding['fix'][number] => ({
      ...line,
      product: shelf.present(line.row),
    });
    return { items: findings.map((one) => ({ ...one, fix: one.fix.map(present) })) };
  });
}
