import { z } from 'zod';
import { done, email, id, listOf, optionalText, timestamp } from './common';
import { route } from './route';

export const identityProvider = z.enum(['yandex', 'google']);
export type IdentityProvider = z.infer<typeof identityProvider>;

export const PROVIDER_TITLES: Record<IdentityProvider, string> = { yandex: 'Яндекс ID', google: 'Google' };

/** Where a provider sends the buyer back: below the website's root, or after the app's scheme. */
export const PROVIDER_RETURN_PATH = 'signed-in';

const providerSettings = z.object({
  provider: identityProvider,
  clientId: z.string(),
  authorizationEndpoint: z.url(),
  tokenEndpoint: z.url(),
});
export type ProviderSettings = z.infer<typeof providerSettings>;

export const account = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(['buyer', 'manager']),
  authProviders: z.array(z.enum(['email', ...identityProvider.options])),
  createdAt: timestamp,
});
export type Account = z.infer<typeof account>;

const consent = z.literal(true, 'Нужно согласие на обработку персональных данных');

export const codeRequest = z.object({ email, consent });

export const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'В коде 6 цифр');

/** `cookie` keeps the refresh token out of the reply and in an HttpOnly cookie, as the website needs. */
const transport = z.enum(['body', 'cookie']).default('body');

const token = z.string().min(1).max(4096);

export const session = z.object({ accessToken: z.string(), refreshToken: z.string().optional(), account });
export type Session = z.infer<typeof session>;

export const accountRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/code',
    summary: 'E-mail a one-time sign-in code',
    access: 'public',
    body: codeRequest,
    response: done,
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange the code for a session. `linkTicket` also joins a provider’s identity to the account',
    access: 'public',
    body: z.object({ email, code: signInCode, linkTicket: token.optional(), transport }),
    response: session,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token, taken from the body or else from the cookie',
    access: 'public',
    body: z.object({ refreshToken: token.optional() }),
    response: session,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session of the refresh token in the body, or else in the cookie',
    access: 'public',
    body: z.object({ refreshToken: token.optional() }),
    response: done,
  }),
  listProviders: route({
    method: 'GET',
    path: '/auth/providers',
    summary: 'The identity providers that are configured',
    access: 'public',
    query: z.object({ platform: z.enum(['web', 'ios', 'android']).default('web') }),
    response: listOf(providerSettings),
  }),
  signInWithProvider: route({
    method: 'POST',
    path: '/auth/providers/:provider',
    summary: 'Sign in with Yandex’s access token or Google’s ID token',
    access: 'public',
    params: z.object({ provider: identityProvider }),
    body: z.object({ token, consent, transport }),
    response: z.discriminatedUnion('outcome', [
      session.extend({ outcome: z.literal('signed_in') }),
      // A new identity proves its address with our own code first: request one, and verify it with the ticket.
      z.object({ outcome: z.literal('code_required'), email: z.string().nullable(), linkTicket: z.string() }),
    ]),
  }),
  getAccount: route({ method: 'GET', path: '/me', summary: 'The signed-in account', response: account }),
  updateAccount: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name',
    body: z.object({ displayName: optionalText(100) }),
    response: account,
  }),
  eraseAccount: route({
    method: 'DELETE',
    path: '/me',
    summary: 'Erase the account and its personal data',
    response: done,
  }),
};
