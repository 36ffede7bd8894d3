import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalogCommand, useOfficeModels } from '@/api/client/office-catalog';
import { MODEL_FIELDS } from '@/api/contract/catalog-fields';
import { modelValues, officeCatalogRoutes, type ModelValues } from '@/api/contract/office-catalog';
import { Card, Row, Screen, Section, toast } from '@/components/ui';
import { brandTitle, modelTitle } from '@/utils/chuck-title';
import { ChangeLog } from '../changes/ChangeLog';
import { Columns } from '../Columns';
import { Loaded } from '../Loaded';
import { ModelChoice } from '../ModelChoice';
import { SaveBar } from '../SaveBar';
import { useTypedForm } from '../typed-form';
import { TypedField } from '../TypedField';

type Key = keyof ModelValues;

const NAMING: Key[] = [
  'brand',
  'model',
  'aliases',
  'diameterMm',
  'bodyDiameterMm',
  'maxRpm',
  'torqueNm',
  'torqueSource',
];
const MOUNTING: Key[] = ['mountKind', 'serration', 'slotMm', 'bolt', 'spacingMm', 'jawCount', 'isConfirmed'];

const HINTS: Partial<Record<Key, string>> = {
  aliases: 'Как ещё модель пишут на патроне, через «;»',
  diameterMm: 'Торговый размер: 200, а не 210',
  torqueSource: 'Только руководство изготовителя к этой модели. Попадёт в монтажный лист.',
  isConfirmed:
    'Отмечайте, только сверив с паспортом патрона или замером: покупателя больше не попросят сверять размеры.',
  slotFamily:
    'Патронам одного семейства подходят одни и те же сухари. Объединяйте, только сверив сечение Т-паза.',
};

function asShown<Values extends Partial<ModelValues>>(values: Values): Values {
  return { ...values, brand: values.brand && brandTitle(values.brand) };
}

function Editor({ id, initial }: { id?: string; initial: Partial<ModelValues> }): ReactNode {
  const add = useCatalogCommand(officeCatalogRoutes.addModel);
  const change = useCatalogCommand(officeCatalogRoutes.changeModel);
  const form = useTypedForm<ModelValues>(MODEL_FIELDS, modelValues, asShown(initial));
  const propsOf = (name: Key) => ({
    name,
    control: form.control,
    field: MODEL_FIELDS[name],
    hint: HINTS[name],
  });
  const submit = form.submitting(async (body) => {
    const saved = await (id ? change.mutateAsync({ params: { id }, body }) : add.mutateAsync({ body }));
    toast('Модель сохранена');
    router.setParams({ id: saved.id });
    return asShown(saved);
  });
  const fieldsOf = (names: Key[]): ReactNode => (
    <Row wrap gap="md" align="flex-start">
      {names.map((name) => (
        <TypedField key={name} {...propsOf(name)} />
      ))}
    </Row>
  );

  return (
    <Screen
      wide
      title={id ? modelTitle(initial) : 'Новая модель патрона'}
      footer={<SaveBar form={form} save={id ? change : add} onPress={submit} />}
    >
      <Columns>
        <>
          <Section title="Паспортные данные">
            <Card>{fieldsOf(NAMING)}</Card>
          </Section>
          {id && <ChangeLog subject={`chuck-model:${id}`} />}
        </>
        <Section title="Крепление кулачков">
          <Card>
            {fieldsOf(MOUNTING)}
            <ModelChoice {...propsOf('slotFamily')} storedAs={({ slotFamily }) => slotFamily ?? ''} />
          </Card>
        </Section>
      </Columns>
    </Screen>
  );
}

/** A missed scan opens it as `new`, with the brand and model that were read. */
export default function ModelPage(): ReactNode {
  const { id, brand, model } = useLocalSearchParams<{ id: string; brand?: string; model?: string }>();
  return (
    <Loaded title="Модель патрона" query={useOfficeModels()}>
      {({ items }) => {
        const known = items.find((one) => one.id === id);
        return <Editor key={id} id={known?.id} initial={known ?? { brand, model }} />;
      }}
    </Loaded>
  );
}
