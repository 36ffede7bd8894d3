import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { Row } from './layout';
import { Text } from './Text';
import { size, useColors } from './theme';

interface Props {
  label: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

/** A setting that takes effect at once. */
export function Toggle({ label, checked, disabled, onChange }: Props): ReactNode {
  const { accent, muted, onChrome } = useColors();
  return (
    <Row style={{ minHeight: size.target }}>
      <Text aria-hidden grow>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={checked}
        disabled={disabled}
        onValueChange={(next) => onChange(next)}
        trackColor={{ true: accent, false: muted }}
        thumbColor={onChrome}
      />
    </Row>
  );
}
