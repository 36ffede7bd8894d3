import { once } from 'node:events';
import { connect, type ClientHttp2Session, type IncomingHttpStatusHeader } from 'node:http2';
import { text } from 'node:stream/consumers';
import type { NotificationsConfig } from './environment';
import { keepCredential, PUSH_TIMEOUT_MS, type PushChannel } from './push-channel';

export function apnsChannel(config: NonNullable<NotificationsConfig['apns']>): PushChannel {
  const providerToken = keepCredential(async () => {
    const { importPKCS8, SignJWT } = await import('jose');
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.APNS_KEY_ID })
      .setIssuer(config.APNS_TEAM_ID)
      .setIssuedAt()
      .sign(await importPKCS8(config.APNS_PRIVATE_KEY, 'ES256'));
  });

  // Apple asks for one long-lived connection. Its failure reaches the requests that are on it.
  let connection: ClientHttp2Session | undefined;
  function connected(): ClientHttp2Session {
    if (!connection || connection.closed || connection.destroyed) {
      connection = connect(config.APNS_URL).on('error', () => undefined);
      connection.unref();
    }
    return connection;
  }

  return {
    async send(deviceToken, { id, title, body, path, validForSeconds }) {
      const headers = {
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(deviceToken)}`,
        authorization: `bearer ${await providerToken.get()}`,
        'apns-topic': config.APNS_BUNDLE_ID,
        'apns-push-type': 'alert',
        // A retry replaces the first copy on the phone.
        'apns-collapse-id': String(id),
        'apns-expiration': String(Math.floor(Date.now() / 1000) + validForSeconds),
      };
      const signal = AbortSignal.timeout(PUSH_TIMEOUT_MS);
      const session = connected();
      const request = session.request(headers);
      // A silent connection is a dead one, and the retry needs a new one.
      signal.addEventListener('abort', () => request.closed || session.destroy());
      // expo-notifications gives the app the payload's `body` as the notification's data.
      request.end(JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: { path } }));
      const [{ ':status': status }] = (await once(request, 'response', { signal })) as [
        IncomingHttpStatusHeader,
      ];
      const reply = await text(request);

      if (status === 200) return 'sent';
      if (status === 410 || reply.includes('BadDeviceToken')) return 'dead_token';
      if (reply.includes('ExpiredProviderToken')) providerToken.forget();
      throw new Error(`APNs answered ${status} ${reply}`);
    },
  };
}
