import { mayLeave } from '../invoicing';
import type { OrderRow } from '../tables';

export const ANSWER_CANCELLATION_FIRST =
  'Покупатель просит отменить заказ. Сначала отмените его или откажите';

/** Why an order cannot be booked, given a tracking number or handed over. Null when it can. */
export function holdReason(order: OrderRow): string | null {
  if (order.status === 'created') return 'Сначала подтвердите заказ';
  if (order.status !== 'confirmed' && order.status !== 'shipped') return 'Заказ закрыт';
  if (order.isCancelRequested) return ANSWER_CANCELLATION_FIRST;
  return mayLeave(order) ? null : 'Заказ не оплачен: отправлять и выдавать его нельзя';
}
