import type { Ref } from 'react';

export interface CameraHandle {
  /** The address of a new photo on this device. */
  capture(): Promise<string>;
}

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'missing';

export interface CameraProps {
  /** For a camera that takes photos. */
  ref?: Ref<CameraHandle>;
  /** For one that reads codes: called for each code in each frame. */
  onCode?: (code: string, atMs: number) => void;
  isTorchOn: boolean;
  onStatus: (status: CameraStatus, hasTorch: boolean) => void;
}
