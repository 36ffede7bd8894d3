import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useNotificationPrefs, usePushDelivery, useSaveNotificationPrefs } from '@/api/client/notifications';
import type { NotificationToggles } from '@/api/contract/notifications';
import {
  Button,
  Checkbox,
  ErrorNotice,
  List,
  ListRow,
  Notice,
  QueryState,
  Section,
  space,
  Stack,
  Text,
} from '../ui';

const TOGGLES: [keyof NotificationToggles, string][] = [
  ['orderStatus', 'Заказ подтверждён, отправлен, доставлен'],
  ['priceDrop', 'Избранное подешевело'],
  ['backInStock', 'Избранное снова в наличии'],
];

export function NotificationSettings(): ReactNode {
  const save = useSaveNotificationPrefs();
  const saving = save.isPending ? save.variables.body : undefined;
  return (
    <Section title="Уведомления">
      {usePushDelivery() === 'forbidden' && (
        <Notice tone="warning" message="Уведомления выключены в настройках телефона.">
          <Button variant="secondary" label="Открыть настройки" onPress={() => Linking.openSettings()} />
        </Notice>
      )}
      <QueryState query={useNotificationPrefs()}>
        {(prefs) => (
          <List>
            <Stack gap="none" padding="sm" style={{ paddingHorizontal: space.lg }}>
              {TOGGLES.map(([name, label]) => (
                <Checkbox
                  key={name}
                  label={label}
                  checked={saving?.[name] ?? prefs[name]}
                  onChange={(isOn) => save.mutate({ body: { [name]: isOn } })}
                />
              ))}
            </Stack>
            <ListRow
              icon="bell"
              title="Последние уведомления"
              onPress={() => router.push('/notifications')}
            />
          </List>
        )}
      </QueryState>
      <ErrorNotice error={save.error} />
      <Text variant="small" color="muted">
        С 20:00 до 9:00 по Москве не беспокоим: уведомления ждут утра.
      </Text>
    </Section>
  );
}
