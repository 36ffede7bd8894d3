import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the free width of its row, and wraps in it. */
  grow?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, grow, style, ...rest }: Props): ReactNode {
  const look = { color: useColors()[color], textAlign: align, flexShrink: 1 };
  return (
    <NativeText
      style={[typography[variant], look, { fontVariant: ['tabular-nums'] }, grow && { flex: 1 }, style]}
      {...rest}
    />
  );
}
