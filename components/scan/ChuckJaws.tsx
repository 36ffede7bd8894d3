import { useState, type ReactNode } from 'react';
import { useCart } from '@/api/client/cart';
import type { AttachedPhoto } from '@/api/client/chat-draft';
import { useRouteQuery } from '@/api/client/queries';
import { chuckRoutes, type ChuckFacts } from '@/api/contract/chucks';
import { isJaw, productRoutes } from '@/api/contract/products';
import { openCart } from '@/components/cart/add-with-toast';
import { FitNotice } from '@/components/catalog/FitNotice';
import { ProductRow } from '@/components/catalog/ProductRow';
import { KitPanel } from '@/components/kits/KitPanel';
import { SaveChuck } from '@/components/tooling/SaveChuck';
import { Button, EmptyState, List, QueryState, Screen, Section, Stack, Text } from '@/components/ui';
import { findLine } from '@/utils/cart';
import type { ChuckRef } from '@/utils/fit/chuck';
import { formatDiameter } from '@/utils/format';
import { formatMoney } from '@/utils/money';
import { BlankQuestions } from './BlankQuestions';
import { askAboutChuck } from './ModelList';

function Jaws({
  chuck,
  facts,
  photo,
  onMeasured,
}: {
  chuck: ChuckRef;
  facts: ChuckFacts;
  photo?: AttachedPhoto;
  onMeasured(measured: ChuckRef): void;
}): ReactNode {
  const products = useRouteQuery(productRoutes.listProducts, { query: { ...chuck, limit: 200 } });
  const lines = useCart().data?.lines ?? [];
  if (facts.nothingFits) {
    const action = { label: 'Спросить менеджера', onPress: () => askAboutChuck(facts.title, photo) };
    return (
      <EmptyState icon="wrench" title="Подходящих кулачков нет" message={facts.nothingFits} action={action} />
    );
  }
  return (
    <QueryState query={products}>
      {({ items }) => {
        const jaws = items.filter(isJaw);
        // The notice speaks for the whole list, so it is as sure as the least sure jaw.
        const leastSure = jaws.find(({ fit }) => fit === 'check') ?? jaws[0];
        if (!leastSure?.fit) return <BlankQuestions facts={facts} photo={photo} onMeasured={onMeasured} />;
        return (
          <>
            <FitNotice fit={leastSure.fit} product={leastSure} />
            <Section title={`Подходящие кулачки: ${jaws.length}`}>
              <List>
                {jaws.map((jaw) => (
                  <Stack key={jaw.id} gap="none">
                    <ProductRow product={jaw} chuck={chuck} />
                    {findLine(lines, { productId: jaw.id, chuck }) && (
                      <Stack padding="lg">
                        <KitPanel chuck={chuck} jaw={jaw} />
                      </Stack>
                    )}
                  </Stack>
                ))}
              </List>
            </Section>
            <Button
              variant="link"
              label="Спросить менеджера"
              onPress={() => askAboutChuck(facts.title, photo)}
            />
          </>
        );
      }}
    </QueryState>
  );
}

/** What fits a chuck, however it was named: by a photo, from the list or by measuring. */
export function ChuckJaws({
  chuck: named,
  photo,
  children,
}: {
  chuck: ChuckRef;
  photo?: AttachedPhoto;
  children?: ReactNode;
}): ReactNode {
  const [measured, setMeasured] = useState<ChuckRef | null>(null);
  const chuck = { ...measured, ...named };
  const facts = useRouteQuery(chuckRoutes.describeChuck, { query: chuck });
  const cart = useCart().data;
  const footer = !!cart?.lines.length && (
    <Button
      icon="cart"
      label={`Перейти в корзину · ${formatMoney(cart.subtotalKopecks)}`}
      onPress={openCart}
    />
  );
  return (
    <Screen title="Ваш патрон" actions={<SaveChuck chuck={chuck} photoId={photo?.id} />} footer={footer}>
      <QueryState query={facts}>
        {(known) => (
          <>
            <Stack gap="sm">
              <Text variant="title">
                {known.title}
                {known.diameterMm ? `, ${formatDiameter(known.diameterMm)}` : ''}
              </Text>
              {children}
              {measured && (
                <Button variant="link" label="Изменить размеры" onPress={() => setMeasured(null)} />
              )}
            </Stack>
            <Jaws chuck={chuck} facts={known} photo={photo} onMeasured={setMeasured} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
