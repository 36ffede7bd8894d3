import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { biometricLock } from '@/api/client/biometric-lock';
import { queryClient } from '@/api/client/queries';
import { abandonSession, unlockSession, useSession } from '@/api/client/session';
import { Button, Card, confirm, EmptyState, ErrorNotice, Stack, Toggle, useColors } from '../ui';

const LOCK_KEY = ['biometric-lock'];

const OFFER = {
  title: 'Входить по биометрии?',
  message: 'При запуске приложение будет просить отпечаток или лицо. Это можно изменить в профиле.',
  confirmLabel: 'Включить',
  cancelLabel: 'Не сейчас',
};

async function setLock(isOn: boolean): Promise<void> {
  await (isOn ? biometricLock.turnOn() : biometricLock.turnOff());
  await queryClient.invalidateQueries({ queryKey: LOCK_KEY });
}

/** For the moment after a sign-in. A device without biometrics is asked nothing. */
export async function offerBiometrics(): Promise<void> {
  if ((await biometricLock.isAvailable()) && (await confirm(OFFER))) await setLock(true);
}

export function BiometricSwitch(): ReactNode {
  const { data } = useQuery({
    queryKey: LOCK_KEY,
    queryFn: async () => ({
      isAvailable: await biometricLock.isAvailable(),
      isOn: await biometricLock.isOn(),
    }),
    gcTime: 0,
  });
  const change = useMutation({ mutationFn: setLock });
  if (!data?.isAvailable && !data?.isOn) return null;
  return (
    <Card gap="none">
      <Toggle
        label="Вход по биометрии"
        checked={data.isOn}
        disabled={change.isPending}
        onChange={change.mutate}
      />
      <ErrorNotice error={change.error} />
    </Card>
  );
}

function Lock(): ReactNode {
  const { background } = useColors();
  const {
    mutate: unlock,
    data: triesLeft,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      const left = await unlockSession();
      if (left === 0) router.push('/sign-in');
      return left;
    },
  });
  useEffect(() => unlock(), [unlock]);

  async function signInByCode(): Promise<void> {
    await abandonSession();
    router.push('/sign-in');
  }
  return (
    <Modal aria-label="Приложение заблокировано">
      <Stack grow justify="center" padding="lg" style={{ backgroundColor: background }}>
        <EmptyState
          icon="fingerprint"
          title="Подтвердите, что это вы"
          message={triesLeft ? `Осталось попыток: ${triesLeft}` : undefined}
        />
        <ErrorNotice error={error} />
        <Button label="Разблокировать" loading={isPending} onPress={unlock} />
        <Button variant="link" label="Войти по коду из письма" onPress={signInByCode} />
      </Stack>
    </Modal>
  );
}

/** Covers the app from its launch until the owner is recognised. The screens beneath have no account yet. */
export function BiometricGate(): ReactNode {
  return useSession(({ isLocked }) => isLocked) ? <Lock /> : null;
}
