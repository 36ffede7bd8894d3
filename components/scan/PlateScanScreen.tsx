import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { call } from '@/api/client/session';
import { isPassing } from '@/api/client/transport';
import { ApiError } from '@/api/contract/errors';
import { plateRoutes } from '@/api/contract/plates';
import { RequireAccount } from '@/components/account/RequireAccount';
import { Button, ErrorNotice, Loading, Screen, size, Text } from '@/components/ui';
import { uploadOf } from './camera/upload';
import { ScanResult } from './ScanResult';
import { Viewfinder } from './Viewfinder';

const TITLE = 'Фото патрона';

function PlateScan(): ReactNode {
  const scan = useMutation({
    mutationFn: async (uri: string) => call(plateRoutes.scanPlate, { file: await uploadOf(uri) }),
  });
  const { variables: uri, data, error } = scan;
  if (!uri) return <Viewfinder onPhoto={scan.mutate} />;
  if (data) return <ScanResult scan={data} photoUri={uri} onRetake={scan.reset} />;

  const canRetry = isPassing(error) || (error instanceof ApiError && error.code === 'internal');
  const footer = error && (
    <>
      {canRetry && <Button icon="retry" label="Повторить" onPress={() => scan.mutate(uri)} />}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        icon="camera"
        label="Другое фото"
        onPress={scan.reset}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Image
        source={{ uri }}
        accessibilityLabel="Ваше фото"
        contentFit="contain"
        style={{ aspectRatio: 4 / 3, borderRadius: size.radius }}
      />
      <ErrorNotice error={error} />
      {!error && (
        <>
          <Text align="center">Читаем маркировку…</Text>
          <Loading />
        </>
      )}
    </Screen>
  );
}

export default function PlateScanScreen(): ReactNode {
  return (
    <RequireAccount title={TITLE}>
      <PlateScan />
    </RequireAccount>
  );
}
