import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { size, space, useColors, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Stack({ gap = 'md', padding, align, justify, grow, style, ...rest }: StackProps): ReactNode {
  const layout = {
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: size.line, backgroundColor: useColors().border }} />;
}

export function Card({ style, ...rest }: StackProps): ReactNode {
  const { surface, border } = useColors();
  const frame = {
    backgroundColor: surface,
    borderColor: border,
    borderWidth: size.line,
    borderRadius: size.radius,
  };
  return <Stack padding="lg" style={[frame, { overflow: 'hidden' }, style]} {...rest} />;
}

/** A card of rows with hairlines between them. */
export function List({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="label" color="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | null | undefined;
}

export function Facts({ items }: { items: Fact[] }): ReactNode {
  return (
    <Stack gap="sm">
      {items
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} align="flex-start" justify="space-between" gap="lg">
            <Text variant="small" color="muted" style={{ flexShrink: 0, maxWidth: '60%' }}>
              {label}
            </Text>
            <Text variant="smallStrong" align="right">
              {value}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}
