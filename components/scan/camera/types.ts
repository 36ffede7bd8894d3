import type { Ref } from 'react';

export interface CameraHandle {
  /** The address of a new photo on this device. */
  capture(): Promise<string>;
}

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'missing';

export interface CameraProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onStatus: (status: CameraStatus, hasTorch: boolean) => void;
}
