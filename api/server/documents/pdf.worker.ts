import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import QRCode from 'qrcode';
import { paymentString, type Invoice } from './invoice';
import { invoiceLayout } from './invoice-layout';
import { mountingSheetLayout, type PrintedSheet } from './mounting-sheet';

const font = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const FONTS = { normal: font('DejaVuSans'), bold: font('DejaVuSans-Bold') };
// Unfiltered and without alpha, so that it goes into the PDF as it is. The typings know only `quality`.
const GREY_PNG: object = { colorType: 0, filterType: 0 };

pdfmake.addFonts({ DejaVu: FONTS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => Object.values(FONTS).includes(file));

export type PdfTask = Invoice | PrintedSheet;

export default async function renderPdf(task: PdfTask): Promise<Uint8Array> {
  if ('sheet' in task) return pdfmake.createPdf(mountingSheetLayout(task)).getBuffer();
  const qrImage = await QRCode.toDataURL(paymentString(task), {
    scale: 6,
    margin: 3,
    rendererOpts: GREY_PNG,
  });
  return pdfmake.createPdf(invoiceLayout(task, qrImage)).getBuffer();
}
