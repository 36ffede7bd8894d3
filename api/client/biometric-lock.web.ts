/** A browser has no token of ours to guard, so the lock is never on. */
export const biometricLock = {
  isAvailable: async (): Promise<boolean> => false,
  isOn: async (): Promise<boolean> => false,
  turnOn: async (): Promise<void> => undefined,
  turnOff: async (): Promise<void> => undefined,
  open: async (): Promise<{ isOpen: boolean; triesLeft: number }> => ({ isOpen: false, triesLeft: 0 }),
};
