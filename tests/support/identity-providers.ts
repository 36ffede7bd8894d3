import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { startStandIn } from '@/api/server/demo/stand-in';

const CLIENT_ID = 'jaw-shop';

interface Person {
  subject: string;
  email: string;
}

/** Yandex ID and Google as their documentation describes them. Whoever is `atKeyboard` agrees at once. */
export async function startIdentityProviders() {
  const keys = await generateKeyPair('RS256');
  const profiles = new Map<string, object>();
  const grants = new Map<string, { challenge: string; clientId: string; person: Person }>();
  const state = { atKeyboard: null as Person | null };

  const tokenFor = {
    async yandex({ subject, email }: Person, clientId = CLIENT_ID) {
      const token = randomUUID();
      profiles.set(`OAuth ${token}`, { id: subject, client_id: clientId, default_email: email });
      return token;
    },
    google: ({ subject, email }: Person, clientId = CLIENT_ID) =>
      new SignJWT({ iss: 'accounts.google.com', aud: clientId, sub: subject, email, email_verified: false })
        .setProtectedHeader({ alg: 'RS256' })
        .setExpirationTime('1h')
        .sign(keys.privateKey),
  };

  const standIn = await startStandIn((server) => {
    server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_, body) =>
      Object.fromEntries(new URLSearchParams(body)),
    );
    server.get('/keys', async () => ({ keys: [await exportJWK(keys.publicKey)] }));
    server.get(
      '/info',
      ({ headers }, reply) => profiles.get(headers.authorization) ?? reply.status(401).send(),
    );
    server.get('/authorize', async ({ query }: any, reply) => {
      const back = (mark, answer) =>
        reply.redirect(query.redirect_uri + mark + new URLSearchParams({ ...answer, state: query.state }));
      const person = state.atKeyboard;
      if (!person) return back('?', { error: 'access_denied' });
      if (query.response_type === 'id_token' && query.nonce)
        return back('#', { id_token: await tokenFor.google(person, query.client_id) });
      const code = randomUUID();
      grants.set(code, { challenge: query.code_challenge, clientId: query.client_id, person });
      return back('?', { code });
    });
    server.post('/token', async ({ body }: any, reply) => {
      const grant = grants.get(body.code);
      grants.delete(body.code);
      reply.header('access-control-allow-origin', '*');
      if (grant?.challenge !== createHash('sha256').update(body.code_verifier).digest('base64url'))
        return reply.status(400).send({ error: 'invalid_grant' });
      return { token_type: 'bearer', access_token: await tokenFor.yandex(grant.person, grant.clientId) };
    });
  });

  const variables = {
    YANDEX_CLIENT_ID: CLIENT_ID,
    YANDEX_OAUTH_URL: standIn.url,
    YANDEX_PROFILE_URL: `${standIn.url}/info`,
    GOOGLE_WEB_CLIENT_ID: CLIENT_ID,
    GOOGLE_AUTHORIZATION_URL: `${standIn.url}/authorize`,
    GOOGLE_TOKEN_URL: `${standIn.url}/token`,
    GOOGLE_KEYS_URL: `${standIn.url}/keys`,
  };
  return Object.assign(state, standIn, { tokenFor, variables });
}
