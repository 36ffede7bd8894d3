import { ApiError } from '@/api/contract/errors';
import type { officeOrderRoutes } from '@/api/contract/office-orders';
import type { ParsedInput } from '@/api/contract/route';
import { findLine } from '@/utils/cart';
import { formatMoney, sum } from '@/utils/money';
import { isUnshipped } from '@/utils/orders/status';
import { totalsOf } from '@/utils/orders/totals';
import { pointsCap } from '@/utils/points';
import { lockProducts, moveStock } from '../catalog/stock';
import type { Shelf } from '../fitment';
import type { Db } from '../platform/database';
import { found } from '../platform/errors';
import { releaseStock } from './changes';
import { requireStock } from './checkout';
import { goodsOf, type Goods } from './goods';
import { invoiceIfReady, noted, type Terms } from './invoicing';
import type { Parts } from './parts';
import type { OrderRow } from './tables';

type Amendment = ParsedInput<typeof officeOrderRoutes.amendOrder>['body'];

async function requireAmendable(tx: Db, { delivery }: Parts, order: OrderRow): Promise<void> {
  if (!isUnshipped(order.status))
    throw new ApiError('conflict', 'Изменить можно только заказ, который не отгружен');
  if (order.paidKopecks > 0)
    throw new ApiError('conflict', 'По счёту уже есть оплата. Сначала запишите её возврат');
  if (await delivery.hasActiveShipment(tx, order.id))
    throw new ApiError('conflict', 'Сначала отмените заявку у перевозчика');
}

/** Swaps the order's reservation for the new lines'. A product that it had keeps its price. */
async function reserveGoods(
  tx: Db,
  order: OrderRow,
  wanted: Amendment['lines'],
  shelf: Shelf,
): Promise<Goods[]> {
  await lockProducts(tx, [...order.lines, ...wanted]);
  await releaseStock(tx, order);
  const rows = await lockProducts(tx, wanted);
  const lines = wanted.map(({ productId, qty, chuck = null }) => {
    const row = found(rows.get(productId), 'Товар не найден');
    const { priceKopecks } = order.lines.find((line) => line.productId === productId) ?? row;
    return { productId, qty, chuck, row: { ...row, priceKopecks } };
  });
  requireStock(rows, lines);
  await moveStock(tx, 'reserve', lines);
  return goodsOf(shelf, lines, order.vatRatePercent);
}

/** A line that someone has vouched for stays settled. A new one that is not confirmed waits for a manager. */
function isFitOpenWith(goods: Goods[], order: OrderRow): boolean {
  const isNew = (line: Goods): boolean => findLine(order.lines, line)?.fit !== line.fit;
  const misfit = goods.find((line) => line.fit === 'none' && !findLine(order.lines, line));
  if (misfit) throw new ApiError('conflict', `«${misfit.name}» не подходит к патрону: ${misfit.chuckTitle}`);
  return goods.some((line) => line.fit && line.fit !== 'confirmed' && (order.isFitOpen || isNew(line)));
}

/** An issued invoice never changes: it is withdrawn, and its next version is issued when nothing is open. */
export async function amendOrder(
  tx: Db,
  parts: Parts,
  order: OrderRow,
  amendment: Amendment,
  { terms, shelf }: { terms: Terms; shelf: Shelf },
): Promise<OrderRow> {
  await requireAmendable(tx, parts, order);
  const { id: orderId, userId, vatRatePercent } = order;
  const goods = await reserveGoods(tx, order, amendment.lines, shelf);
  const isFitOpen = isFitOpenWith(goods, order);
  const cap = pointsCap(sum(goods.map(({ priceKopecks, qty }) => priceKopecks * qty)));
  const points = Math.min(order.pointsUsed, cap);
  if (userId) await parts.points.spend(tx, { userId, orderId, points });
  const deliveryKopecks =
    order.deliveryMethod === 'pickup' ? 0 : (amendment.deliveryKopecks ?? order.deliveryKopecks);
  const { lines, totalKopecks } = totalsOf(goods, {
    points,
    deliveryKopecks: deliveryKopecks ?? 0,
    vatRatePercent,
  });

  const hadInvoice = order.payBy !== null;
  if (hadInvoice) await parts.documents.withdrawInvoice(tx, orderId);
  const amended: OrderRow = {
    ...order,
    ...{ lines, totalKopecks, deliveryKopecks, isFitOpen },
    status: isFitOpen ? 'created' : order.status,
    pointsUsed: points,
    isReserved: true,
    payBy: null,
    invoiceVersion: order.invoiceVersion + Number(hadInvoice),
  };
  const note = `Заказ изменён: было ${formatMoney(order.totalKopecks)}, стало ${formatMoney(totalKopecks)}${hadInvoice ? '. Прежний счёт отозван' : ''}`;
  return invoiceIfReady(tx, parts, noted(amended, note, parts.clock.now()), terms);
}
