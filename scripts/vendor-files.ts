import { cpSync } from 'node:fs';
import { buildSync } from 'esbuild';

/** Puts pdf.js into public/vendor, so that the document viewer needs no CDN. */
export function copyVendorFiles(): void {
  cpSync('node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs', 'public/vendor/pdf.worker.mjs');
  buildSync({
    entryPoints: ['components/orders/pdf/viewer-page.ts'],
    outdir: 'public/vendor',
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
}
