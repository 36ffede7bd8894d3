import type { ReactNode } from 'react';
import type { OfficeProduct } from '@/api/contract/office-catalog';
import { Badge, Row, Text, Touchable } from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { Cell } from '../Cell';

export function ProductLine({ product, onPress }: { product: OfficeProduct; onPress(): void }): ReactNode {
  const { name, sku, priceKopecks, onHand, reserved, isWithdrawn } = product;
  return (
    <Touchable onPress={onPress}>
      <Row wrap padding="md" gap="md">
        <Cell share={4} main={<Text>{name}</Text>} note={sku} />
        <Cell main={<Text variant="strong">{formatMoney(priceKopecks)}</Text>} />
        <Cell
          main={isWithdrawn ? <Badge label="Снят с продажи" /> : <Text>Остаток {onHand}</Text>}
          note={reserved > 0 ? `из них в заказах ${reserved}` : ''}
        />
      </Row>
    </Touchable>
  );
}
