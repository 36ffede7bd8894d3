import type { Day } from '@/utils/moscow-time';
import { isUnshipped, UNDONE_STATUSES } from '@/utils/orders/status';
import type { OrderTask } from '@/utils/orders/tasks';
import { invoiceWaitsFor, isPaid, mayLeave } from './invoicing';
import type { OrderRow } from './tables';

function nextStep(order: OrderRow): OrderTask | null {
  const { status, shipmentPrompt, isReserved, paidKopecks } = order;
  const isOverdue = !isReserved && !mayLeave(order);
  switch (status) {
    case 'created':
      return invoiceWaitsFor(order)[0] ?? (isOverdue ? 'overdue' : 'confirm');
    case 'confirmed':
      if (isOverdue) return 'overdue';
      return shipmentPrompt ?? (mayLeave(order) ? 'dispatch' : null);
    case 'shipped':
      return shipmentPrompt === 'handed_over' ? null : shipmentPrompt;
    case 'delivered':
      return paidKopecks > order.totalKopecks ? 'refund' : null;
    case 'cancelled':
    case 'returned':
      return paidKopecks > 0 ? 'refund' : null;
  }
}

export function taskOf(order: OrderRow, today: Day): OrderTask | null {
  const { status, deferralDays, payBy } = order;
  if (order.isCancelRequested && isUnshipped(status)) return 'cancel_request';
  const isDebtOverdue =
    deferralDays !== null &&
    payBy !== null &&
    payBy < today &&
    !isPaid(order) &&
    !UNDONE_STATUSES.includes(status);
  return nextStep(order) ?? (isDebtOverdue ? 'overdue' : null);
}
