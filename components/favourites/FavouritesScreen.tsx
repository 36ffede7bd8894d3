import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFavourites } from '@/api/client/favourites';
import type { Favourite } from '@/api/contract/favourites';
import { formatMoney } from '@/utils/money';
import { RequireAccount } from '../account/RequireAccount';
import { ProductRow } from '../catalog/ProductRow';
import { Badge, EmptyState, QueryState, Screen, space, Stack } from '../ui';

const TITLE = 'Избранное';

function FavouriteRow({ product, priceAtAddKopecks, priceDropped, backInStock }: Favourite): ReactNode {
  return (
    <Stack style={{ paddingBottom: space.sm }}>
      <ProductRow product={product}>
        {priceDropped && (
          <Badge tone="success" label={`Цена снизилась, было ${formatMoney(priceAtAddKopecks)}`} />
        )}
        {backInStock && <Badge tone="success" label="Снова в наличии" />}
      </ProductRow>
    </Stack>
  );
}

export function FavouritesScreen(): ReactNode {
  const empty = (
    <EmptyState
      icon="heart"
      title="В избранном пусто"
      message="Отметьте товар сердечком, чтобы следить за его ценой и наличием."
      action={{ label: 'Открыть каталог', onPress: () => router.navigate('/catalog') }}
    />
  );
  return (
    <RequireAccount title={TITLE}>
      <Screen title={TITLE} scroll={false}>
        <QueryState query={useFavourites()}>
          {({ items }) => (
            <FlashList
              data={items}
              keyExtractor={({ product }) => product.id}
              renderItem={({ item }) => <FavouriteRow {...item} />}
              ListEmptyComponent={empty}
              contentContainerStyle={{ padding: space.lg }}
            />
          )}
        </QueryState>
      </Screen>
    </RequireAccount>
  );
}
