// The script of /viewer.html, which draws the PDF whose path follows the `#`. The build bundles it apart from
// the app. Phones and browsers show that page, since Android can show no PDF by itself.
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

const SHARPNESS = 2.5;
GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.mjs';

async function show(): Promise<void> {
  const url = new URL(decodeURIComponent(location.hash.slice(1)), location.origin);
  if (url.origin !== location.origin) throw new Error('Only this shop’s documents are shown');
  const pdf = await getDocument({ url: url.href }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: SHARPNESS });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    Object.assign(canvas, { role: 'img', ariaLabel: `Лист ${number}` });
    document.body.append(canvas);
  }
  document.querySelector('p')?.remove();
}

show().catch(() => {
  document
    .querySelector('p')
    ?.replaceChildren('Не удалось открыть документ. Вернитесь к заказу и откройте его снова.');
});
