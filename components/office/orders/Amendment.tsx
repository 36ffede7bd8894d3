import { useState, type ReactNode } from 'react';
import { useOrderCommand } from '@/api/client/office-orders';
import { useRouteQuery } from '@/api/client/queries';
import { officeOrderRoutes, type OfficeOrder } from '@/api/contract/office-orders';
import type { OrderLine } from '@/api/contract/orders';
import { productRoutes, type Product } from '@/api/contract/products';
import {
  Button,
  Chip,
  ErrorNotice,
  IconButton,
  List,
  ListRow,
  Row,
  SearchField,
  Section,
  Sheet,
  Stack,
  Stepper,
  Text,
  TextField,
} from '@/components/ui';
import { chuckKey } from '@/utils/fit/chuck';
import { formatAmount, formatMoney } from '@/utils/money';
import { roubles } from './roubles';

type ForChuck = Pick<OrderLine, 'chuck' | 'chuckTitle'>;
type Line = ForChuck & Pick<OrderLine, 'productId' | 'name' | 'qty' | 'priceKopecks'>;

const NO_CHUCK = { chuck: null, chuckTitle: null };
const OFFERED = 6;

/** With one of the order's chucks chosen, it offers only what fits that chuck. */
function ProductSearch({
  order,
  onPick,
}: {
  order: OfficeOrder;
  onPick(product: Product, target: ForChuck): void;
}): ReactNode {
  const chucks = new Map(
    [...order.lines.filter(({ chuck }) => chuck), NO_CHUCK].map((line) => [chuckKey(line.chuck), line]),
  );
  const [target, setTarget] = useState<ForChuck>([...chucks.values()][0] ?? NO_CHUCK);
  const [q, setQ] = useState('');
  const found = useRouteQuery(
    productRoutes.listProducts,
    { query: { q, limit: OFFERED, ...target.chuck } },
    { enabled: q !== '' },
  );
  return (
    <Section title="Добавить товар">
      <Row wrap>
        {[...chucks].map(([key, one]) => (
          <Chip
            key={key}
            label={one.chuckTitle ?? 'Без патрона'}
            selected={key === chuckKey(target.chuck)}
            onPress={() => setTarget(one)}
          />
        ))}
      </Row>
      <SearchField label="Найти товар" placeholder="Артикул или название" value={q} onChangeText={setQ} />
      <ErrorNotice error={found.error} />
      {found.data?.total === 0 && <Text color="muted">Ничего подходящего не нашлось.</Text>}
      {found.data?.items.map((product) => (
        <ListRow
          key={product.id}
          icon="plus"
          title={product.name}
          subtitle={`${product.sku}, ${formatMoney(product.priceKopecks)}, свободно ${product.stockQty}`}
          onPress={() => {
            onPick(product, target);
            setQ('');
          }}
        />
      ))}
    </Section>
  );
}

export function Amendment({ order, onClose }: { order: OfficeOrder; onClose(): void }): ReactNode {
  const amend = useOrderCommand(officeOrderRoutes.amendOrder);
  const { method, priceKopecks: deliveryPrice } = order.delivery;
  const [lines, setLines] = useState<Line[]>(order.lines);
  const [typedPrice, setTypedPrice] = useState(deliveryPrice === null ? '' : formatAmount(deliveryPrice));
  const price = typedPrice || deliveryPrice !== null ? roubles.safeParse(typedPrice) : undefined;
  const setQty = (line: Line, qty: number): void =>
    setLines(lines.map((one) => (one === line ? { ...line, qty } : one)));

  function add({ id: productId, name, priceKopecks }: Product, { chuck, chuckTitle }: ForChuck): void {
    const same = lines.find(
      (line) => line.productId === productId && chuckKey(line.chuck) === chuckKey(chuck),
    );
    if (same) setQty(same, same.qty + 1);
    else setLines([...lines, { productId, name, priceKopecks, chuck, chuckTitle, qty: 1 }]);
  }

  const footer = (
    <>
      <ErrorNotice error={amend.error} />
      <Button
        label={order.payBy ? 'Сохранить и заменить счёт' : 'Сохранить'}
        disabled={lines.length === 0 || price?.success === false}
        loading={amend.isPending}
        onPress={() =>
          amend.mutate(
            { params: order, body: { lines, deliveryKopecks: price?.data } },
            { onSuccess: onClose },
          )
        }
      />
    </>
  );
  return (
    <Sheet visible title={`Изменить заказ № ${order.number}`} onClose={onClose} footer={footer}>
      <List>
        {lines.map((line) => (
          <Stack key={line.productId + chuckKey(line.chuck)} padding="md" gap="xs">
            <Text variant="smallStrong">{line.name}</Text>
            <Row>
              <Text grow variant="small" color="muted">
                {[formatMoney(line.priceKopecks), line.chuckTitle].filter(Boolean).join(', для: ')}
              </Text>
              <Stepper
                label={`Количество: ${line.name}`}
                value={line.qty}
                onChange={(qty) => setQty(line, qty)}
              />
              <IconButton
                icon="trash"
                label={`Убрать: ${line.name}`}
                onPress={() => setLines(lines.filter((one) => one !== line))}
              />
            </Row>
          </Stack>
        ))}
      </List>
      <ProductSearch order={order} onPick={add} />
      {method !== 'pickup' && (
        <TextField
          label="Стоимость доставки, ₽"
          hint="Она была рассчитана для прежнего состава: поправьте, если груз изменился."
          inputMode="decimal"
          value={typedPrice}
          error={price?.error?.issues[0]?.message}
          onChangeText={setTypedPrice}
        />
      )}
    </Sheet>
  );
}
