import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { setLineQty, useCart, usePendingEdits } from '@/api/client/cart';
import { invalidate, useRouteQuery } from '@/api/client/queries';
import { useIsOnline } from '@/api/client/transport';
import { cartRoutes, type CartLineView } from '@/api/contract/cart';
import { pointsRoutes } from '@/api/contract/points';
import { unitOf } from '@/api/contract/products';
import {
  Badge,
  Button,
  EmptyState,
  IconButton,
  List,
  QueryState,
  Row,
  Screen,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { chuckKey } from '@/utils/fit/chuck';
import { formatMoney } from '@/utils/money';
import { KOPECKS_PER_POINT, maxPoints } from '@/utils/points';
import { LineStepper } from './AddToCart';
import { CartNotices } from './CartNotices';
import { LineFit } from './LineFit';
import { PointsField } from './PointsField';
import { ReorderNotice } from './ReorderNotice';
import { SetCheck } from './SetCheck';
import { Total } from './Total';

function Line({ line }: { line: CartLineView }): ReactNode {
  const { product, qty, chuck } = line;
  const [isOnline, pendingEdits] = [useIsOnline(), usePendingEdits(product.id)];
  const open = (): void => router.push({ pathname: '/products/[id]', params: { ...chuck, id: product.id } });
  return (
    <Stack padding="lg" gap="sm">
      <Touchable onPress={open}>
        <Text variant="strong">{product.name}</Text>
        <Text variant="small" color="muted">
          {product.sku} · {formatMoney(product.priceKopecks)} за {unitOf(product)}.
        </Text>
      </Touchable>
      {/* Whether a screw is right depends on the jaw, which the set check judges. */}
      {product.type === 'screw' && product.fit === 'confirmed' ? (
        <Badge icon="wrench" label={`Для ${line.chuckTitle}`} />
      ) : (
        <LineFit fit={product.fit} chuckTitle={line.chuckTitle} />
      )}
      {qty > product.stockQty && <Badge tone="danger" label={`На складе осталось ${product.stockQty}`} />}
      {!isOnline && pendingEdits > 0 && <Badge icon="clock" label="Сохраним, когда появится связь" />}
      <Row wrap>
        <LineStepper line={line} min={1} />
        <IconButton
          icon="trash"
          color="muted"
          label={`Убрать: ${product.name}`}
          onPress={() => setLineQty(line, 0)}
        />
        <Text variant="strong" align="right" style={{ flexGrow: 1 }}>
          {formatMoney(product.priceKopecks * qty)}
        </Text>
      </Row>
    </Stack>
  );
}

export default function CartScreen(): ReactNode {
  const cart = useCart();
  const isOnline = useIsOnline();
  // The tab stays mounted, and the cart may have changed on the website since it was last shown.
  useFocusEffect(useCallback(() => void invalidate(cartRoutes.getCart), []));
  const [wanted, setWanted] = useState(0);
  const subtotal = cart.data?.subtotalKopecks ?? 0;
  const balance = useRouteQuery(pointsRoutes.getPoints).data?.balance ?? 0;
  const max = maxPoints(subtotal, balance);
  const points = Math.min(wanted, max);

  const footer = !!cart.data?.lines.length && (
    <>
      <Total label="Итого, без доставки" kopecks={subtotal - points * KOPECKS_PER_POINT} />
      <Button
        label="Оформить заказ"
        disabled={!isOnline}
        onPress={() => router.push({ pathname: '/checkout', params: { points } })}
      />
    </>
  );
  return (
    <Screen title="Корзина" footer={footer}>
      <CartNotices />
      <ReorderNotice />
      <SetCheck lines={cart.data?.lines ?? []} />
      <QueryState query={cart}>
        {({ lines }) =>
          lines.length === 0 ? (
            <EmptyState
              icon="cart"
              title="Корзина пуста"
              message="Сфотографируйте патрон, и мы покажем кулачки, которые к нему подходят."
              action={{
                label: 'Сфотографировать патрон',
                icon: 'camera',
                onPress: () => router.push('/scan/plate'),
              }}
            />
          ) : (
            <List>
              {lines.map((line) => (
                <Line key={line.productId + chuckKey(line.chuck)} line={line} />
              ))}
            </List>
          )
        }
      </QueryState>
      {max > 0 && <PointsField points={points} balance={balance} max={max} onChange={setWanted} />}
    </Screen>
  );
}
