import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { unitOf, type Product } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { formatMoney } from '@/utils/money';
import { AddToCart } from '../cart/AddToCart';
import { ProductDrawing } from '../drawings/ProductDrawing';
import { Heart } from '../favourites/Heart';
import { Badge, Card, Row, size, Stack, Text, Touchable } from '../ui';
import { FitBadge } from './FitNotice';
import { priceUnit } from './wording';

export function openProduct(id: string, chuck?: ChuckRef | null): void {
  router.push({ pathname: '/products/[id]', params: { id, ...chuck } });
}

export function StockBadge({ product }: { product: Product }): ReactNode {
  return product.stockQty > 0 ? (
    <Badge tone="success" icon="box" label={`В наличии ${product.stockQty}\u00a0${unitOf(product)}.`} />
  ) : (
    <Badge icon="clock" label="Нет в наличии" />
  );
}

export function Price({ product, large }: { product: Product; large?: boolean }): ReactNode {
  return (
    <Stack gap="none" grow style={{ minWidth: 2 * size.target }}>
      <Text variant={large ? 'title' : 'heading'}>{formatMoney(product.priceKopecks)}</Text>
      <Text variant="caption" color="muted">
        {priceUnit(product)}
      </Text>
    </Stack>
  );
}

/** A product in a list. `children` stand at the foot of its card. */
export function ProductRow({
  product,
  chuck,
  children,
}: {
  product: Product;
  chuck?: ChuckRef | null;
  children?: ReactNode;
}): ReactNode {
  return (
    <Card padding="md" gap="sm">
      <Touchable role="link" onPress={() => openProduct(product.id, chuck)}>
        <Row gap="md" align="flex-start">
          <ProductDrawing product={product} thumbnail />
          <Stack gap="xs" grow>
            <Text variant="smallStrong">{product.name}</Text>
            <Text variant="caption" color="muted">
              {product.sku}
            </Text>
            <FitBadge fit={product.fit} />
            <StockBadge product={product} />
          </Stack>
        </Row>
      </Touchable>
      <Row wrap justify="space-between">
        <Price product={product} />
        <Row gap="none">
          <Heart product={product} />
          <AddToCart product={product} chuck={chuck} />
        </Row>
      </Row>
      {children}
    </Card>
  );
}
