import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from './buttons';
import { Text } from './Text';
import { size, space, useColors } from './theme';

interface Props {
  label: string;
  checked: boolean;
  disabled?: boolean;
  onChange(checked: boolean): void;
}

/** A setting that takes effect at once. The whole row is its target: the system's switch is small for a glove. */
export function Toggle({ label, checked, disabled, onChange }: Props): ReactNode {
  const { text, muted, surface } = useColors();
  const track = { backgroundColor: checked ? text : surface, borderColor: checked ? text : muted };
  return (
    <Touchable
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Text grow>{label}</Text>
      <View style={[styles.track, track, checked && styles.on]}>
        <View style={[styles.thumb, { backgroundColor: checked ? surface : muted }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: size.target, padding: space.xs, borderWidth: 2 * size.line, borderRadius: size.icon },
  on: { alignItems: 'flex-end' },
  thumb: { width: space.lg, height: space.lg, borderRadius: size.icon },
});
