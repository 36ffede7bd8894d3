import { ApiError } from '@/api/contract/errors';
import { isUnshipped } from '@/utils/orders/status';
import { found } from '../platform/errors';
import { lockOrder, saveOrder } from './changes';
import { noted } from './invoicing';
import type { Parts } from './parts';
import type { OrderRow } from './tables';

const MAX_REQUESTS = 3;
const REQUESTED = 'Покупатель просит отменить заказ';

/** Only a manager moves an order, so this just holds its shipping until one answers. */
export function requestCancellation(parts: Parts, userId: string, id: string): Promise<OrderRow> {
  return parts.db.transaction(async (tx) => {
    const locked = await lockOrder(tx, id);
    const order = found(locked.userId === userId ? locked : null, 'Заказ не найден');
    if (order.isCancelRequested) return order;
    const isExhausted = order.timeline.filter(({ text }) => text === REQUESTED).length >= MAX_REQUESTS;
    if (!isUnshipped(order.status) || isExhausted) {
      throw new ApiError('conflict', 'Этот заказ уже не отменить отсюда. Напишите менеджеру');
    }
    return saveOrder(tx, parts, noted({ ...order, isCancelRequested: true }, REQUESTED, parts.clock.now()));
  });
}
