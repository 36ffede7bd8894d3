import { useIsFocused } from 'expo-router';
import { useEffect, useImperativeHandle, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraProps } from './types';

export function Camera({ ref, isTorchOn, onStatus }: CameraProps): ReactNode {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const photo = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(() => [photo], [photo]);
  const isActive = useIsFocused();
  const hasTorch = device?.hasTorch ?? false;

  useImperativeHandle(ref, () => ({
    capture: async () => `file://${(await photo.capturePhotoToFile({}, {})).filePath}`,
  }));
  useEffect(() => {
    if (hasPermission) return;
    if (!canRequestPermission) return onStatus('denied', false);
    void requestPermission().then((isGranted) => onStatus(isGranted ? 'starting' : 'denied', false));
  }, [hasPermission, canRequestPermission, requestPermission, onStatus]);

  if (!hasPermission || !device) return null;
  return (
    <VisionCamera
      {...{ device, outputs, isActive }}
      style={StyleSheet.absoluteFill}
      torchMode={hasTorch ? (isTorchOn ? 'on' : 'off') : undefined}
      onStarted={() => onStatus('ready', hasTorch)}
      onError={() => onStatus('missing', false)}
    />
  );
}
