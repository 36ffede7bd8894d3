/** An account as the server describes it, for tests that answer in the server's place. */
export const account = {
  id: '7f1c7a52-58d4-4f0e-9d55-0d2f4c1f6a10',
  email: 'buyer@zavod.example',
  displayName: '',
  role: 'buyer',
  authProviders: ['email'],
  createdAt: '2027-01-01T00:00:00.000Z',
};
