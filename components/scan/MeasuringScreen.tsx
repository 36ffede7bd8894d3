import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { chuckRoutes } from '@/api/contract/chucks';
import { MountingDrawing } from '@/components/drawings/MountingDrawing';
import { Button, Card, Chip, Notice, QueryState, Row, Screen, Section, TextField } from '@/components/ui';
import { possibleMountings } from '@/utils/fit/measuring';
import { FIT_KEYS, type FitFacts } from '@/utils/fit/mounting';
import { parseDecimal } from '@/utils/format';
import { askAboutChuck } from './ModelList';
import { MountingOptions } from './MountingOptions';

const UNKNOWN = { serration: null, slotMm: null, bolt: null, spacingMm: null } as const;
const FEW_OPTIONS = 4;

const STEPS = [
  {
    key: 'twentyTeethMm',
    part: 'serration',
    label: 'Длина 20 зубьев, мм',
    hint: 'От первой вершины до двадцать первой: 30,0 — это 1,5×60°, а 31,75 — 1/16″×90°',
  },
  {
    key: 'slotMm',
    part: 'slotMm',
    label: 'Ширина паза, мм',
    hint: 'Паз на подошве кулачка, в который входит сухарь',
  },
  {
    key: 'spacingMm',
    part: 'spacingMm',
    label: 'Между центрами отверстий, мм',
    hint: 'От края одного отверстия до такого же края другого',
  },
  { key: 'diameterMm', part: null, label: 'Диаметр патрона, мм', hint: 'Типоразмер или диаметр корпуса' },
] as const;

function Pick<Value extends string | number>(props: {
  title: string;
  values: (Value | null)[];
  value?: Value;
  onChange(value?: NoInfer<Value>): void;
}): ReactNode {
  const values = [...new Set(props.values)].filter((one) => one !== null);
  return (
    <Section title={props.title}>
      <Row wrap>
        {values
          .sort((one, other) => String(one).localeCompare(String(other), 'en', { numeric: true }))
          .map((one) => (
            <Chip
              key={one}
              label={String(one)}
              selected={one === props.value}
              onPress={() => props.onChange(one === props.value ? undefined : one)}
            />
          ))}
      </Row>
    </Section>
  );
}

function Outcome({ possible }: { possible: FitFacts[] }): ReactNode {
  if (possible.length > FEW_OPTIONS)
    return <Notice message={`Возможных креплений: ${possible.length}. Введите ещё один размер.`} />;
  if (possible.length === 0) {
    return (
      <Notice
        tone="warning"
        title="Такого крепления в каталоге нет"
        message="Проверьте замеры. Похожий кулачок ставить нельзя."
      >
        <Button
          variant="secondary"
          label="Спросить менеджера"
          onPress={() => askAboutChuck('модель неизвестна')}
        />
      </Notice>
    );
  }
  return (
    <>
      {possible.length > 1 && (
        <Notice
          tone="warning"
          message={`Возможных креплений: ${possible.length}. Сравните, чем они различаются.`}
        />
      )}
      <MountingOptions
        options={possible}
        keys={FIT_KEYS}
        onChoose={(params) => router.push({ pathname: '/chuck/jaws', params })}
      />
    </>
  );
}

export default function MeasuringScreen(): ReactNode {
  const stocked = useRouteQuery(chuckRoutes.describeChuck);
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [bolt, setBolt] = useState<string>();
  const [jawCount, setJawCount] = useState<number>();
  const numbers = Object.fromEntries(
    STEPS.map(({ key }) => [key, parseDecimal(typed[key] ?? '') ?? undefined]),
  );
  return (
    <Screen title="Замер крепления">
      <Notice message="Остановите станок, снимите один накладной кулачок и очистите его подошву." />
      {STEPS.map(({ key, part, label, hint }) => (
        <Card key={key}>
          {part && <MountingDrawing mounting={UNKNOWN} highlight={part} />}
          <TextField
            {...{ label, hint }}
            inputMode="decimal"
            value={typed[key] ?? ''}
            error={typed[key] && numbers[key] === undefined ? 'Введите число, например 31,75' : undefined}
            onChangeText={(text) => setTyped({ ...typed, [key]: text })}
          />
        </Card>
      ))}
      <QueryState query={stocked}>
        {({ options }) => (
          <>
            <Pick title="Винт" values={options.map((one) => one.bolt)} value={bolt} onChange={setBolt} />
            <Pick
              title="Число кулачков"
              values={options.map((one) => one.jawCount)}
              value={jawCount}
              onChange={setJawCount}
            />
            <Outcome possible={possibleMountings(options, { ...numbers, bolt, jawCount })} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
