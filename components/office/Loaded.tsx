import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryState, Screen } from '../ui';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** For an editor that draws its own screen, since its form holds the pinned button. */
export function Loaded<Data>({ title, query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen wide title={title}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
