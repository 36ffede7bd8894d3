import { expect, it } from '@jest/globals';
import { withoutPersonalData } from './crash-event';

const PERSONAL = ['ivanov@zavod.example', 'Иванов', '7707083893', '+7 912 345-67-89', 'Ivan Petrov'];
const everything = PERSONAL.join(' ');

it('keeps the place of a crash, and nothing about a person from any field', () => {
  const frames = [
    {
      filename: 'app:///index.android.bundle',
      function: 'submit',
      lineno: 1,
      colno: 88,
      vars: { everything },
    },
    { filename: `https://shop.example/catalog?q=${everything}.js`, context_line: everything },
  ];
  const event = withoutPersonalData({
    type: undefined,
    release: 'jaw-shop@1',
    message: everything,
    transaction: everything,
    user: { email: PERSONAL[0], ip_address: '203.0.113.7' },
    request: { url: everything },
    breadcrumbs: [{ message: everything }],
    contexts: { device: { name: everything } },
    extra: { everything },
    tags: { everything },
    exception: {
      values: [
        { type: 'ApiError', value: everything, mechanism: { type: 'generic', data: { everything } } },
        { type: 'TypeError', value: `Cannot read ${PERSONAL.slice(0, 4).join(' ')}`, stacktrace: { frames } },
      ],
    },
  });

  for (const fact of [...PERSONAL, '912', '203.0.113.7']) expect(JSON.stringify(event)).not.toContain(fact);
  expect(event.exception.values[1]).toMatchObject({
    value: expect.stringMatching(/^Cannot read /),
    stacktrace: { frames: [{ filename: 'index.android.bundle', function: 'submit', colno: 88 }, {}] },
  });
});

it('sends only errors', () => {
  expect(withoutPersonalData({ type: undefined, message: 'Opened the cart' })).toBeNull();
});
