import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

const PAUSE_MS = 100;

// A busy browser may look at no frame for seconds. A code has not left the view because of that.
const LONGEST_STEP_MS = 700;
let watchedMs = 0;

/** Reads the codes in a browser's video until `signal` aborts. Rejects when the reader cannot be loaded. */
export async function watchCodes(
  video: HTMLVideoElement,
  onCode: (code: string, atMs: number) => void,
  signal: AbortSignal,
): Promise<void> {
  await prepareZXingModule({
    overrides: { locateFile: (name: string) => `/vendor/${name}` },
    fireImmediately: true,
  });
  const detector = new BarcodeDetector({
    formats: ['ean_13', 'ean_8', 'upc_a', 'code_128', 'qr_code', 'data_matrix'],
  });
  while (!signal.aborted) {
    const startedAt = performance.now();
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    if (video.readyState < video.HAVE_CURRENT_DATA) continue;
    // A frame is lost when the stream stops under the reader.
    const codes = await detector.detect(video).catch(() => []);
    watchedMs += Math.min(LONGEST_STEP_MS, performance.now() - startedAt);
    if (!signal.aborted) for (const { rawValue } of codes) onCode(rawValue, watchedMs);
  }
}
