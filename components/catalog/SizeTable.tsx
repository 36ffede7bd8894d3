import type { ReactNode } from 'react';
import type { Product, ProductType } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { formatDecimal } from '@/utils/format';
import { formatMoney } from '@/utils/money';
import { Card, Row, space, Text, Touchable, useColors } from '../ui';
import { openProduct } from './ProductRow';

export type SizeColumns = Record<string, (product: Product) => string | number | null | undefined>;

const span = (from?: number, to?: number): string | null => (from && to ? `${from}–${to}` : null);

/** The sizes, in millimetres, by which accessories of one kind are told apart. */
export const SIZE_COLUMNS: Partial<Record<ProductType, SizeColumns>> = {
  tnut: {
    Резьба: (nut) => nut.thread,
    Шип: (nut) => nut.mounting?.slotMm,
    Шаг: (nut) => nut.mounting?.spacingMm,
    Высота: (nut) => nut.sizes.heightMm,
  },
  screw: {
    Резьба: (screw) => screw.thread,
    Длина: ({ sizes }) => sizes.lengthMm,
    Головка: ({ sizes }) => sizes.headMm,
    Ключ: ({ sizes }) => sizes.keyMm,
  },
  boring_fixture: {
    Патрон: ({ sizes }) => span(sizes.chuckMinMm, sizes.chuckMaxMm),
    Палец: ({ sizes }) => sizes.pinMm,
    Расточка: ({ sizes }) => span(sizes.boreMinMm, sizes.boreMaxMm),
  },
};

const PRICE_COLUMN = { flex: 1.4 };

export function SizeTableHead({ columns }: { columns: SizeColumns }): ReactNode {
  return (
    <Row gap="xs" padding="sm" style={{ backgroundColor: useColors().sunken, paddingHorizontal: space.md }}>
      {Object.keys(columns).map((title) => (
        <Text key={title} variant="caption" grow>
          {title}
        </Text>
      ))}
      <Text variant="caption" align="right" style={PRICE_COLUMN}>
        Цена
      </Text>
    </Row>
  );
}

export function SizeTableRow({
  columns,
  product,
  chuck,
}: {
  columns: SizeColumns;
  product: Product;
  chuck: ChuckRef | null;
}): ReactNode {
  return (
    <Touchable role="link" onPress={() => openProduct(product.id, chuck)}>
      <Card padding="md" gap="xs">
        <Row gap="xs">
          {Object.entries(columns).map(([title, read]) => {
            const value = read(product) ?? '—';
            return (
              <Text key={title} variant="smallStrong" grow>
                {typeof value === 'number' ? formatDecimal(value) : value}
              </Text>
            );
          })}
          <Text variant="smallStrong" align="right" style={PRICE_COLUMN}>
            {formatMoney(product.priceKopecks)}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {product.name}
          {product.stockQty === 0 && ' · нет в наличии'}
        </Text>
      </Card>
    </Touchable>
  );
}
