import type { ReactNode } from 'react';
import { Row, Text } from '@/components/ui';
import { formatMoney } from '@/utils/money';

export function Total({ label, kopecks }: { label: string; kopecks: number }): ReactNode {
  return (
    <Row justify="space-between">
      <Text color="muted">{label}</Text>
      <Text variant="heading" testID="total">
        {formatMoney(kopecks)}
      </Text>
    </Row>
  );
}
