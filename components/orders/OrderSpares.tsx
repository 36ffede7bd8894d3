import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { OrderLine } from '@/api/contract/orders';
import { List, ListRow } from '@/components/ui';
import { chuckKey } from '@/utils/fit/chuck';
import { orderedFor } from './ordered-for';

/** A way to the spare nuts and screws of each chuck that the order was for. */
export function OrderSpares({ lines }: { lines: OrderLine[] }): ReactNode {
  const byChuck = new Map(lines.filter(({ chuck }) => chuck).map((line) => [chuckKey(line.chuck), line]));
  if (byChuck.size === 0) return null;
  return (
    <List>
      {[...byChuck].map(([key, { chuck, chuckTitle }]) => {
        const open = (): void =>
          router.push({ pathname: '/spares', params: { ...chuck, ordered: orderedFor(chuck, lines) } });
        return (
          <ListRow key={key} icon="wrench" title="Запасной крепёж" subtitle={chuckTitle} onPress={open} />
        );
      })}
    </List>
  );
}
