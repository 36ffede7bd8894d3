import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { IconButton, Touchable } from './buttons';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { size, space, typography, useColors } from './theme';

interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

function useFrame(isWrong = false): object[] {
  const { surface, muted, danger } = useColors();
  return [styles.frame, { backgroundColor: surface, borderColor: isWrong ? danger : muted }];
}

function Input({ style, ...rest }: TextInputProps): ReactNode {
  const { text, muted } = useColors();
  return <TextInput placeholderTextColor={muted} style={[styles.input, { color: text }, style]} {...rest} />;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  ) : null;
}

export function TextField({ label, hint, error, style, ...input }: FieldProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="smallStrong">{label}</Text>
      <Input aria-label={label} style={[useFrame(!!error), style]} {...input} />
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FieldProps & { control: Control<Values, unknown, Output>; name: FieldPath<Values> }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function SearchField({ label, ...input }: TextInputProps & { label: string }): ReactNode {
  return (
    <Row gap="none" style={[useFrame(), styles.search]}>
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        style={styles.grow}
        {...input}
      />
      {!!input.value && (
        <IconButton icon="close" label="Очистить поиск" onPress={() => input.onChangeText?.('')} />
      )}
    </Row>
  );
}

interface ChoiceProps {
  label: string;
  description?: string | null;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

function Choice({
  role,
  label,
  description,
  checked,
  disabled,
  onChange,
}: ChoiceProps & { role: 'checkbox' | 'radio' }): ReactNode {
  const { text, muted, surface } = useColors();
  const mark = {
    backgroundColor: checked ? text : surface,
    borderColor: checked ? text : muted,
    borderRadius: role === 'radio' ? size.icon : size.radius,
  };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.choice}
    >
      <Stack align="center" justify="center" style={[styles.mark, mark]}>
        {checked && <Icon name="check" color="surface" small />}
      </Stack>
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {!!description && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

export function Checkbox(props: ChoiceProps): ReactNode {
  return <Choice role="checkbox" {...props} />;
}

interface RadioListProps<Value> {
  label: string;
  options: { value: Value; label: string; description?: string | null; disabled?: boolean }[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label} gap="none">
      {options.map((option) => (
        <Choice
          key={option.value}
          role="radio"
          {...option}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
}

interface StepperProps {
  label: string;
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
}

export function Stepper({ label, value, onChange, min = 1, max = 999 }: StepperProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  function change(next: number): void {
    setTyped(null);
    onChange(Math.min(max, Math.max(min, next)));
  }
  return (
    <Row gap="none" style={useFrame()}>
      <IconButton
        icon="minus"
        label={`Меньше: ${label}`}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <Input
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxLength={String(max).length}
        value={typed ?? String(value)}
        onChangeText={(text) => setTyped(text.replace(/\D/g, ''))}
        onBlur={() => (typed ? change(Number(typed)) : setTyped(null))}
        style={styles.count}
      />
      <IconButton
        icon="plus"
        label={`Больше: ${label}`}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: size.line, borderRadius: size.radius },
  input: {
    ...typography.body,
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  search: { paddingLeft: space.md },
  grow: { flex: 1, minWidth: 0 },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  mark: { width: space.xl, height: space.xl, borderWidth: 2 * size.line },
  count: { ...typography.strong, width: size.target, paddingHorizontal: 0, textAlign: 'center' },
});
