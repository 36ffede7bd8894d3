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
  // Inter's tabular figures also widen the hyphen, which pulls «B-208» apart.
  const isTabular = ![rest.children].flat().some((part) => typeof part === 'string' && part.includes('-'));
  return (
    <NativeText
      style={[
        typography[variant],
        look,
        isTabular && { fontVariant: ['tabular-nums'] },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
