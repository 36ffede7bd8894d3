import type { Notification, PushDevice } from '@/api/contract/notifications';

export type Push = Pick<Notification, 'title' | 'body' | 'path'>;

/** The device's side of notifications. Each `on…` gives the function that stops listening. */
export interface PushGateway {
  /** Whether notifications may be shown. It asks the user if they have never been asked. */
  requestPermission(): Promise<boolean>;
  /** Null where Apple's and Google's services are out of reach. */
  token(): Promise<PushDevice | null>;
  /** True when the server will push to this device, so that the app need raise nothing itself. */
  register(token: PushDevice): Promise<boolean>;
  /** Raises a notification on this device. */
  schedule(notification: Notification): Promise<void>;
  /** A notification came while the app was open. `isShown` is false when showing it is left to the app. */
  onReceive(listener: (push: Push, isShown: boolean) => void): () => void;
  /** A notification was tapped, including the one that launched the app. */
  onOpen(listener: (path: string) => void): () => void;
  /** Takes an account's notifications off the screen. */
  dismissAll(): Promise<void>;
}
