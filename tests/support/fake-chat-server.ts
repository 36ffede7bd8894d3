import axios from 'axios';

export const BUYER_ID = '7f1c7a52-58d4-4f0e-9d55-0d2f4c1f6a10';

/** A WebSocket that the test plays the server of. */
export class FakeSocket {
  static opened: FakeSocket[] = [];
  sent: any[] = [];
  isClosed = false;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: (() => void) | null;

  constructor(readonly url: string) {
    FakeSocket.opened.push(this);
  }
  send(frame: string) {
    this.sent.push(JSON.parse(frame).message);
  }
  close() {
    this.isClosed = true;
  }
  emit(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

export const messageOf = (seq: number, values = {}) => ({
  ...{
    id: `00000000-0000-4000-8000-${String(seq).padStart(12, '0')}`,
    threadId: BUYER_ID,
    seq,
    sender: 'user' as const,
  },
  ...{
    text: `Сообщение ${seq}`,
    imageUrl: null,
    products: [],
    chuck: null,
    choices: [],
    createdAt: '2027-01-12T08:00:00.000Z',
  },
  ...values,
});

/** Answers the app's calls from `replies`, by path. Gives the calls as they are made. */
export function fakeServer(role: 'buyer' | 'manager', replies: Record<string, object> = {}) {
  const id = role === 'buyer' ? BUYER_ID : '11111111-58d4-4f0e-9d55-0d2f4c1f6a10';
  const account = {
    id,
    role,
    email: `${role}@zavod.example`,
    displayName: '',
    authProviders: ['email'],
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  const always = {
    '/auth/verify': { accessToken: 'access', refreshToken: 'refresh', account },
    '/auth/sign-out': { ok: true },
    '/chat/tickets': { ticket: 'ticket' },
  };
  const calls: { path: string; body: unknown }[] = [];
  Object.assign(globalThis, { WebSocket: FakeSocket, location: new URL('https://shop.example') });
  FakeSocket.opened = [];
  axios.defaults.adapter = async (config) => {
    const path = config.url!.replace(/^.*?\/api|\?.*$/g, '');
    calls.push({ path, body: config.data && JSON.parse(config.data) });
    const data = { ...always, ...replies }[path];
    return { status: data ? 200 : 404, data, config, statusText: '', headers: {} };
  };
  return calls;
}
