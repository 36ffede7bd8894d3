import { mountingSheetRoutes } from '@/api/contract/mounting-sheet';
import type { Product } from '@/api/contract/products';
import type { RouteOutput } from '@/api/contract/route';
import type { ChuckRef } from '@/utils/fit/chuck';
import { composeMountingSheet, SHEET_TITLE } from '@/utils/mounting-sheet';
import type { ProductRow } from '../catalog/tables';
import { createPdfRenderer } from '../documents/renderer';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { assembleKit, requireChuck } from './kits';
import type { KnownChuck } from './register';
import type { Shelves } from './shelf';

const PDFS_PER_IP = { name: 'mounting-sheet', max: 120, perMinutes: 60 };

/** The sheet shows the nuts and screws that the buyer has, wherever they suit this jaw. */
function preferOrdered(
  jaw: ProductRow,
  chuck: KnownChuck,
  onSale: ProductRow[],
  ordered: ProductRow[],
): { candidates: ProductRow[]; warnings: string[] } {
  let candidates = onSale;
  const warnings: string[] = [];
  for (const type of ['tnut', 'screw']) {
    const others = candidates.filter((row) => row.type !== type);
    const suits = (row: ProductRow): boolean =>
      assembleKit(jaw, chuck, [row, ...others]).lines.some((line) => line.row === row);
    const owned = ordered.filter((row) => row.type === type);
    const suited = owned.filter(suits);
    if (suited.length > 0) candidates = [...suited, ...others];
    for (const { name } of owned.filter((row) => !suited.includes(row))) {
      warnings.push(`Не ставьте с этими кулачками: «${name}» из заказа.`);
    }
  }
  return { candidates, warnings };
}

export function serveMountingSheets(platform: Platform, shelves: Shelves): void {
  const { http, limits } = platform;
  const render = createPdfRenderer(platform);

  async function readFacts(
    query: ChuckRef & { jawId: string; ordered?: string },
  ): Promise<RouteOutput<typeof mountingSheetRoutes.getFacts>> {
    const shelf = await shelves.shelf();
    const chuck = requireChuck(shelf.register, query);
    const own = shelf.forChuck(chuck);
    const jaws = own.jaws();
    const jaw = found(
      jaws.find(({ id }) => id === query.jawId),
      'Эти кулачки не подходят к патрону или сняты с продажи',
    );
    const ordered = (query.ordered?.split(',') ?? []).flatMap((id) => shelf.catalog.find(id) ?? []);
    const { candidates, warnings } = preferOrdered(jaw, chuck, own.accessories(), ordered);
    const { lines, missing } = assembleKit(jaw, chuck, candidates);
    const { torqueNm, torqueSource } = shelf.register.models.find(({ id }) => id === chuck.modelId) ?? {};
    const shown = (row: ProductRow): Product => shelf.present(row, own.judge(row) ?? 'check');
    const parts = lines.map(({ row }) => shown(row));
    const standard = jaws.find(({ type, subtype }) => type === 'soft' && subtype === 'basic');
    return {
      chuckTitle: chuck.title,
      jaw: shown(jaw),
      standardJaw: standard && shown(standard),
      nut: parts.find(({ type }) => type === 'tnut'),
      screw: parts.find(({ type }) => type === 'screw'),
      torque: torqueNm && torqueSource ? { nm: torqueNm, source: torqueSource } : undefined,
      gaps: [...warnings, ...missing.map(({ reason }) => `${reason}.`)],
    };
  }

  http.handle(mountingSheetRoutes.getFacts, ({ query }) => readFacts(query));
  http.handle(mountingSheetRoutes.getPdf, async ({ query, request }) => {
    await limits.take(PDFS_PER_IP, request.ip);
    const facts = await readFacts(query);
    return {
      bytes: await render({ sheet: composeMountingSheet(facts), isDemo: platform.demo !== null }),
      contentType: 'application/pdf',
      filename: `${SHEET_TITLE} ${facts.jaw.sku}.pdf`,
    };
  });
}
