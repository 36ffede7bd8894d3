import { Image } from 'expo-image';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useProduct } from '@/api/client/products';
import { serverUrl } from '@/api/client/transport';
import { MAX_LINE_QTY } from '@/utils/cart';
import { isJaw, type Product } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { askManager } from '../chat/ask-manager';
import { addWithToast } from '../cart/add-with-toast';
import { ProductDrawing } from '../drawings/ProductDrawing';
import { Heart } from '../favourites/Heart';
import { KitPanel } from '../kits/KitPanel';
import { Button, Card, Facts, QueryState, Row, Screen, Section, Stack, Stepper, Text } from '../ui';
import { ChuckChoice } from './ChuckChoice';
import { FitNotice } from './FitNotice';
import { useChuckParam } from './params';
import { Price, StockBadge } from './ProductRow';
import { specifications } from './wording';

interface Props {
  product: Product;
  chuck: ChuckRef | null;
}

function Purchase({ product, chuck }: Props): ReactNode {
  const [qty, setQty] = useState(1);
  if (product.stockQty === 0) {
    return (
      <Button label="Спросить о поставке" onPress={() => askManager(`Когда появится ${product.sku}?`)} />
    );
  }
  return (
    <Row wrap>
      <Stepper label="Количество" value={qty} max={MAX_LINE_QTY} onChange={setQty} />
      <Button grow icon="cart" label="В корзину" onPress={() => addWithToast([{ product, qty, chuck }])} />
    </Row>
  );
}

function Details({ product, chuck }: Props): ReactNode {
  const { name, sku, photos, compatibleModels, fit } = product;
  return (
    <>
      <Stack>
        {photos.map((photo) => (
          <Image
            key={photo}
            source={serverUrl(photo)}
            accessibilityLabel={name}
            contentFit="contain"
            style={{ aspectRatio: 4 / 3 }}
          />
        ))}
        <Card padding="md">
          <ProductDrawing product={product} />
        </Card>
        <Stack gap="xs">
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="muted" selectable>
            Артикул {sku}
          </Text>
        </Stack>
        <Row wrap justify="space-between">
          <Price product={product} large />
          <StockBadge product={product} />
        </Row>
      </Stack>
      <Stack gap="sm">
        <ChuckChoice
          chuck={chuck}
          label={isJaw(product) ? 'Проверить и подобрать крепёж' : 'Проверить по патрону'}
        />
        <FitNotice product={product} />
      </Stack>
      {chuck && isJaw(product) && fit !== 'none' && (
        <Section title="Комплект для установки">
          <Card>
            <KitPanel chuck={chuck} jaw={product} />
          </Card>
        </Section>
      )}
      <Section title="Характеристики">
        <Card>
          <Facts items={specifications(product)} />
        </Card>
      </Section>
      {compatibleModels.length > 0 && (
        <Section title="Совместимые патроны">
          <Card>
            <Text variant="small">{compatibleModels.join(', ')}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

export function ProductScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const chuck = useChuckParam();
  const query = useProduct(id, chuck);
  return (
    <Screen
      title={query.data?.sku ?? 'Товар'}
      actions={query.data && <Heart product={query.data} onChrome />}
      footer={query.data && <Purchase product={query.data} chuck={chuck} />}
    >
      <QueryState query={query}>{(product) => <Details product={product} chuck={chuck} />}</QueryState>
    </Screen>
  );
}
