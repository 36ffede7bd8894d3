export const ORDER_STATUSES = [
  'created',
  'confirmed',
  'shipped',
  'delivered',
  'cancelled',
  'returned',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const STATUS_TITLES: Record<OrderStatus, string> = {
  created: 'Создан',
  confirmed: 'Подтверждён',
  shipped: 'Отгружен',
  delivered: 'Получен',
  cancelled: 'Отменён',
  returned: 'Возврат',
};

/** Where a manager may move an order. */
export const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  created: ['confirmed', 'cancelled'],
  confirmed: ['shipped', 'cancelled'],
  shipped: ['delivered'],
  delivered: [],
  cancelled: [],
  returned: [],
};

export const OPEN_STATUSES = ORDER_STATUSES.filter((status) => NEXT_STATUSES[status].length > 0);

/** Until it is shipped, an order can be cancelled or changed. */
export function isUnshipped(status: OrderStatus): boolean {
  return NEXT_STATUSES[status].includes('cancelled');
}

export const UNDONE_STATUSES: OrderStatus[] = ['cancelled', 'returned'];
