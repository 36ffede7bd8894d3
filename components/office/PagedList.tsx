import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, EmptyState, List, QueryState, Row, Text } from '../ui';

export const PAGE_SIZE = 50;

interface Props<Item> {
  query: UseQueryResult<{ items: Item[]; total: number; exceedsTotal?: boolean }>;
  offset: number;
  onTurn(offset: number): void;
  empty: { title: string; message: string };
  children(item: Item): ReactNode;
}

export function PagedList<Item>({ query, offset, onTurn, empty, children }: Props<Item>): ReactNode {
  return (
    <QueryState query={query}>
      {({ items, total, exceedsTotal }) => (
        <>
          {items.length === 0 ? <EmptyState icon="list" {...empty} /> : <List>{items.map(children)}</List>}
          {(total > PAGE_SIZE || offset > 0) && (
            <Row justify="space-between">
              <Button
                variant="secondary"
                label="Предыдущие"
                disabled={offset === 0}
                onPress={() => onTurn(offset - PAGE_SIZE)}
              />
              <Text color="muted">
                {exceedsTotal ? 'Больше' : 'Всего'} {total}
              </Text>
              <Button
                variant="secondary"
                label="Следующие"
                disabled={offset + PAGE_SIZE >= total}
                onPress={() => onTurn(offset + PAGE_SIZE)}
              />
            </Row>
          )}
        </>
      )}
    </QueryState>
  );
}
