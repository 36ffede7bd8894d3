import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ChatMessage } from '@/api/contract/chat';
import { chuckKey } from '@/utils/fit/chuck';
import { formatMoney } from '@/utils/money';
import { ProductRow } from '../catalog/ProductRow';
import { Button, Card, Row, space, Stack, Text } from '../ui';

interface Props {
  message: ChatMessage;
  width: number;
  /** Absent when the message's ready answers cannot be sent. */
  onChoose?(text: string): void;
}

/** What stands under the consultant's words: product cards, a way to the chuck's screen, ready answers. */
export function Advice({ message: { products, chuck, choices }, width, onChoose }: Props): ReactNode {
  // A card narrower than the row lets the next one show.
  const cardWidth = products.length > 1 ? width - space.xl : width;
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
  // Two rows that scroll sideways keep the consultant's words, which name the chuck, in view on a small phone.
  const row = {
    horizontal: true,
    style: { width },
    contentContainerStyle: { gap: space.sm },
    keyboardShouldPersistTaps: 'handled',
  } as const;
  return (
    <>
      <ScrollView {...row}>
        {products.map((product) => (
          <Stack key={product.id} style={{ width: cardWidth }}>
            <ProductRow product={product} chuck={chuck} />
          </Stack>
        ))}
      </ScrollView>
      <ScrollView {...row}>
        {chuck && <Button variant="link" label="Все кулачки" onPress={openChuck} />}
        {answers}
      </ScrollView>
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
