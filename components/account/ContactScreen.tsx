import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { OWN_THREAD, useDrafts } from '@/api/client/chat-draft';
import { useShop } from '@/api/client/shop';
import { Card, List, ListRow, QueryState, Screen, Section, Text, toast } from '../ui';

function open(url: string): void {
  Linking.openURL(url).catch(() => toast('На этом устройстве нет подходящего приложения'));
}

export function ContactScreen(): ReactNode {
  const text = useDrafts((drafts) => drafts[OWN_THREAD]?.text ?? '');
  return (
    <Screen title="Вопрос менеджеру">
      <Text color="muted">
        Менеджер поможет с подбором и заказом по будням с 9:00 до 18:00 по Москве. К письму приложите фото
        патрона.
      </Text>
      {text !== '' && (
        <Section title="Ваш вопрос">
          <Card>
            <Text selectable>{text}</Text>
          </Card>
        </Section>
      )}
      <QueryState query={useShop()}>
        {({ sellerEmail, sellerPhone }) => (
          <List>
            <ListRow
              icon="mail"
              title="Написать письмо"
              subtitle={sellerEmail}
              onPress={() => open(`mailto:${sellerEmail}?body=${encodeURIComponent(text)}`)}
            />
            <ListRow
              icon="phone"
              title="Позвонить"
              subtitle={sellerPhone}
              onPress={() => open(`tel:${sellerPhone.replace(/[^\d+]/g, '')}`)}
            />
          </List>
        )}
      </QueryState>
    </Screen>
  );
}
