import Piscina from 'piscina';
import { ApiError } from '@/api/contract/errors';
import { toStoredJpeg } from '../platform/photo-decoding';
import { createLexicon, type Lexicon, type ListedChuck } from './naming/lexicon';
import { createOcr, type Ocr } from './ocr/lines';
import { loadModels, type ModelOptions } from './ocr/models';
import { decodePhoto } from './photo';
import { readMarking } from './read-marking';
import type { Task, TaskResult } from './reader';

let ocr: Ocr | undefined;
let known: { register: string; lexicon: Lexicon } | undefined;

function lexiconOf(register: string): Lexicon {
  if (known?.register !== register) {
    known = { register, lexicon: createLexicon(JSON.parse(register) as ListedChuck[]) };
  }
  return known.lexicon;
}

export default async function read({ bytes, register, keepsPhoto }: Task): Promise<TaskResult> {
  ocr ??= createOcr(await loadModels(Piscina.workerData as ModelOptions));
  const started = performance.now();
  try {
    const { grey, colour } = await decodePhoto(bytes);
    const [jpeg, reading] = await Promise.all([
      keepsPhoto ? toStoredJpeg(colour) : new Uint8Array(),
      readMarking(grey, ocr, lexiconOf(register)),
    ]);
    return { reading, jpeg, ms: Math.round(performance.now() - started) };
  } catch (error) {
    // An error loses its class and its code on the way out of a thread.
    if (error instanceof ApiError) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
