import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRouteQuery } from '@/api/client/queries';
import { signInWithProvider, type IdentityToLink } from '@/api/client/session';
import { accountRoutes, PROVIDER_TITLES, type ProviderSettings } from '@/api/contract/accounts';
import { Button, EmptyState, ErrorNotice, Screen, Stack } from '../ui';

const loadProviders = (): Promise<typeof import('@/api/client/providers')> =>
  import('@/api/client/providers');

const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);

interface Props {
  /** Shows what is missing, when the buyer has not consented. */
  checkConsent(): Promise<boolean>;
  onSignedIn(): void;
  onCodeRequired(identity: IdentityToLink): void;
}

/** A button for each provider that the server has configured. */
export function ProviderButtons({ checkConsent, onSignedIn, onCodeRequired }: Props): ReactNode {
  const providers = useRouteQuery(accountRoutes.listProviders, { query: { platform } }).data?.items ?? [];
  // A browser opens a window only right after a tap, so the code is fetched before it.
  useQuery({
    queryKey: ['provider-code'],
    queryFn: () => loadProviders().then(() => true),
    enabled: providers.length > 0,
  });
  const signIn = useMutation({
    async mutationFn(settings: ProviderSettings) {
      if (!(await checkConsent())) return;
      const token = await (await loadProviders()).askProvider(settings);
      if (token === null) return;
      const toLink = await signInWithProvider(settings.provider, token);
      if (toLink) onCodeRequired(toLink);
      else onSignedIn();
    },
  });
  if (providers.length === 0) return null;
  return (
    <Stack gap="sm">
      {providers.map((settings) => (
        <Button
          key={settings.provider}
          variant="secondary"
          label={`Войти через ${PROVIDER_TITLES[settings.provider]}`}
          disabled={signIn.isPending}
          loading={signIn.isPending && signIn.variables === settings}
          onPress={() => signIn.mutate(settings)}
        />
      ))}
      <ErrorNotice error={signIn.error} />
    </Stack>
  );
}

/** Opens in the provider's window, and hands its answer to the page that opened it. */
export function ProviderReturnScreen(): ReactNode {
  useEffect(() => void loadProviders().then((providers) => providers.maybeCompleteAuthSession()), []);
  return (
    <Screen title="Вход">
      <EmptyState
        icon="profile"
        title="Завершаем вход"
        message="Если это окно не закрылось само, начните вход заново."
        action={{ label: 'Ко входу', variant: 'secondary', onPress: () => router.replace('/sign-in') }}
      />
    </Screen>
  );
}
