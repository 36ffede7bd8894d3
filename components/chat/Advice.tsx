import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ChatMessage } from '@/api/contract/chat';
import { chuckKey } from '@/utils/fit/chuck';
import { formatMoney } from '@/utils/money';
import { ProductRow } from '../catalog/ProductRow';
import { Button, Card, Row, size, space, Stack, Text, useIsWide } from '../ui';

interface Props {
  message: ChatMessage;
  width: number;
  /** Absent when the message's ready answers cannot be sent. */
  onChoose?(text: string): void;
}

/** Scrolls sideways on a phone, which keeps the consultant's words in view. A mouse cannot swipe, so there it wraps. */
function Strip({ width, children }: { width: number; children: ReactNode }): ReactNode {
  return useIsWide() ? (
    <Row wrap align="stretch" style={{ width }}>
      {children}
    </Row>
  ) : (
    <ScrollView
      horizontal
      style={{ width }}
      contentContainerStyle={{ gap: space.sm }}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

/** What stands under the consultant's words: product cards, a way to the chuck's screen, ready answers. */
export function Advice({ message: { products, chuck, choices }, width, onChoose }: Props): ReactNode {
  const isWide = useIsWide();
  const stripWidth = isWide ? size.column - 2 * space.xl : width;
  // On a phone, a card narrower than the row lets the next one show.
  const cardWidth = isWide ? (stripWidth - space.sm) / 2 : width - space.xl;
  const openChuck = (): void =>
    router.push({ pathname: chuckKey(chuck) ? '/chuck/jaws' : '/chuck/measure', params: { ...chuck } });
  const answers =
    onChoose &&
    choices.map((choice) => (
      <Button key={choice} variant="secondary" label={choice} onPress={() => onChoose(choice)} />
    ));
  if (products.length === 0) {
    return (
      <Row wrap gap="xs">
        {answers}
        {chuck && <Button variant="link" label="Подобрать по чертежу" onPress={openChuck} />}
      </Row>
    );
  }
  return (
    <>
      <Strip width={stripWidth}>
        {products.map((product) => (
          <Stack key={product.id} style={{ width: products.length > 1 ? cardWidth : width }}>
            <ProductRow product={product} chuck={chuck} />
          </Stack>
        ))}
      </Strip>
      <Strip width={stripWidth}>
        {chuck && <Button variant="link" label="Все кулачки" onPress={openChuck} />}
        {answers}
      </Strip>
    </>
  );
}

/** The same cards for a manager, who needs to know what was offered and buys nothing. */
export function AdviceSummary({ message: { products } }: Pick<Props, 'message'>): ReactNode {
  return (
    products.length > 0 && (
      <Card padding="md" gap="xs">
        {products.map(({ id, sku, name, priceKopecks }) => (
          <Text key={id} variant="small" selectable>
            {sku} · {name} · {formatMoney(priceKopecks)}
          </Text>
        ))}
      </Card>
    )
  );
}
