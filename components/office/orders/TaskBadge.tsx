import type { ReactNode } from 'react';
import { Badge } from '@/components/ui';
import { TASK_TITLES, type OrderTask } from '@/utils/orders/tasks';

const TROUBLES: OrderTask[] = ['overdue', 'lost', 'returned', 'problem', 'mail', 'cancel_request'];

export function TaskBadge({ task }: { task: OrderTask | null }): ReactNode {
  return (
    task && (
      <Badge icon="bell" tone={TROUBLES.includes(task) ? 'danger' : 'warning'} label={TASK_TITLES[task]} />
    )
  );
}
