import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useOfficeModels } from '@/api/client/office-catalog';
import type { OfficeModel } from '@/api/contract/office-catalog';
import { modelTitle } from '@/utils/chuck-title';
import { readField, writeField } from '@/utils/typed-fields';
import { Chip, FieldError, Row, SearchField, Stack, Text } from '../ui';
import { useModelSearch } from './register/model-search';
import type { TypedFieldProps } from './TypedField';

const OFFERED = 8;

interface Props<Values> extends TypedFieldProps<Values> {
  /** What choosing a model stores: its id, or its T-slot family. */
  storedAs(model: OfficeModel): string;
}

/** A field whose value, or list of values, is chosen by finding a chuck model. */
export function ModelChoice<Values>({ control, name, field, hint, storedAs }: Props<Values>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const models = useOfficeModels().data?.items;
  const offered = useModelSearch(models, typed).slice(0, typed ? OFFERED : 0);
  const chosen = [readField(field, value).value ?? []].flat().map(String);
  const store = (values: string[]): void =>
    onChange(field.kind === 'list' ? writeField(field, values) : (values.at(-1) ?? ''));

  return (
    <Stack gap="sm" role="group" aria-label={field.title} style={{ width: '100%' }}>
      <Text variant="smallStrong">{field.title}</Text>
      <Row wrap>
        {chosen.map((one) => (
          <Chip
            key={one}
            selected
            label={`${
              models
                ?.filter((model) => storedAs(model) === one)
                .map(modelTitle)
                .join(', ') || one
            } ×`}
            onPress={() => store(chosen.filter((other) => other !== one))}
          />
        ))}
      </Row>
      <SearchField
        label={`${field.title}: найти патрон`}
        placeholder="Марка или модель патрона"
        value={typed}
        onChangeText={setTyped}
      />
      <Row wrap>
        {offered.map((model) => (
          <Chip
            key={model.id}
            selected={false}
            label={modelTitle(model)}
            onPress={() => {
              store([...chosen.filter((one) => one !== storedAs(model)), storedAs(model)]);
              setTyped('');
            }}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
      <Text variant="small" color="muted">
        {hint}
      </Text>
    </Stack>
  );
}
