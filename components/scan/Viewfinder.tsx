import { router } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/api/client/transport';
import {
  Button,
  Card,
  IconButton,
  Notice,
  Row,
  Screen,
  size,
  Stack,
  Text,
  toast,
  useColors,
} from '@/components/ui';
import { Camera } from './camera/Camera';
import { pickFromGallery } from './camera/photo';
import type { CameraHandle, CameraStatus } from './camera/types';

function NoCamera({ status }: { status: CameraStatus }): ReactNode {
  if (status === 'missing')
    return <Notice tone="warning" title="Камера недоступна" message="Выберите фото патрона из галереи." />;
  const where = Platform.OS === 'web' ? 'в настройках сайта (значок слева от адреса)' : 'в настройках';
  return (
    <Notice
      tone="warning"
      title="Нет доступа к камере"
      message={`Разрешите камеру ${where} или выберите фото из галереи.`}
    >
      {Platform.OS !== 'web' && (
        <Button variant="secondary" label="Открыть настройки" onPress={Linking.openSettings} />
      )}
    </Notice>
  );
}

export function Viewfinder({ onPhoto }: { onPhoto(uri: string): void }): ReactNode {
  const camera = useRef<CameraHandle>(null);
  const [{ status, hasTorch }, setCamera] = useState({ status: 'starting' as CameraStatus, hasTorch: false });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const onStatus = useCallback(
    (next: CameraStatus, torch: boolean) => setCamera({ status: next, hasTorch: torch }),
    [],
  );
  const isOnline = useIsOnline();
  const { chrome, accent } = useColors();

  function take(photo: Promise<string | null> | undefined): void {
    photo?.then(
      (uri) => uri && onPhoto(uri),
      () => toast('Не удалось получить фото. Попробуйте ещё раз'),
    );
  }

  const footer = (
    <>
      <Button
        icon="camera"
        label="Снять"
        disabled={status !== 'ready' || !isOnline}
        onPress={() => take(camera.current?.capture())}
      />
      <Row>
        <Button
          grow
          variant="secondary"
          icon="gallery"
          label="Из галереи"
          disabled={!isOnline}
          onPress={() => take(pickFromGallery())}
        />
        <Button
          grow
          variant="secondary"
          icon="list"
          label="По списку"
          onPress={() => router.push('/chuck/pick')}
        />
      </Row>
    </>
  );
  const torch = hasTorch && (
    <IconButton
      icon="torch"
      color="onChrome"
      filled={isTorchOn}
      label={isTorchOn ? 'Выключить фонарь' : 'Включить фонарь'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <Screen title="Фото патрона" scroll={false} actions={torch} footer={footer}>
      <Stack grow padding="lg" style={{ backgroundColor: chrome }}>
        <Camera ref={camera} isTorchOn={isTorchOn} onStatus={onStatus} />
        <Card padding="md" gap="none">
          <Text variant="strong">Остановите шпиндель</Text>
          <Text variant="small">Снимите маркировку крупно или весь торец патрона.</Text>
        </Card>
        {status === 'denied' || status === 'missing' ? (
          <NoCamera status={status} />
        ) : (
          <View style={[styles.frame, { borderColor: accent }]} />
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 2 * size.line, borderRadius: size.radius, borderStyle: 'dashed' },
});
