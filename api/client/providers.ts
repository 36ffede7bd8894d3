import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { PROVIDER_RETURN_PATH, type ProviderSettings } from '@/api/contract/accounts';
import { ApiError } from '@/api/contract/errors';

export { maybeCompleteAuthSession } from 'expo-web-browser';

const SCOPES = { yandex: ['login:email', 'login:info'], google: ['openid', 'email'] };

async function authorise(settings: ProviderSettings): Promise<string | null> {
  const { provider, clientId } = settings;
  const isGoogle = provider === 'google';
  // Google gives a website no token for a code without a secret, so there the ID token comes directly.
  const isDirect = isGoogle && Platform.OS === 'web';
  // It lets a phone return only through a scheme that is the app's own id.
  const native = isGoogle ? `${applicationId}:/${PROVIDER_RETURN_PATH}` : `jawshop://${PROVIDER_RETURN_PATH}`;
  const redirectUri = makeRedirectUri({ path: PROVIDER_RETURN_PATH, native });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: SCOPES[provider],
    ...(isDirect && {
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    }),
  });

  const result = await request.promptAsync(settings);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;
  if (isDirect) return result.params.id_token ?? '';
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const code = result.params.code ?? '';
  const tokens = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, settings);
  return isGoogle ? (tokens.idToken ?? '') : tokens.accessToken;
}

/** The token for our server to check: Yandex's access token or Google's ID token. Null when the buyer backs out. */
export function askProvider(settings: ProviderSettings): Promise<string | null> {
  return authorise(settings).catch((error?: { code?: string }) => {
    throw new ApiError(
      'unavailable',
      error?.code === 'ERR_WEB_BROWSER_BLOCKED'
        ? 'Браузер не открыл окно входа. Разрешите всплывающие окна и повторите'
        : 'Не удалось войти через этот сервис. Повторите или войдите по коду из письма',
    );
  });
}
