import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { startStandIn } from '@/api/server/demo/stand-in';

const pemOf = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Stand-ins for APNs and FCM that check the server's signature. A token with "dead" in it is unregistered. */
export async function startPushServices() {
  const apple = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const google = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const pushes: { to: string; title: string; path: string; payload: object }[] = [];

  const apns = createServer(async (request, response) => {
    await jwtVerify(request.headers.authorization.replace('bearer ', ''), apple.publicKey, {
      issuer: 'TEAM',
    });
    const payload: any = await json(request);
    pushes.push({
      to: request.url.split('/').pop(),
      title: payload.aps.alert.title,
      path: payload.body.path,
      payload,
    });
    response.writeHead(request.url.includes('dead') ? 410 : 200).end();
  }).listen(0, '127.0.0.1');
  await once(apns, 'listening');

  const fcm = await startStandIn((server) => {
    server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request, text) => new URLSearchParams(text),
    );
    server.post(
      '/token',
      async ({ body }) =>
        (await jwtVerify(body.get('assertion'), google.publicKey)) && { access_token: 'granted' },
    );
    server.post('/v1/projects/shop/*', ({ body: payload }, reply) => {
      const { token, data } = payload.message;
      pushes.push({ to: token, title: data.title, path: JSON.parse(data.body).path, payload });
      if (!token.includes('dead')) return { name: `projects/shop/messages/${pushes.length}` };
      return reply
        .status(404)
        .send({ error: { status: 'NOT_FOUND', details: [{ errorCode: 'UNREGISTERED' }] } });
    });
  });

  return {
    variables: {
      APNS_URL: `http://127.0.0.1:${apns.address().port}`,
      APNS_PRIVATE_KEY: pemOf(apple),
      APNS_KEY_ID: 'KEY',
      APNS_TEAM_ID: 'TEAM',
      APNS_BUNDLE_ID: 'shop',
      FCM_URL: fcm.url,
      FCM_TOKEN_URL: `${fcm.url}/token`,
      FCM_PRIVATE_KEY: pemOf(google),
      FCM_CLIENT_EMAIL: 'pushes@shop.example',
      FCM_PROJECT_ID: 'shop',
    },
    sentTo: (token: string) => pushes.filter(({ to }) => to === token),
    async close() {
      apns.close();
      await fcm.close();
    },
  };
}
