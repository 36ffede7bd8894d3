import type { ReactNode } from 'react';
import { size, Stack, Text } from '../ui';

/** One column of a table's row. Columns wrap in a narrow window. */
export function Cell({
  share = 1,
  main,
  note,
}: {
  share?: number;
  main: ReactNode;
  note?: string;
}): ReactNode {
  return (
    <Stack gap="none" style={{ flexGrow: share, flexShrink: 1, flexBasis: (size.side / 2) * share }}>
      {main}
      {!!note && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}
