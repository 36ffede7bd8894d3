import { ApiError } from '@/api/contract/errors';
import type { PlateReading } from '@/api/contract/plates';
import { DAY_MS } from '@/utils/moscow-time';
import type { Fitment, Shelf } from '../../fitment';
import type { Plates } from '../../plates';
import type { Platform } from '../../platform/platform';
import type { LanguageModelConfig } from '../environment';
import { advise } from './advise';

import { createInterpreter } from './language-model';
import type { Answer, Memory, Request } from './request';
import { understand } from './understand';

export interface Question {
  buyerId: string;
  text: string;
  photoId: string | null;
}

/** Not for use inside a transaction. */
export type Consult = (question: Question, memory: Memory) => Promise<Answer>;

const MEMORY_MS = DAY_MS;
const MAX_TIMES_ASKED = 2;
const PHOTOS_READ = { name: 'chat-photos', max: 30, perMinutes: 60 };
const MODEL_CALLS = { name: 'chat-language-model', max: 60, perMinutes: 60 };

const UNREAD = 'Не удалось уверенно прочитать маркировку на фото.';

/** A photo speaks of a chuck of its own, so the remembered one never stands in for it. */
function withPhoto(request: Request, reading: PlateReading | null): Request {
  const read = reading?.chuckModelId ? [reading.chuckModelId] : [];
  const isAboutGoods = request.topic !== 'for_manager' && (request.topic !== 'unclear' || read.length > 0);
  return {
    ...request,
    topic: isAboutGoods ? 'goods' : request.topic,
    modelIds: [...new Set([...request.modelIds, ...read])],
    guessIds: [...request.guessIds, ...(reading?.candidates ?? []).map(({ id }) => id)],
    mayChangeChuck: true,
  };
}

/** Asking the same thing a third time would help nobody. */
function withoutLoop(answer: Answer, { lastQuestion }: Memory): Answer {
  if (answer.needsManager || !answer.memory.asked) return answer;
  const text = answer.text + JSON.stringify(answer.memory.wish);
  const times = lastQuestion?.text === text ? lastQuestion.times + 1 : 1;
  return times > MAX_TIMES_ASKED
    ? {
        text: 'У меня не получается определить патрон. Передаю вопрос менеджеру.',
        needsManager: true,
        memory: {},
      }
    : { ...answer, memory: { ...answer.memory, lastQuestion: { text, times } } };
}

export function createConsultant(
  { clock, limits, log }: Platform,
  languageModel: LanguageModelConfig | null,
  { fitment, plates }: { fitment: Fitment; plates: Plates },
): Consult {
  const interpret = languageModel && createInterpreter(languageModel);

  async function readText({ text, buyerId }: Question, memory: Memory, shelf: Shelf): Promise<Request> {
    const literal = understand(text, memory, shelf.register);
    // Orders, money and complaints go to a manager anyway, and are where personal details turn up.
    if (
      !interpret ||
      text === '' ||
      literal.topic === 'for_manager' ||
      !(await limits.allows(MODEL_CALLS, buyerId))
    )
      return literal;
    return interpret(text, literal, memory, shelf).catch((error: unknown) => {
      // A parser's message may quote the reply, and so the buyer.
      const reason = error instanceof Error && (error.name === 'Error' ? error.message : error.name);
      log.warn({ reason }, 'the language model failed, and the built-in consultant answers');
      return literal;
    });
  }

  async function readPhoto(photoId: string, buyerId: string): Promise<PlateReading | null> {
    if (!(await limits.allows(PHOTOS_READ, buyerId))) return null;
    return plates.readStored(photoId).catch((error: unknown) => {
      if (error instanceof ApiError) return null;
      throw error;
    });
  }

  return async (question, stored) => {
    const now = clock.now();
    const memory = now.getTime() - Date.parse(stored.at ?? '') < MEMORY_MS ? stored : {};
    const shelf = await fitment.shelf();
    const { photoId, buyerId } = question;
    const [read, reading] = await Promise.all([
      readText(question, memory, shelf),
      photoId ? readPhoto(photoId, buyerId) : null,
    ]);
    const request = photoId ? withPhoto(read, reading) : read;
    const answer = withoutLoop(advise(request, memory, shelf), memory);
    const isUnread = photoId && request.topic === 'goods' && request.modelIds.length === 0;
    return {
      ...answer,
      text: isUnread ? `${UNREAD} ${answer.text}` : answer.text,
      memory: { ...answer.memory, at: now.toISOString() },
    };
  };
}
