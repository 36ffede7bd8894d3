import { ApiError } from '@/api/contract/errors';
import { mountingSheetRoutes } from '@/api/contract/mounting-sheet';
import { isJaw, type Product } from '@/api/contract/products';
import type { RouteOutput } from '@/api/contract/route';
import type { ChuckRef } from '@/utils/fit/chuck';
import { composeMountingSheet, SHEET_TITLE } from '@/utils/mounting-sheet';
import type { ProductRow } from '../catalog/tables';
import { createPdfRenderer } from '../documents/renderer';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import type { SharedCache } from '../platform/shared-cache';
import { judgeFor, readCandidates } from './fitting';
import { assembleKit } from './kits';
import { presentProduct } from './present';
import type { Register } from './register';

const PDFS_PER_IP = { name: 'mounting-sheet', max: 120, perMinutes: 60 };

export function serveMountingSheets(platform: Platform, cache: SharedCache<Register>): void {
  const { http, db, photos, limits } = platform;
  const render = createPdfRenderer(platform);

  async function readFacts(
    query: ChuckRef & { jawId: string },
  ): Promise<RouteOutput<typeof mountingSheetRoutes.getFacts>> {
    const register = await cache.get();
    const chuck = register.resolve(query);
    if (!chuck) throw new ApiError('invalid_input', 'Укажите патрон: крепёж зависит от него');
    const candidates = await readCandidates(db, chuck);
    const judge = judgeFor(chuck, candidates);
    const jaws = candidates.filter((row) => isJaw(row) && judge(row));
    const jaw = found(
      jaws.find(({ id }) => id === query.jawId),
      'Эти кулачки не подходят к патрону или сняты с продажи',
    );
    const { lines, missing } = assembleKit(jaw, chuck, candidates);
    const shown = (row: ProductRow): Product => ({
      ...presentProduct(row, register, photos),
      fit: judge(row) ?? 'check',
    });
    const parts = lines.map(({ row }) => shown(row));
    const standard = jaws.find(({ type, subtype }) => type === 'soft' && subtype === 'basic');
    return {
      chuckTitle: chuck.title,
      jaw: shown(jaw),
      standardJaw: standard && shown(standard),
      nut: parts.find(({ type }) => type === 'tnut'),
      screw: parts.find(({ type }) => type === 'screw'),
      gaps: missing.map(({ reason }) => `${reason}.`),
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
