import { z } from 'zod';
import { JAW_TYPES, subtype } from '@/api/contract/products';
import { modelTitle } from '@/utils/chuck-title';
import type { Register, Shelf } from '../../fitment';
import type { LanguageModelConfig } from '../environment';
import { ANYTHING, findFitting } from './goods';
import { PART_TYPES, type Memory, type Request } from './request';

const MAX_ROUNDS = 4;
const MAX_LOOKUP_ROWS = 20;
const MAX_REPLY_TOKENS = 400;

const INSTRUCTIONS = `You read one message from a buyer at a Russian shop of lathe chuck jaws, T-nuts, screws and \
boring fixtures. You never write to the buyer. Look up a chuck that the message names with find_chucks, and what \
the shop has for it with find_products if that helps. Then call report, once. Never infer a chuck from a lathe or \
from a diameter. Prices, orders, delivery, papers, complaints, custom work and technical advice are for_manager, \
except a plain question of what goods cost. The next line is what the conversation has settled so far.`;

const report = z.object({
  topic: z.enum(['goods', 'for_manager', 'greeting', 'thanks', 'model_unknown']),
  chuckId: z.string().nullish().describe('The id from find_chucks of the chuck that this message names'),
  isSameChuck: z.boolean().default(false).describe('The message is about the chuck that is already settled'),
  wantsJaws: z.boolean().default(false),
  jawTypes: z.array(z.enum(JAW_TYPES)).default([]).describe('Empty for any. «Сырые» are soft'),
  subtypes: z.array(subtype).default([]).describe('Of soft jaws'),
  parts: z.array(z.enum(PART_TYPES)).default([]).describe('«Сухари» are tnut'),
});
type Report = z.output<typeof report>;

const TOOLS = {
  find_chucks: z
    .object({ query: z.string().max(100) })
    .describe('Search the chuck register by brand and model'),
  find_products: z.object({ chuckId: z.string() }).describe('List the kinds of goods that fit a chuck'),
  report: report.describe('Say what the buyer wants. This ends your turn'),
};

const toolCall = z.object({
  id: z.string(),
  function: z.object({ name: z.string(), arguments: z.string() }),
});
const completion = z.object({
  choices: z.tuple(
    [z.object({ message: z.object({ tool_calls: z.array(toolCall).min(1).max(8) }) })],
    z.unknown(),
  ),
});

/**
 * The model decides the topic and the goods. Sizes and model names stay as the rules read them, and a chuck
 * that only the model saw is a guess for the buyer to confirm.
 */
function overlay(literal: Request, said: Report, { models }: Register): Request {
  const { topic, chuckId, isSameChuck, ...kinds } = said;
  const guess =
    literal.modelIds.length === 0 && !isSameChuck ? models.find(({ id }) => id === chuckId) : undefined;
  const wantsJaws =
    kinds.wantsJaws || (kinds.parts.length === 0 && kinds.jawTypes.length + kinds.subtypes.length > 0);
  return {
    ...literal,
    topic,
    wish: wantsJaws || kinds.parts.length > 0 ? { ...literal.wish, ...kinds, wantsJaws } : literal.wish,
    guessIds: guess ? [guess.id] : literal.guessIds,
    mayChangeChuck: isSameChuck ? literal.codes.length > 0 : literal.mayChangeChuck || guess !== undefined,
  };
}

function lookUp(name: string, input: unknown, shelf: Shelf): unknown[] {
  const { names, chucks } = shelf.register;
  if (name === 'find_chucks') {
    const found = names.search(TOOLS.find_chucks.parse(input).query);
    return found.map((model) => ({ id: model.id, name: modelTitle(model), diameterMm: model.diameterMm }));
  }
  const { chuckId } = TOOLS.find_products.parse(input);
  const chuck = chucks.find(({ modelId }) => modelId === chuckId);
  const fitting = chuck ? findFitting(shelf, chuck, ANYTHING) : [];
  const kinds = new Map(fitting.map((row) => [`${row.type} ${row.subtype}`, row]));
  return [...kinds.values()].map((row) => ({ type: row.type, subtype: row.subtype, example: row.name }));
}

/** Rejects when the endpoint fails, is slow or answers out of form. */
export type Interpret = (message: string, literal: Request, memory: Memory, shelf: Shelf) => Promise<Request>;

export function createInterpreter(config: LanguageModelConfig): Interpret {
  const headers = {
    'content-type': 'application/json',
    // Yandex keeps requests for training unless it is told not to.
    'x-data-logging-enabled': 'false',
    ...(config.LLM_API_KEY && { authorization: `${config.LLM_AUTH_SCHEME} ${config.LLM_API_KEY}` }),
    ...(config.LLM_PROJECT && { 'openai-project': config.LLM_PROJECT }),
  };
  const tools = Object.entries(TOOLS).map(([name, schema]) => {
    const { $schema: _dialect, description, ...parameters } = z.toJSONSchema(schema, { io: 'input' });
    return { type: 'function', function: { name, description, parameters } };
  });

  async function complete(messages: object[], signal: AbortSignal): Promise<z.output<typeof toolCall>[]> {
    const body = {
      model: config.LLM_MODEL,
      messages,
      tools,
      tool_choice: 'required',
      temperature: 0,
      max_tokens: MAX_REPLY_TOKENS,
    };
    const response = await fetch(`${config.LLM_URL}/chat/completions`, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
      signal,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`The language model answered ${response.status}`);
    return completion.parse(JSON.parse(text)).choices[0].message.tool_calls;
  }

  return async (message, literal, memory, shelf) => {
    const { register } = shelf;
    const signal = AbortSignal.timeout(config.LLM_TIMEOUT_MS);
    const chuck = register.chucks.find(({ modelId }) => modelId === memory.modelId)?.title;
    const settled = JSON.stringify({ chuck, goods: memory.wish, openQuestion: memory.asked });
    const messages: object[] = [
      { role: 'system', content: `${INSTRUCTIONS}\n${settled}` },
      { role: 'user', content: message },
    ];
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const calls = await complete(messages, signal);
      messages.push({ role: 'assistant', tool_calls: calls.map((call) => ({ ...call, type: 'function' })) });
      for (const { id, function: called } of calls) {
        const input: unknown = JSON.parse(called.arguments);
        if (called.name === 'report') return overlay(literal, report.parse(input), register);
        const rows = lookUp(called.name, input, shelf);
        messages.push({
          role: 'tool',
          tool_call_id: id,
          content: JSON.stringify(rows.slice(0, MAX_LOOKUP_ROWS)),
        });
      }
    }
    throw new Error('The language model never reported');
  };
}
