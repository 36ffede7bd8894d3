import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { Stack as Routes } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { distrustRestored, persistOptions, queryClient } from '@/api/client/queries';
import { useCrashReports } from '@/api/client/crash-reports';
import { keepShellOffline } from '@/api/client/offline-shell';
import { restoreSession, useSession } from '@/api/client/session';
import { useConnectionWatch, useShop } from '@/api/client/shop';
import { HAS_SERVER_ADDRESS, useIsOnline } from '@/api/client/transport';
import { BiometricGate } from '../account/Biometrics';
import { CartNoticeWatch } from '../cart/CartNotices';
import { InboxOnly } from '../chat/InboxOnly';
import { NotificationWatch } from '../notifications/NotificationWatch';
import { fonts, Icon, Overlays, Row, Text, useColors } from '../ui';

const FONT_FILES = {
  [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fonts.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};

/** What holds for every screen: that this is the demo, and that the server is out of reach. */
function StatusStrips(): ReactNode {
  const { chrome, warning } = useColors();
  const isOnline = useIsOnline();
  const shop = useShop().data;
  useConnectionWatch();
  useCrashReports();
  return (
    <View style={{ backgroundColor: chrome, paddingTop: useSafeAreaInsets().top }}>
      {shop?.demo && (
        <Row justify="center" padding="xs">
          <Text variant="caption" color="onChromeMuted" align="center">
            Демо: товары и цены вымышлены
          </Text>
        </Row>
      )}
      {!isOnline && (
        <Row role="alert" justify="center" padding="xs" style={{ backgroundColor: warning }}>
          <Icon name="offline" color="surface" small />
          <Text variant="smallStrong" color="surface">
            {HAS_SERVER_ADDRESS ? 'Нет связи' : 'Приложение собрано без адреса сервера'}
          </Text>
        </Row>
      )}
    </View>
  );
}

export function AppFrame(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = useSession((session) => session.isReady);
  const { background } = useColors();
  useEffect(() => void restoreSession(), []);
  useEffect(keepShellOffline, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={distrustRestored}
    >
      <View style={{ flex: 1, backgroundColor: background }}>
        <StatusBar style="light" />
        {isReady && (hasFonts || fontError) && (
          <>
            <StatusStrips />
            <View style={{ flex: 1 }}>
              <Routes screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }} />
              <CartNoticeWatch />
              <Overlays />
            </View>
            <NotificationWatch />
            <InboxOnly />
            <BiometricGate />
          </>
        )}
      </View>
    </PersistQueryClientProvider>
  );
}
