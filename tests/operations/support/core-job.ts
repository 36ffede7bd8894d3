import { expect } from 'vitest';
import { companyRoutes } from '@/api/contract/companies';
import { plateRoutes } from '@/api/contract/plates';
import { drawChuckPhoto } from '@/tests/plates/photos';
import { COMPANY, placeOrder, putInCart, readInvoice } from '@/tests/support/ordering';
import type { TestUser } from '@/tests/support/shop';
import { productRoutes } from '@/api/contract/products';

/** Photographs a chuck, orders a jaw that fits it, and reads the invoice. */
export async function doCoreJob(buyer: TestUser) {
  const file = await drawChuckPhoto({ brand: 'Kitagawa', model: 'B-208' });
  const scan = await buyer.call(plateRoutes.scanPlate, { file });
  expect(scan).toMatchObject({ brand: 'Kitagawa', model: 'B-208', diameterMm: 200 });

  const chuck = { chuckModelId: scan.chuckModelId! };
  const { items } = await buyer.call(productRoutes.listProducts, { query: { ...chuck, type: 'soft' } });
  const jaw = items.find(({ stockQty }) => stockQty > 0)!;
  expect(scan.productIds).toContain(jaw.id);
  await putInCart(buyer, jaw.id, 1, chuck);
  expect(await buyer.call(companyRoutes.suggestCompany, { query: { inn: COMPANY.inn } })).toMatchObject({
    kind: 'company',
  });

  const order = await placeOrder(buyer);
  const invoice = await buyer.download(order.documents[0]!.pdfUrl);
  const { text, qr } = await readInvoice(invoice);
  expect(text).toContain(COMPANY.name);
  expect(qr).toContain(`|Sum=${jaw.priceKopecks}|`);
  return { scan, jaw, order, invoice };
}
