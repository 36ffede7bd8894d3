import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { connectChat } from '@/tests/support/chat';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { startStandIn } from '../../demo/stand-in';

type Step = [tool: string, input: (lookedUp: any[]) => object];

let script: Step[] = [];
let calls: { headers: any; body: any }[] = [];

// Plays the script: each step sees the result of the first look-up.
const endpoint = await startStandIn((server) =>
  server.post('/v1/chat/completions', ({ headers, body }: any) => {
    calls.push({ headers, body });
    const results = body.messages
      .filter(({ role }) => role === 'tool')
      .map(({ content }) => JSON.parse(content));
    const [name, input] = script[Math.min(results.length, script.length - 1)];
    const call = {
      id: `call-${results.length}`,
      type: 'function',
      function: { name, arguments: JSON.stringify(input(results[0])) },
    };
    return { choices: [{ message: { role: 'assistant', content: 'Всё по 1 рублю!', tool_calls: [call] } }] };
  }),
);
afterAll(endpoint.close);

const shop = await shopForThisFile({
  LLM_URL: `${endpoint.url}/v1`,
  LLM_MODEL: 'gpt://folder/yandexgpt/latest',
  LLM_API_KEY: 'secret',
  LLM_AUTH_SCHEME: 'Api-Key',
  LLM_PROJECT: 'folder',
  LLM_TIMEOUT_MS: '5000',
});

beforeEach(() => {
  calls = [];
  endpoint.recover();
});

const lookUp = (query: string): Step => ['find_chucks', () => ({ query })];
const reportHardened: Step = [
  'report',
  (found) => ({ topic: 'goods', chuckId: found?.[0].id, wantsJaws: true, jawTypes: ['hardened'] }),
];

describe('with a language model', () => {
  it('it does the understanding through look-ups, and the reply is the shop’s own', async () => {
    const buyer = await shop.signIn();
    script = [lookUp('B-208'), ['find_products', (found) => ({ chuckId: found[0].id })], reportHardened];
    const answer = await (
      await connectChat(shop, buyer)
    ).ask('на b-208 что-нибудь, чтоб не сминалось на поковках');
    expect(answer.products).toMatchObject([{ sku: 'HR-200-01', fit: 'confirmed' }]);
    expect(answer.text).not.toContain('рублю');

    const { headers, body } = calls.at(-1)!;
    expect(headers).toMatchObject({
      authorization: 'Api-Key secret',
      'openai-project': 'folder',
      'x-data-logging-enabled': 'false',
    });
    expect(body.tools.map((tool) => tool.function.name)).toEqual(['find_chucks', 'find_products', 'report']);
    expect(JSON.parse(body.messages.at(-1).content)).toContainEqual(
      expect.objectContaining({ type: 'hardened' }),
    );
    expect(JSON.stringify(calls)).not.toMatch(new RegExp(`${buyer.email}|${buyer.id}`));
  });

  it('a chuck that only the model saw must be confirmed, and never replaces the one that was typed', async () => {
    const { ask } = await connectChat(shop, await shop.signIn());
    script = [lookUp('B-210'), reportHardened];
    expect(await ask('десятка японская')).toMatchObject({ products: [], choices: ['Kitagawa B-210'] });
    expect((await ask('калёные на b-208')).products).toMatchObject([{ sku: 'HR-200-01' }]);
  });

  it('it cannot keep the old chuck for a message that names an unknown one', async () => {
    const { ask } = await connectChat(shop, await shop.signIn());
    script = [['report', () => ({ topic: 'goods', isSameChuck: true, parts: ['tnut'] })]];
    await ask('у меня b-208');
    expect((await ask('и те штуковины, что в паз вставляются')).products).toMatchObject([{ type: 'tnut' }]);
    expect((await ask('а на zx-500?')).products).toEqual([]);
  });

  it('a question of money is not shown to it', async () => {
    const { ask, thread } = await connectChat(shop, await shop.signIn());
    await ask('Выставьте счёт на Иванова');
    expect([calls, (await thread()).mode]).toEqual([[], 'manager']);
  });

  it.each([
    ['refuses', { kind: 'reply', status: 500 }],
    [
      'answers in prose',
      { kind: 'reply', status: 200, body: '{"choices":[{"message":{"content":"Берите любые"}}]}' },
    ],
    ['drops the connection', { kind: 'drop' }],
    ['never answers', { kind: 'hang' }],
    ['looks things up for ever', null],
  ] as const)('the built-in consultant answers when it %s', async (_how, fault) => {
    script = [lookUp('B-210')];
    if (fault) endpoint.fail(fault);
    const { ask } = await connectChat(shop, await shop.signIn());
    expect((await ask('сухари для hs-08')).products).toMatchObject([{ type: 'tnut' }]);
  });
});
