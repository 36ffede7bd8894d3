import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/api/client/transport';
import { Button, Card, Row, Screen, size, Stack, Text, toast, useColors } from '@/components/ui';
import { Camera } from './camera/Camera';
import { NoCamera, useCameraControls } from './camera/controls';
import { pickFromGallery } from './camera/photo';
import type { CameraHandle } from './camera/types';

export function Viewfinder({ onPhoto }: { onPhoto(uri: string): void }): ReactNode {
  const camera = useRef<CameraHandle>(null);
  const { status, isUnavailable, torchButton, cameraProps } = useCameraControls();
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
  return (
    <Screen title="Фото патрона" scroll={false} actions={torchButton} footer={footer}>
      <Stack grow padding="lg" style={{ backgroundColor: chrome }}>
        <Camera ref={camera} {...cameraProps} />
        <Card padding="md" gap="none">
          <Text variant="strong">Остановите шпиндель</Text>
          <Text variant="small">Снимите маркировку крупно или весь торец патрона.</Text>
        </Card>
        {isUnavailable ? (
          <NoCamera status={status} otherWay="выберите фото из галереи" />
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
