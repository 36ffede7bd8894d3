import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOfficeProducts } from '@/api/client/office-catalog';
import { Button, SearchField } from '@/components/ui';
import { OfficeScreen } from '../OfficeScreen';
import { PAGE_SIZE, PagedList } from '../PagedList';
import { ProductLine } from './ProductLine';

const open = (id: string): void => router.push({ pathname: '/office/products/[id]', params: { id } });

export default function ProductsPage(): ReactNode {
  const [{ q, offset }, setView] = useState({ q: '', offset: 0 });
  return (
    <OfficeScreen
      title="Товары"
      actions={<Button variant="onChrome" icon="plus" label="Добавить товар" onPress={() => open('new')} />}
    >
      <SearchField
        label="Поиск товара"
        placeholder="Артикул, название или штрихкод"
        value={q}
        onChangeText={(typed) => setView({ q: typed, offset: 0 })}
      />
      <PagedList
        query={useOfficeProducts({ q, offset, limit: PAGE_SIZE })}
        offset={offset}
        onTurn={(next) => setView({ q, offset: next })}
        empty={{ title: 'Таких товаров нет', message: 'Добавьте товар или загрузите прайс-лист.' }}
      >
        {(product) => <ProductLine key={product.id} product={product} onPress={() => open(product.id)} />}
      </PagedList>
    </OfficeScreen>
  );
}
