import type { OrderTask } from '@/utils/orders/tasks';
import { invoiceWaitsFor, mayLeave } from './invoicing';
import type { OrderRow } from './tables';

export function taskOf(order: OrderRow): OrderTask | null {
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
      return null;
    case 'cancelled':
    case 'returned':
      return paidKopecks > 0 ? 'refund' : null;
  }
}
