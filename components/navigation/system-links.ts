import { PROVIDER_RETURN_PATH } from '@/api/contract/accounts';

/** A provider's answer is for the sign-in screen, which is already open and waits for it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(`/${PROVIDER_RETURN_PATH}`) ? null : path;
}
