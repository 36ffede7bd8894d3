import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';
import QRCode from 'qrcode';
import { paymentString, type Invoice } from './invoice';
import { invoiceLayout } from './invoice-layout';

const font = (name: string): string =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const FONTS = { normal: font('DejaVuSans'), bold: font('DejaVuSans-Bold') };

pdfmake.addFonts({ DejaVu: FONTS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((file) => Object.values(FONTS).includes(file));

export default async function renderInvoice(invoice: Invoice): Promise<Uint8Array> {
  const qrImage = await QRCode.toDataURL(paymentString(invoice), { scale: 6, margin: 3 });
  return pdfmake.createPdf(invoiceLayout(invoice, qrImage)).getBuffer();
}
