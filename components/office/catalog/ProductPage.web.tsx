import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCatalogCommand, useOfficeProduct } from '@/api/client/office-catalog';
import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import {
  officeCatalogRoutes,
  productValues,
  type OfficeProduct,
  type ProductValues,
} from '@/api/contract/office-catalog';
import type { ProductType } from '@/api/contract/products';
import { Card, Row, Screen, Section, toast } from '@/components/ui';
import { readField } from '@/utils/typed-fields';
import { ChangeLog } from '../changes/ChangeLog';
import { Columns } from '../Columns';
import { Loaded } from '../Loaded';
import { ModelChoice } from '../ModelChoice';
import { SaveBar } from '../SaveBar';
import { useTypedForm } from '../typed-form';
import { TypedField } from '../TypedField';
import { ProductPhotos } from './ProductPhotos';

type Key = keyof ProductValues;

const KEYS = Object.keys(PRODUCT_FIELDS) as Key[];
const NEW_PRODUCT = { onHand: 0, type: 'soft', material: 'steel', piecesPerSet: 3 } as const;

const HINTS: Partial<Record<Key, string>> = {
  onHand: 'Всё, что лежит на складе, вместе с резервом заказов',
  barcodes: 'Штрихкоды и коды 1С, через «;»',
  isWithdrawn: 'Товар пропадёт из каталога, но останется в заказах.',
  floorMm: 'Металл от головки винта до сухаря: по нему подбирается длина винта',
  listedModelIds:
    'Не обязательно: патроны с таким креплением найдутся сами. Для указанных здесь совместимость считается подтверждённой.',
  slotFamily: 'Сухарь подойдёт всем патронам этого семейства, у которых совпадают паз и резьба.',
};

function Editor({ product }: { product?: OfficeProduct }): ReactNode {
  const add = useCatalogCommand(officeCatalogRoutes.addProduct);
  const change = useCatalogCommand(officeCatalogRoutes.changeProduct);
  const form = useTypedForm<ProductValues>(PRODUCT_FIELDS, productValues, product ?? NEW_PRODUCT);
  const typed = useWatch({ control: form.control });
  const type = readField(PRODUCT_FIELDS.type, typed.type ?? '').value as ProductType;
  // A value left from another type stays in view, so that it can be cleared.
  const shown = KEYS.filter((key) => typed[key] || (PRODUCT_FIELDS[key].of?.includes(type) ?? true));
  const submit = form.submitting(async (values, changed) => {
    const saved = await (product
      ? change.mutateAsync({ params: product, body: changed })
      : add.mutateAsync({ body: values }));
    toast('Товар сохранён');
    router.setParams({ id: saved.id });
    return saved;
  });

  function fieldOf(name: Key): ReactNode {
    const props = { name, control: form.control, field: PRODUCT_FIELDS[name], hint: HINTS[name] };
    if (name === 'listedModelIds') return <ModelChoice key={name} {...props} storedAs={({ id }) => id} />;
    if (name === 'slotFamily')
      return <ModelChoice key={name} {...props} storedAs={({ slotFamily }) => slotFamily ?? ''} />;
    return <TypedField key={name} {...props} />;
  }
  const sectionOf = (title: string, names: Key[]): ReactNode => (
    <Section title={title}>
      <Card>
        <Row wrap gap="md" align="flex-start">
          {names.map(fieldOf)}
        </Row>
      </Card>
    </Section>
  );

  return (
    <Screen
      wide
      title={product?.sku ?? 'Новый товар'}
      footer={<SaveBar form={form} save={product ? change : add} onPress={submit} />}
    >
      <Columns>
        <>
          {sectionOf('Продажа', shown.slice(0, shown.indexOf('type')))}
          {product && <ProductPhotos product={product} />}
          {product && <ChangeLog subject={`product:${product.id}`} />}
        </>
        {sectionOf('Тип, крепление и размеры', shown.slice(shown.indexOf('type')))}
      </Columns>
    </Screen>
  );
}

function StoredProduct({ id }: { id: string }): ReactNode {
  return (
    <Loaded title="Товар" query={useOfficeProduct(id)}>
      {(product) => <Editor product={product} />}
    </Loaded>
  );
}

export default function ProductPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <Editor /> : <StoredProduct key={id} id={id} />;
}
