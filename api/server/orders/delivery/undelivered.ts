import { ApiError } from '@/api/contract/errors';
import { lockProducts, moveStock } from '../../catalog/stock';
import type { Db } from '../../platform/database';
import { requireStock } from '../checkout';
import { noted } from '../invoicing';
import type { Parts } from '../parts';
import type { OrderRow } from '../tables';

/** Sends a lost or returned order again, or closes it. Only goods that came back are put back in stock. */
export async function settleUndelivered(
  tx: Db,
  { delivery, clock }: Parts,
  order: OrderRow,
  action: 'resend' | 'close',
): Promise<OrderRow> {
  const { prompt } = await delivery.readShipmentState(tx, order.id);
  if (order.status !== 'shipped' || (prompt !== 'lost' && prompt !== 'returned')) {
    throw new ApiError(
      'conflict',
      'Это возможно, только если отгруженный заказ утерян или вернулся на склад',
    );
  }
  await delivery.closeShipments(tx, order.id);
  await lockProducts(tx, order.lines);
  if (prompt === 'returned') await moveStock(tx, 'restock', order.lines);
  const settled = { ...order, shipmentPrompt: null };
  if (action === 'close')
    return noted({ ...settled, status: 'returned' }, 'Заказ закрыт как возврат', clock.now());

  requireStock(await lockProducts(tx, order.lines), order.lines);
  await moveStock(tx, 'reserve', order.lines);
  return noted({ ...settled, status: 'confirmed', isReserved: true }, 'Отправим заказ заново', clock.now());
}
