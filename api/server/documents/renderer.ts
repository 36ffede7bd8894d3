import type { Platform } from '../platform/platform';
import { createWorkerPool } from '../platform/worker-pool';
import type { PdfTask } from './pdf.worker';

export function createPdfRenderer(platform: Platform): (task: PdfTask) => Promise<Uint8Array> {
  return createWorkerPool(platform, 'documents/pdf');
}
