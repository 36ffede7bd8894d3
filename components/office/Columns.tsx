import { Children, type ReactNode } from 'react';
import { Row, Stack, useIsWide } from '../ui';

/** Its children stand side by side on a desktop, and one under another in a narrow window. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const columns = Children.map(children, (column) => (
    <Stack gap="xl" grow={isWide}>
      {column}
    </Stack>
  ));
  return isWide ? (
    <Row gap="xl" align="flex-start">
      {columns}
    </Row>
  ) : (
    <Stack gap="xl">{columns}</Stack>
  );
}
