import { useState, type ReactNode } from 'react';
import { useCart } from '@/api/client/cart';
import { useKit } from '@/api/client/products';
import { TYPE_TITLES } from '@/api/contract/product-titles';
import { unitOf, type Kit, type Product } from '@/api/contract/products';
import { findLine } from '@/utils/cart';
import type { ChuckRef } from '@/utils/fit/chuck';
import { formatMoney, sum } from '@/utils/money';
import { askManager } from '../chat/ask-manager';
import { addWithToast } from '../cart/add-with-toast';
import { FitBadge } from '../catalog/FitNotice';
import { StockBadge } from '../catalog/ProductRow';
import { Button, Checkbox, Divider, Notice, QueryState, Row, space, Stack, Text } from '../ui';
import { MountingSheetLink } from './MountingSheetLink';

interface Props {
  chuck: ChuckRef;
  jaw: Product;
}

function Parts({ chuck, jaw, kit }: Props & { kit: Kit }): ReactNode {
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const setsInCart = findLine(useCart().data?.lines ?? [], { productId: jaw.id, chuck })?.qty;
  // One fixture serves any number of sets.
  const parts = kit.lines.map((line) => ({
    ...line,
    qty: line.qty * (line.isOptional ? 1 : (setsInCart ?? 1)),
  }));
  const jawLine = { product: jaw, qty: 1, why: '', isOptional: false };
  const lines = (setsInCart ? parts : [jawLine, ...parts]).map((line) => ({
    ...line,
    isTicked: ticks[line.product.id] ?? (!line.isOptional && line.product.stockQty >= line.qty),
  }));
  const chosen = lines.filter((line) => line.isTicked);
  const total = sum(chosen.map(({ product, qty }) => product.priceKopecks * qty));
  return (
    <Stack gap="sm">
      <Text variant="small" color="muted">
        Снимите отметку с того, что у вас уже есть.
      </Text>
      {lines.map(({ product, qty, why, isOptional, isTicked }) => (
        <Stack key={product.id} gap="sm">
          <Checkbox
            label={product.name}
            description={isOptional ? `По желанию. ${why}` : why}
            checked={isTicked}
            onChange={(checked) => setTicks({ ...ticks, [product.id]: checked })}
          />
          <Row wrap justify="space-between" style={{ paddingLeft: space.xl + space.md }}>
            <Text variant="smallStrong">
              {qty} {unitOf(product)}. × {formatMoney(product.priceKopecks)}
            </Text>
            {product.stockQty < qty ? <StockBadge product={product} /> : <FitBadge fit={product.fit} />}
          </Row>
          <Divider />
        </Stack>
      ))}
      {kit.missing.length > 0 && (
        <Notice
          tone="warning"
          title="Комплект неполный"
          message={kit.missing.map(({ type, reason }) => `${TYPE_TITLES[type]}: ${reason}.`).join('\n')}
        >
          <Button
            variant="link"
            icon="chat"
            label="Спросить менеджера"
            onPress={() => askManager(`Нужен крепёж к кулачкам ${jaw.sku}. Мой патрон: `)}
          />
        </Notice>
      )}
      <Row justify="space-between">
        <Text color="muted">Итого</Text>
        <Text variant="heading">{formatMoney(total)}</Text>
      </Row>
      <Button
        variant="secondary"
        icon="cart"
        label="Комплект в корзину"
        disabled={chosen.length === 0}
        onPress={() => addWithToast(chosen.map(({ product, qty }) => ({ product, qty, chuck })))}
      />
      <MountingSheetLink jawId={jaw.id} chuck={chuck} />
    </Stack>
  );
}

/** A set of jaws with the nuts, screws and boring ring that are right for it on this chuck. */
export function KitPanel({ chuck, jaw }: Props): ReactNode {
  return (
    <QueryState query={useKit(jaw.id, chuck)}>
      {(kit) => <Parts chuck={chuck} jaw={jaw} kit={kit} />}
    </QueryState>
  );
}
