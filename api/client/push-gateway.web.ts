import type { PushGateway } from './push-gateway-types';

const listeners = new Set<Parameters<PushGateway['onReceive']>[0]>();

/** A browser has no push token and no tray of ours, so the open page shows each notification itself. */
export const pushGateway: PushGateway = {
  requestPermission: async () => true,
  token: async () => null,
  register: async () => false,
  schedule: async (notification) => listeners.forEach((listener) => listener(notification, false)),
  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  onOpen: () => () => undefined,
  dismissAll: async () => undefined,
};
