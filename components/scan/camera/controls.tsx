import { useCallback, useState, type ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, IconButton, Notice } from '@/components/ui';
import type { CameraProps, CameraStatus } from './types';

interface Controls {
  status: CameraStatus;
  isUnavailable: boolean;
  /** For the screen's header. */
  torchButton: ReactNode;
  cameraProps: Pick<CameraProps, 'isTorchOn' | 'onStatus'>;
}

export function useCameraControls(): Controls {
  const [{ status, hasTorch }, setCamera] = useState({ status: 'starting' as CameraStatus, hasTorch: false });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const onStatus = useCallback(
    (next: CameraStatus, torch: boolean) => setCamera({ status: next, hasTorch: torch }),
    [],
  );
  const torchButton = hasTorch && (
    <IconButton
      icon="torch"
      color="onChrome"
      filled={isTorchOn}
      label={isTorchOn ? 'Выключить фонарь' : 'Включить фонарь'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const isUnavailable = status === 'denied' || status === 'missing';
  return { status, isUnavailable, torchButton, cameraProps: { isTorchOn, onStatus } };
}

/** `otherWay` is what to do without a camera, in lower case: «введите код». */
export function NoCamera({ status, otherWay }: { status: CameraStatus; otherWay: string }): ReactNode {
  if (status === 'missing')
    return <Notice tone="warning" title="Камера недоступна" message={`Вместо съёмки ${otherWay}.`} />;
  const where = Platform.OS === 'web' ? 'в настройках сайта (значок слева от адреса)' : 'в настройках';
  return (
    <Notice
      tone="warning"
      title="Нет доступа к камере"
      message={`Разрешите камеру ${where} или ${otherWay}.`}
    >
      {Platform.OS !== 'web' && (
        <Button variant="secondary" label="Открыть настройки" onPress={Linking.openSettings} />
      )}
    </Notice>
  );
}
