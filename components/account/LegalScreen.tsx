import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { legalDocumentKind, shopRoutes, type LegalDocumentKind } from '@/api/contract/shop';
import { List, ListRow, Notice, QueryState, Screen, Section, Stack, Text } from '../ui';

const TITLES: Record<LegalDocumentKind, string> = {
  consent: 'Текст согласия',
  privacy: 'Политика конфиденциальности',
  offer: 'Оферта',
};

export function LegalLinks(): ReactNode {
  return (
    <Section title="Условия">
      <List>
        {legalDocumentKind.options.map((kind) => (
          <ListRow key={kind} title={TITLES[kind]} onPress={() => router.push(`/legal/${kind}`)} />
        ))}
      </List>
    </Section>
  );
}

export function LegalScreen(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind: LegalDocumentKind }>();
  const document = useRouteQuery(shopRoutes.getLegalDocument, { params: { kind } });
  return (
    <Screen title={TITLES[kind] ?? 'Условия'}>
      <QueryState query={document}>
        {({ title, paragraphs, isDraft }) => (
          <Stack>
            {isDraft && <Notice tone="warning" message="Черновик: продавец ещё не утвердил этот текст." />}
            <Text variant="heading">{title}</Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
