import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { size, space, useColors, type ColorName } from './theme';

/** Anything that can be pressed: it is large enough for a thumb and shows the press. */
export function Touchable({
  style,
  disabled,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const VARIANTS = {
  primary: { fill: 'accent', line: 'accent', ink: 'onAccent' },
  secondary: { fill: 'surface', line: 'muted', ink: 'text' },
  danger: { fill: 'surface', line: 'danger', ink: 'danger' },
  onChrome: { fill: 'chrome', line: 'chromeLine', ink: 'onChrome' },
  link: { fill: null, line: null, ink: 'accentText' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  loading?: boolean;
  disabled?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  spokenLabel,
  loading,
  disabled,
  grow,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, line, ink } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill], borderColor: colors[line], ...styles.framed },
        grow && styles.grow,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, filled, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.square}>
      <Icon name={icon} color={color} filled={filled} />
    </Touchable>
  );
}

export function Chip({
  label,
  count,
  selected,
  onPress,
}: {
  label: string;
  count?: number;
  selected: boolean;
  onPress(): void;
}): ReactNode {
  const { text, surface, border } = useColors();
  const look = { backgroundColor: selected ? text : surface, borderColor: selected ? text : border };
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.button, styles.framed, styles.chip, look]}
    >
      <Text variant="smallStrong" color={selected ? 'surface' : 'text'}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" color={selected ? 'surface' : 'muted'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Stands before the chevron: a sum, a badge. */
  trailing?: ReactNode;
  onPress(): void;
}

export function ListRow({ title, subtitle, icon, trailing, onPress }: ListRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {icon && <Icon name={icon} color="muted" />}
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
      <Icon name="forward" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  framed: { borderWidth: size.line, borderRadius: size.radius, paddingHorizontal: space.lg },
  chip: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  square: { alignItems: 'center', justifyContent: 'center' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
