import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { APP_VERSION } from '@/api/client/app-version';
import { eraseAccount, signOut, useSession } from '@/api/client/session';
import { useShop } from '@/api/client/shop';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { PointsRow } from '../points/PointsRow';
import { Button, confirm, ErrorNotice, List, ListRow, Screen, Stack, Text } from '../ui';
import { BiometricSwitch } from './Biometrics';
import { LegalLinks } from './LegalScreen';
import { RequireAccount } from './RequireAccount';

const ERASURE = {
  title: 'Удалить аккаунт?',
  message:
    'Реквизиты, патроны, переписка, корзина, снимки и баллы будут стёрты навсегда. Заказы останутся у продавца как бухгалтерские записи, без связи с вами.',
  confirmLabel: 'Удалить навсегда',
  danger: true,
};

export function ProfileScreen(): ReactNode {
  const email = useSession(({ account }) => account?.email);
  const hasOffice = useSession(({ account }) => account?.role === 'manager') && Platform.OS === 'web';
  const isDemo = Boolean(useShop().data?.demo);
  const leave = useMutation({ mutationFn: signOut });
  const erase = useMutation({ mutationFn: eraseAccount });
  return (
    <RequireAccount title="Профиль" reason="В профиле хранятся заказы, счета и реквизиты.">
      <Screen title="Профиль" banner={<Text color="onChromeMuted">{email}</Text>}>
        <List>
          {hasOffice && (
            <ListRow icon="list" title="Кабинет менеджера" onPress={() => router.push('/office')} />
          )}
          <ListRow icon="box" title="Заказы" onPress={() => router.push('/orders')} />
          <PointsRow />
          <ListRow icon="wrench" title="Моя оснастка" onPress={() => router.push('/tooling')} />
          <ListRow icon="heart" title="Избранное" onPress={() => router.push('/favourites')} />
          <ListRow icon="company" title="Организации" onPress={() => router.push('/companies')} />
          {isDemo && <ListRow icon="mail" title="Почта демо" onPress={() => router.push('/mailbox')} />}
        </List>
        <NotificationSettings />
        <BiometricSwitch />
        <LegalLinks />
        <Stack>
          <ErrorNotice error={leave.error ?? erase.error} />
          <Button
            variant="secondary"
            icon="signOut"
            label="Выйти"
            loading={leave.isPending}
            onPress={leave.mutate}
          />
          <Button
            variant="danger"
            label="Удалить аккаунт"
            loading={erase.isPending}
            onPress={async () => (await confirm(ERASURE)) && erase.mutate()}
          />
          <Text variant="caption" color="muted" align="center">
            Версия {APP_VERSION}
          </Text>
        </Stack>
      </Screen>
    </RequireAccount>
  );
}
