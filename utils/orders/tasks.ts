/** What an order waits for from a manager. */
export const TASK_TITLES = {
  cancel_request: 'Покупатель просит отменить',
  fit: 'Сверить размеры',
  delivery_price: 'Рассчитать доставку',
  confirm: 'Подтвердить',
  overdue: 'Счёт не оплачен в срок',
  dispatch: 'Собрать и отправить',
  handed_over: 'Груз у перевозчика',
  delivered: 'Груз вручён',
  lost: 'Груз утерян',
  returned: 'Груз вернулся',
  problem: 'Проблема с доставкой',
  refund: 'Вернуть оплату',
  mail: 'Письмо не доставлено',
} as const;

export type OrderTask = keyof typeof TASK_TITLES;
export const ORDER_TASKS = Object.keys(TASK_TITLES) as OrderTask[];
