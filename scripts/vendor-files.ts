import { cpSync } from 'node:fs';
import { buildSync } from 'esbuild';

/** Puts pdf.js and the barcode reader into public/vendor, so that the website needs no CDN. */
export function copyVendorFiles(): void {
  cpSync('node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs', 'public/vendor/pdf.worker.mjs');
  cpSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm', 'public/vendor/zxing_reader.wasm');
  buildSync({
    entryPoints: ['components/orders/pdf/viewer-page.ts'],
    outdir: 'public/vendor',
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
}
