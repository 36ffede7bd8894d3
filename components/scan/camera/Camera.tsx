import { useIsFocused } from 'expo-router';
import { useEffect, useImperativeHandle, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CameraProps } from './types';

const FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'code-128', 'qr-code', 'data-matrix'];

export function Camera({ ref, isTorchOn, onStatus, onCode }: CameraProps): ReactNode {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const photo = usePhotoOutput({ containerFormat: 'jpeg' });
  const codes = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onCode?.(rawValue, performance.now());
    },
    // One frame that could not be read: the next is on its way.
    onError: () => undefined,
  });
  const output = onCode ? codes : photo;
  const outputs = useMemo(() => [output], [output]);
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
