import type { ReactNode } from 'react';
import { Badge, type IconName, type Tone } from '@/components/ui';
import { STATUS_TITLES, type OrderStatus } from '@/utils/orders/status';

const LOOKS: Record<OrderStatus, { tone: Tone; icon?: IconName }> = {
  created: { tone: 'warning', icon: 'clock' },
  confirmed: { tone: 'info', icon: 'check' },
  shipped: { tone: 'info', icon: 'truck' },
  delivered: { tone: 'success' },
  cancelled: { tone: 'danger', icon: 'close' },
  returned: { tone: 'danger', icon: 'retry' },
};

export function StatusChip({ status }: { status: OrderStatus }): ReactNode {
  return <Badge label={STATUS_TITLES[status]} {...LOOKS[status]} />;
}
