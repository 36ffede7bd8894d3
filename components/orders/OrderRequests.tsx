import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { addToCart } from '@/api/client/cart';
import { useRouteMutation } from '@/api/client/queries';
import { call } from '@/api/client/session';
import { orderRoutes, type Order, type OrderLine } from '@/api/contract/orders';
import { productRoutes } from '@/api/contract/products';
import { openCart } from '@/components/cart/add-with-toast';
import { Button, confirm, ErrorNotice, Stack } from '@/components/ui';
import { isUnshipped } from '@/utils/orders/status';

const CANCELLATION = {
  title: 'Попросить отменить заказ?',
  message: 'Заказ отменит менеджер. Списанные баллы вернутся, а оплату мы перечислим обратно.',
  confirmLabel: 'Попросить отменить',
  cancelLabel: 'Оставить',
  danger: true,
};

/** The cart shows today's prices, and flags what is no longer in stock. */
async function putInCartAgain(lines: OrderLine[]): Promise<void> {
  const additions = lines.map(async ({ productId: id, qty, chuck }) => ({
    ...{ qty, chuck },
    product: await call(productRoutes.getProduct, { params: { id }, query: chuck ?? {} }),
  }));
  addToCart(await Promise.all(additions));
}

export function OrderRequests({ order }: { order: Order }): ReactNode {
  const repeat = useMutation({ mutationFn: () => putInCartAgain(order.lines), onSuccess: openCart });
  const cancel = useRouteMutation(orderRoutes.requestCancellation, [
    orderRoutes.getOrder,
    orderRoutes.listOrders,
  ]);
  return (
    <Stack>
      <ErrorNotice error={repeat.error ?? cancel.error} />
      <Button
        variant="secondary"
        icon="retry"
        label="Повторить заказ"
        loading={repeat.isPending}
        onPress={repeat.mutate}
      />
      {isUnshipped(order.status) && !order.isCancelRequested && (
        <Button
          variant="danger"
          label="Отменить заказ"
          loading={cancel.isPending}
          onPress={async () => (await confirm(CANCELLATION)) && cancel.mutate({ params: { id: order.id } })}
        />
      )}
    </Stack>
  );
}
