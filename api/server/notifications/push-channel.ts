export interface Push {
  id: number;
  title: string;
  body: string;
  path: string;
  /** How long the service may keep it for a phone that is off: until quiet hours begin. */
  validForSeconds: number;
}

/** Apple's or Google's service. It rejects when the push should be tried again. */
export interface PushChannel {
  send(deviceToken: string, push: Push): Promise<'sent' | 'dead_token'>;
}

export const PUSH_TIMEOUT_MS = 10_000;

/** Both services take a credential for an hour, and Apple refuses one renewed within 20 minutes. */
const CREDENTIAL_MS = 45 * 60_000;

export function keepCredential(make: () => Promise<string>): { get(): Promise<string>; forget(): void } {
  let held: { credential: Promise<string>; until: number } | undefined;
  const forget = (): void => (held = undefined);
  return {
    forget,
    get() {
      if (!held || held.until < Date.now()) {
        held = { credential: make(), until: Date.now() + CREDENTIAL_MS };
        held.credential.catch(forget);
      }
      return held.credential;
    },
  };
}
