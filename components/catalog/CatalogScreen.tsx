import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useProducts } from '@/api/client/products';
import { formatCount } from '@/utils/format';
import {
  Button,
  Chip,
  EmptyState,
  IconButton,
  Loading,
  QueryState,
  Row,
  Screen,
  SearchField,
  Sheet,
  size,
  space,
  Stack,
  Text,
  useIsWide,
} from '../ui';
import { ChuckChoice } from './ChuckChoice';
import { ActiveFilters, Filters } from './Filters';
import { NO_CHUCK, NO_FILTERS, useChuckParam, useFilterParams } from './params';
import { ProductRow } from './ProductRow';
import { SIZE_COLUMNS, SizeTableHead, SizeTableRow } from './SizeTable';
import { SEARCH_FIELD } from './wording';

const TYPING_PAUSE_MS = 250;

const reset = (): void => router.setParams({ ...NO_FILTERS, ...NO_CHUCK });
const Gap = (): ReactNode => <View style={{ height: space.sm }} />;

/** Follows the address, and writes to it when the typing pauses. */
function CatalogSearch({ q }: { q: string }): ReactNode {
  const [draft, setDraft] = useState({ q, typed: q });
  if (draft.q !== q) setDraft({ q, typed: draft.typed.trim() === q ? draft.typed : q });
  const wanted = draft.typed.trim();
  useEffect(() => {
    if (wanted === q) return undefined;
    const timer = setTimeout(() => router.setParams({ q: wanted || undefined }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted, q]);
  return (
    <SearchField {...SEARCH_FIELD} value={draft.typed} onChangeText={(typed) => setDraft({ q, typed })} />
  );
}

export function CatalogScreen(): ReactNode {
  const [filters, chuck, isWide] = [useFilterParams(), useChuckParam(), useIsWide()];
  const [areFiltersOpen, setFiltersOpen] = useState(false);
  const [isComparing, setComparing] = useState(false);
  const products = useProducts({ ...filters, ...chuck });
  const columns = filters.type && SIZE_COLUMNS[filters.type];
  const table = isComparing ? columns : undefined;
  const found = products.data && formatCount(products.data.total, ['товар', 'товара', 'товаров']);
  const chuckChoice = <ChuckChoice chuck={chuck} label="Подходит к моему патрону" />;

  const header = (
    <Stack gap="sm" style={{ paddingBottom: space.sm }}>
      {!isWide && chuckChoice}
      <Row wrap>
        <ActiveFilters filters={filters} />
        {columns && (
          <Chip label="Таблица размеров" selected={isComparing} onPress={() => setComparing(!isComparing)} />
        )}
      </Row>
      <Text variant="label" color="muted" aria-live="polite">
        {found}
      </Text>
      {table && <SizeTableHead columns={table} />}
    </Stack>
  );
  const footer = products.isFetchNextPageError ? (
    <Button variant="link" icon="retry" label="Загрузить ещё" onPress={products.fetchNextPage} />
  ) : (
    products.hasNextPage && <Loading />
  );

  return (
    <Screen title="Каталог" wide scroll={false}>
      <Row gap="none" align="stretch" grow>
        {isWide && (
          <ScrollView style={{ maxWidth: size.side + space.xxl }}>
            <Stack gap="lg" padding="lg">
              {chuckChoice}
              <Filters filters={filters} chuck={chuck} />
            </Stack>
          </ScrollView>
        )}
        <Stack gap="none" grow>
          <Row padding="lg" style={{ paddingBottom: space.sm }}>
            <Stack grow>
              <CatalogSearch q={filters.q ?? ''} />
            </Stack>
            {!isWide && <IconButton icon="filters" label="Фильтры" onPress={() => setFiltersOpen(true)} />}
          </Row>
          <QueryState query={products}>
            {({ items }) => (
              <FlashList
                key={items[0]?.id}
                data={items}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) =>
                  table ? (
                    <SizeTableRow columns={table} product={item} chuck={chuck} />
                  ) : (
                    <ProductRow product={item} chuck={chuck} />
                  )
                }
                ItemSeparatorComponent={Gap}
                ListHeaderComponent={header}
                ListFooterComponent={footer || null}
                ListEmptyComponent={
                  <EmptyState
                    icon="search"
                    title="Ничего не нашлось"
                    message="Измените запрос или снимите фильтры."
                    action={{ label: 'Сбросить фильтры', onPress: reset }}
                  />
                }
                onEndReached={() =>
                  products.hasNextPage && !products.isFetching && void products.fetchNextPage()
                }
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.lg }}
              />
            )}
          </QueryState>
        </Stack>
      </Row>
      <Sheet
        title="Фильтры"
        visible={areFiltersOpen}
        onClose={() => setFiltersOpen(false)}
        footer={
          <Row>
            <Button variant="secondary" label="Сбросить" onPress={reset} />
            <Button grow label={`Показать ${found ?? ''}`} onPress={() => setFiltersOpen(false)} />
          </Row>
        }
      >
        <Filters filters={filters} chuck={chuck} />
      </Sheet>
    </Screen>
  );
}
