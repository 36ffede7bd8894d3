import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import {
  account as accountSchema,
  accountRoutes,
  type Account,
  type IdentityProvider,
  type Session,
} from '@/api/contract/accounts';
import { ApiError } from '@/api/contract/errors';
import type { Route, RouteOutput } from '@/api/contract/route';
import { biometricLock } from './biometric-lock';
import { removePersonalFiles } from './device-files';
import { tokenStore } from './token-store';
import { send, type CallInput } from './transport';

export interface SessionState {
  /** False until the session of the last launch has been looked for. */
  isReady: boolean;
  /** The stored session waits for biometrics, and its token has not been read. */
  isLocked: boolean;
  account: Account | null;
}

// Kept so that the app opens as its user when there is no network. It holds no token.
const ACCOUNT_KEY = 'account';

export const useSession = create<SessionState>(() => ({ isReady: false, isLocked: false, account: null }));

let accessToken: string | undefined;
let refreshing: Promise<void> | undefined;
/** Grows at each sign-in and sign-out, so that a late reply can tell that its session is over. */
let epoch = 0;

const sessionOver = (): ApiError => new ApiError('unauthorized', 'Войдите, чтобы продолжить');
const isUnauthorized = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'unauthorized';

const cleanUps = new Set<() => void>();

/** Runs when an account leaves this device: sign-out, erasure, an ended session or another's sign-in. */
export function onSignOut(cleanUp: () => void): () => void {
  cleanUps.add(cleanUp);
  return () => void cleanUps.delete(cleanUp);
}

async function keep(session: Session | null): Promise<void> {
  const { account: before, isLocked } = useSession.getState();
  const hasLeft = isLocked || (before !== null && before.id !== session?.account.id);
  if (hasLeft) for (const cleanUp of cleanUps) cleanUp();
  accessToken = session?.accessToken;
  useSession.setState({ isReady: true, isLocked: false, account: session?.account ?? null });
  await Promise.all([
    tokenStore.write(session?.refreshToken),
    session
      ? AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(session.account))
      : AsyncStorage.removeItem(ACCOUNT_KEY),
  ]);
  if (!hasLeft) return;
  // Only now, so that a token is never left behind without its lock.
  await biometricLock.turnOff();
  removePersonalFiles();
}

function switchTo(session: Session | null): Promise<void> {
  epoch += 1;
  refreshing = undefined;
  return keep(session);
}

async function rotate(startedIn: number): Promise<void> {
  try {
    const session = await send(accountRoutes.refresh, { body: { refreshToken: await tokenStore.read() } });
    if (epoch === startedIn) await keep(session);
  } catch (error) {
    // Only a refusal ends the session: a lost connection does not.
    if (isUnauthorized(error) && epoch === startedIn) await switchTo(null);
    throw error;
  } finally {
    if (epoch === startedIn) refreshing = undefined;
  }
}

/** A refresh token works once, so all who need a refresh share one. */
function refresh(): Promise<void> {
  return (refreshing ??= rotate(epoch));
}

/** Calls a route as the signed-in user. Rejects with an ApiError or a NoAnswerError. */
export async function call<R extends Route>(route: R, input: CallInput<R> = {}): Promise<RouteOutput<R>> {
  if (route.access === 'public') return send(route, input);
  if (useSession.getState().isLocked) throw sessionOver();
  const startedIn = epoch;
  async function attempt(): Promise<RouteOutput<R>> {
    if (epoch !== startedIn) throw sessionOver();
    const reply = await send(route, input, accessToken);
    if (epoch !== startedIn) throw sessionOver();
    return reply;
  }

  if (!accessToken) await refresh();
  const used = accessToken;
  try {
    return await attempt();
  } catch (error) {
    if (!isUnauthorized(error) || epoch !== startedIn) throw error;
    if (accessToken === used) await refresh();
    return attempt();
  }
}

async function resume(): Promise<void> {
  const { data: account } = accountSchema.safeParse(
    JSON.parse((await AsyncStorage.getItem(ACCOUNT_KEY)) ?? 'null'),
  );
  useSession.setState({ isLocked: false, ...(account && { isReady: true, account }) });
  // Without a network the stored account stands, and the next call refreshes.
  await refresh().catch(() => useSession.setState({ isReady: true }));
}

export async function restoreSession(): Promise<void> {
  // A keychain that cannot be read opens nothing: the lock's screen leads on to a new sign-in.
  if (await biometricLock.isOn().catch(() => true)) useSession.setState({ isReady: true, isLocked: true });
  else await resume();
}

/** Forgets a locked session without reading its token. */
export function abandonSession(): Promise<void> {
  return switchTo(null);
}

/** One attempt at the biometric lock. Gives the tries that are left, and with none the session is gone. */
export async function unlockSession(): Promise<number> {
  const { isOpen, triesLeft } = await biometricLock.open();
  if (isOpen) await resume();
  else if (triesLeft === 0) await abandonSession();
  return triesLeft;
}

export async function signIn(email: string, code: string, linkTicket?: string): Promise<void> {
  const body = { email, code, linkTicket, transport: tokenStore.transport };
  await switchTo(await send(accountRoutes.verifyCode, { body }));
}

/** A provider's identity that joins an account once our own e-mail code is entered. */
export interface IdentityToLink {
  provider: IdentityProvider;
  email: string | null;
  linkTicket: string;
}

/** Null when the identity is known, and the session has begun. */
export async function signInWithProvider(
  provider: IdentityProvider,
  token: string,
): Promise<IdentityToLink | null> {
  const body = { token, consent: true, transport: tokenStore.transport } as const;
  const reply = await send(accountRoutes.signInWithProvider, { params: { provider }, body });
  if (reply.outcome === 'code_required') return { ...reply, provider };
  await switchTo(reply);
  return null;
}

/** Needs the server: only it can end the session and clear the website's cookie. */
export async function signOut(): Promise<void> {
  await send(accountRoutes.signOut, { body: { refreshToken: await tokenStore.read() } });
  await switchTo(null);
}

export async function eraseAccount(): Promise<void> {
  await call(accountRoutes.eraseAccount);
  await switchTo(null);
}
