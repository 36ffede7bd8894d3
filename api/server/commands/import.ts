import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { ApiError, errorReply } from '@/api/contract/errors';
import { previewInDemo, priceListReport, type PriceListReport } from '@/api/contract/price-lists';
import { routeUrl } from '@/api/contract/route';
import { runningDemoUrl } from '../demo/running-demo';
import { OperatorError } from '../platform/environment';
import { withShop, type Command } from './command';

const COMMAND_LINE = { email: 'jaw-shop import' };

async function previewThrough(demoUrl: string, bytes: Buffer): Promise<PriceListReport> {
  const body = new FormData();
  body.append(previewInDemo.upload, new Blob([new Uint8Array(bytes)]), 'price-list');
  const response = await fetch(demoUrl + routeUrl(previewInDemo), { method: 'POST', body });
  if (response.ok) return priceListReport.parse(await response.json());
  const { code, message } = errorReply.parse(await response.json());
  throw new ApiError(code, message);
}

async function importFile(bytes: Buffer, isDemo: boolean, isDryRun: boolean): Promise<PriceListReport> {
  const demoUrl = isDemo && (await runningDemoUrl(process.env));
  if (!demoUrl) {
    return withShop(isDemo, ({ priceLists }) => priceLists.import(bytes, isDryRun ? null : COMMAND_LINE));
  }
  if (isDryRun) return previewThrough(demoUrl, bytes);
  throw new OperatorError(`The demo is running. Import at ${demoUrl}/office/price-list, or stop it first.`);
}

export const run: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean', default: false }, demo: { type: 'boolean' } },
  });
  const [file, ...extra] = positionals;
  if (!file || extra.length > 0) throw new OperatorError('Usage: jaw-shop import FILE [--dry-run]');
  const isDemo = values.demo ?? !process.env.DATABASE_URL;
  const report = await importFile(await readFile(file), isDemo, values['dry-run']).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    return { rows: [], errors: [{ row: 1, message: error.message }] };
  });
  console.log(JSON.stringify({ rows: report.rows, errors: report.errors }));
  if ('isApplied' in report) {
    const { changed, created, skipped, isApplied } = report;
    const outcome = isApplied ? 'Applied to' : 'Nothing was changed in';
    console.error(
      `${outcome} the ${isDemo ? 'demo’s ' : ''}catalog. To change: ${changed}, new: ${created}, unknown and skipped: ${skipped.length}.`,
    );
  }
  // A dry run that found bad rows has done its job.
  if (report.errors.length > 0 && !values['dry-run']) process.exitCode = 1;
};
