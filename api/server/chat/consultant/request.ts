import type { JAW_TYPES, Subtype } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import type { FitKey } from '@/utils/fit/mounting';

export type JawType = (typeof JAW_TYPES)[number];
export const PART_TYPES = ['tnut', 'screw', 'boring_fixture'] as const;
export type PartType = (typeof PART_TYPES)[number];

/** The goods that a buyer asks for. */
export interface Wish {
  wantsJaws: boolean;
  /** Empty for any. Without `wantsJaws`, the jaws that the screws or the ring are for. */
  jawTypes: JawType[];
  /** Narrows the soft jaws. */
  subtypes: Subtype[];
  parts: PartType[];
  pitch?: 'P60' | 'P90';
  screwLengthMm?: number;
  inStockOnly?: boolean;
}

/** What a buyer says of the chuck's size and mounting. */
export type Measured = Omit<ChuckRef, 'chuckModelId'>;

/** One message, as the built-in rules or a language model understood it. */
export interface Request {
  topic: 'goods' | 'for_manager' | 'greeting' | 'thanks' | 'unclear' | 'model_unknown';
  wish: Wish | null;
  /** The register's models that the message names in full. */
  modelIds: string[];
  /** Models that it may mean. The buyer must pick one before any product is shown. */
  guessIds: string[];
  brands: string[];
  measured: Measured;
  /** Words that look like an article, or like a model that the register lacks. */
  codes: string[];
  /** The message may be about another chuck than the remembered one. */
  mayChangeChuck: boolean;
}

/** What the consultant carries from one message to the next. */
export interface Memory {
  modelId?: string;
  brand?: string;
  measured?: Measured;
  wish?: Wish;
  /** The question that is open. */
  asked?: 'model' | FitKey;
  /** The question's text, so that a third try at it goes to a manager. */
  lastQuestion?: { text: string; times: number };
  at?: string;
}

export interface Answer {
  text: string;
  productIds?: string[];
  chuck?: ChuckRef;
  choices?: string[];
  needsManager?: boolean;
  memory: Memory;
}
