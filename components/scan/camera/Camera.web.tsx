import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import { PLATE_PHOTO_SIDE_PX } from '@/api/contract/plates';
import type { CameraProps } from './types';

const CONSTRAINTS = { video: { facingMode: 'environment', width: { ideal: PLATE_PHOTO_SIDE_PX } } };

function stop(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function frameOf(video: HTMLVideoElement): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.95);
}

export function Camera({ ref, isTorchOn, onStatus, onCode }: CameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const track = useRef<MediaStreamTrack>(undefined);
  const isFocused = useIsFocused();

  useImperativeHandle(ref, () => ({ capture: async () => (video.current ? frameOf(video.current) : '') }));
  useEffect(() => {
    if (!isFocused) return;
    // A page served over plain HTTP has no `mediaDevices` at all.
    const opening = Promise.resolve().then(() => navigator.mediaDevices.getUserMedia(CONSTRAINTS));
    opening.then(
      (stream) => {
        track.current = stream.getVideoTracks()[0];
        if (video.current) video.current.srcObject = stream;
      },
      (error: Error) => onStatus(error.name === 'NotAllowedError' ? 'denied' : 'missing', false),
    );
    return () => void opening.then(stop, () => undefined);
  }, [isFocused, onStatus]);
  const readsCodes = onCode !== undefined && isFocused;
  const report = useEffectEvent((code: string, atMs: number) => onCode?.(code, atMs));
  useEffect(() => {
    const element = video.current;
    if (!readsCodes || !element) return;
    const watch = new AbortController();
    import('./watch-codes')
      .then(({ watchCodes }) => watchCodes(element, (code, atMs) => report(code, atMs), watch.signal))
      .catch(() => onStatus('missing', false));
    return () => watch.abort();
  }, [readsCodes, onStatus]);
  useEffect(() => {
    // A camera with no torch refuses, and then has no button for one either.
    track.current
      ?.applyConstraints({ advanced: [{ torch: isTorchOn } as MediaTrackConstraintSet] })
      .catch(() => undefined);
  }, [isTorchOn]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={() => onStatus('ready', 'torch' in (track.current?.getCapabilities() ?? {}))}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
