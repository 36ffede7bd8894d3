import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCart, usePendingEdits } from '@/api/client/cart';
import { invalidate, useRouteMutation, useRouteQuery } from '@/api/client/queries';
import { useIsOnline } from '@/api/client/transport';
import { cartRoutes, type Cart } from '@/api/contract/cart';
import { companyRoutes, type BuyerProfile } from '@/api/contract/companies';
import { ApiError } from '@/api/contract/errors';
import { orderRoutes } from '@/api/contract/orders';
import { pointsRoutes } from '@/api/contract/points';
import { RequireAccount } from '@/components/account/RequireAccount';
import { Total } from '@/components/cart/Total';
import { taxIdsOf } from '@/components/companies/CompaniesScreen';
import { CompanyForm } from '@/components/companies/CompanyForm';
import { DeliveryPicker, type DeliverySelection } from '@/components/delivery/DeliveryPicker';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Facts,
  QueryState,
  RadioList,
  Screen,
  Section,
} from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { KOPECKS_PER_POINT, pointsCap } from '@/utils/points';
import { FitCheck } from './FitCheck';

const TITLE = 'Оформление';

interface Props {
  cart: Cart;
  profiles: BuyerProfile[];
}

function Checkout({ cart, profiles }: Props): ReactNode {
  const asked = Number(useLocalSearchParams<{ points?: string }>().points) || 0;
  const pointsUsed = Math.min(Math.floor(asked), pointsCap(cart.subtotalKopecks));
  const deferralDays = useRouteQuery(orderRoutes.getCheckoutTerms).data?.deferralDays;
  const place = useRouteMutation(orderRoutes.placeOrder);
  const [isOnline, pendingEdits] = [useIsOnline(), usePendingEdits()];
  // One key for the whole visit: a second tap or a retry after a lost reply finds the same order.
  const [idempotencyKey] = useState(randomUUID);
  const [chosenId, setChosenId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const [payment, setPayment] = useState<'invoice' | 'deferred'>('invoice');
  const [fitCompared, setFitCompared] = useState(false);
  const [delivery, setDelivery] = useState<DeliverySelection | null>(null);
  const [staleQuotes, setStaleQuotes] = useState(0);
  const cartKey = [staleQuotes, ...cart.lines.flatMap(({ productId, qty }) => [productId, qty])].join();
  const profileId = isAdding ? undefined : (chosenId ?? profiles[0]?.id);
  const total = cart.subtotalKopecks - pointsUsed * KOPECKS_PER_POINT + (delivery?.priceKopecks ?? 0);

  function submit(): void {
    if (!profileId || !delivery) return;
    const seenPrices = cart.lines.map(({ productId, product }) => ({
      productId,
      priceKopecks: product.priceKopecks,
    }));
    const body = {
      profileId,
      payment,
      pointsUsed,
      fitCompared,
      seenPrices,
      delivery: delivery.choice,
      expectedTotalKopecks: total,
    };
    place.mutate(
      { headers: { 'idempotency-key': idempotencyKey }, body },
      {
        onSuccess({ id }) {
          router.replace({ pathname: '/orders/[id]', params: { id } });
          void invalidate(cartRoutes.getCart, orderRoutes.listOrders, pointsRoutes.getPoints);
        },
        // A refusal may be about a price or the stock, and the buyer must see today's before confirming again.
        onError(error) {
          if (!(error instanceof ApiError)) return;
          if (error.code === 'quote_expired') setStaleQuotes(staleQuotes + 1);
          void invalidate(cartRoutes.getCart);
        },
      },
    );
  }

  const footer = profileId && (
    <>
      <ErrorNotice error={place.error} />
      <Total
        label={typeof delivery?.priceKopecks === 'number' ? 'К оплате' : 'К оплате, без доставки'}
        kopecks={total}
      />
      <Button
        label="Подтвердить заказ"
        disabled={!delivery || !isOnline || pendingEdits > 0}
        loading={place.isPending || place.isSuccess}
        onPress={submit}
      />
    </>
  );
  const payments = [
    { value: 'invoice' as const, label: 'По счёту', description: 'Отгрузим после оплаты' },
    ...(deferralDays
      ? [{ value: 'deferred' as const, label: 'С отсрочкой', description: `Дней на оплату: ${deferralDays}` }]
      : []),
  ];

  return (
    <Screen title={TITLE} footer={footer}>
      <FitCheck lines={cart.lines} isCompared={fitCompared} onChange={setFitCompared} />
      <Section title="Покупатель">
        <Card>
          {profileId ? (
            <RadioList
              label="Покупатель"
              value={profileId}
              options={profiles.map((profile) => ({
                value: profile.id,
                label: profile.name,
                description: taxIdsOf(profile),
              }))}
              onChange={setChosenId}
            />
          ) : (
            <CompanyForm
              onSaved={({ id }) => {
                setChosenId(id);
                setIsAdding(false);
              }}
            />
          )}
          {profiles.length > 0 && (
            <Button
              variant="link"
              label={isAdding ? 'Отмена' : 'Добавить организацию'}
              onPress={() => setIsAdding(!isAdding)}
            />
          )}
        </Card>
      </Section>
      <Section title="Получение">
        <DeliveryPicker cartKey={cartKey} onChange={setDelivery} />
      </Section>
      <Section title="Оплата">
        <Card>
          <RadioList label="Оплата" value={payment} options={payments} onChange={setPayment} />
        </Card>
      </Section>
      <Section title="Заказ">
        <Card>
          <Facts
            items={[
              ...cart.lines.map(({ product, qty }) => ({
                label: `${product.name} × ${qty}`,
                value: formatMoney(product.priceKopecks * qty),
              })),
              {
                label: 'Скидка баллами',
                value: pointsUsed > 0 ? formatMoney(-pointsUsed * KOPECKS_PER_POINT) : null,
              },
              {
                label: 'Доставка',
                value: delivery?.priceKopecks ? formatMoney(delivery.priceKopecks) : null,
              },
            ]}
          />
        </Card>
      </Section>
    </Screen>
  );
}

function LoadedCheckout(): ReactNode {
  const [cart, profiles] = [useCart(), useRouteQuery(companyRoutes.listProfiles)];
  if (cart.data?.lines.length && profiles.data)
    return <Checkout cart={cart.data} profiles={profiles.data.items} />;
  const action = { label: 'Мои заказы', onPress: () => router.replace('/orders') };
  return (
    <Screen title={TITLE}>
      <QueryState query={profiles}>
        {() => (
          <QueryState query={cart}>
            {() => (
              <EmptyState
                icon="cart"
                title="Корзина пуста"
                message="Подтверждённый заказ ищите в списке заказов."
                action={action}
              />
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

export default function CheckoutScreen(): ReactNode {
  return (
    <RequireAccount title={TITLE}>
      <LoadedCheckout />
    </RequireAccount>
  );
}
