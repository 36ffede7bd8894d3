import { z } from 'zod';
import type { NotificationsConfig } from './environment';
import { keepCredential, PUSH_TIMEOUT_MS, type PushChannel } from './push-channel';

export function fcmChannel(config: NonNullable<NotificationsConfig['fcm']>): PushChannel {
  const accessToken = keepCredential(async () => {
    const { importPKCS8, SignJWT } = await import('jose');
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/firebase.messaging' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(config.FCM_CLIENT_EMAIL)
      .setAudience(config.FCM_TOKEN_URL)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(await importPKCS8(config.FCM_PRIVATE_KEY, 'RS256'));
    const response = await fetch(config.FCM_TOKEN_URL, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Google refused the service account with ${response.status}`);
    return z.object({ access_token: z.string() }).parse(await response.json()).access_token;
  });

  return {
    async send(token, { id, title, body, path, validForSeconds }) {
      // These are the data keys from which expo-notifications builds a notification. A retry replaces its `tag`.
      const data = {
        title,
        message: body,
        body: JSON.stringify({ path }),
        channelId: 'default',
        tag: String(id),
      };
      const response = await fetch(`${config.FCM_URL}/v1/projects/${config.FCM_PROJECT_ID}/messages:send`, {
        method: 'POST',
        headers: { authorization: `Bearer ${await accessToken.get()}`, 'content-type': 'application/json' },
        body: JSON.stringify({
          message: { token, data, android: { priority: 'HIGH', ttl: `${validForSeconds}s` } },
        }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      const reply = await response.text();

      if (response.ok) return 'sent';
      if (reply.includes('UNREGISTERED')) return 'dead_token';
      if (response.status === 401) accessToken.forget();
      throw new Error(`FCM answered ${response.status}`);
    },
  };
}
