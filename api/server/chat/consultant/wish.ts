import { JAW_TYPES, type Subtype } from '@/api/contract/products';
import type { JawType, PartType, Wish } from './request';
import { GOODS_WORDS, NEGATION, type GoodsWord } from './vocabulary';

const SUBTYPES_OF: Partial<Record<GoodsWord, Subtype[]>> = {
  basic: ['basic'],
  tall: ['tall_h38', 'tall_h60', 'tall_h80'],
  pin: ['pin'],
  wide: ['wide'],
  extended: ['extended'],
};

const PARTS_OF: Partial<Record<GoodsWord, PartType[]>> = {
  tnut: ['tnut'],
  screw: ['screw'],
  fasteners: ['tnut', 'screw'],
  boring_fixture: ['boring_fixture'],
};

const STARTS_CLAUSE = /^(и|или|либо|а|плюс|также)$/;
const NAMES_PURPOSE = /^(для|к|ко|под|от|на|раст[оа]ч\S+|креплени\S+)$/;

const unique = <Item>(items: Item[]): Item[] => [...new Set(items)];

export function goodsWordOf(word: string): GoodsWord | undefined {
  return (Object.keys(GOODS_WORDS) as GoodsWord[]).find((name) => GOODS_WORDS[name].test(word));
}

/** The types that one run of adjectives describes: «секторные алюминиевые» is one kind, not two. */
function jawTypesOf(said: GoodsWord[]): JawType[] {
  const has = (word: GoodsWord): boolean => said.includes(word);
  if (has('sector')) {
    if (has('aluminium') === has('steel')) return ['aluminium_sector', 'steel_sector'];
    return [has('steel') ? 'steel_sector' : 'aluminium_sector'];
  }
  const types: JawType[] = has('hardened') ? ['hardened'] : [];
  if (has('aluminium')) return [...types, 'aluminium'];
  if (has('soft') || (types.length === 0 && said.some((word) => SUBTYPES_OF[word])))
    return ['soft', ...types];
  return types.length === 0 && has('steel') ? ['soft', 'hardened', 'steel_sector'] : types;
}

/** The goods that these words ask for. Null when they name none. */
export function readWish(words: string[]): Wish | null {
  const clauses: GoodsWord[][] = [[]];
  const refused: GoodsWord[] = [];
  const parts: PartType[] = [];
  let wantsJaws = false;
  let isPurpose = false;

  for (const [at, word] of words.entries()) {
    const meaning = goodsWordOf(word);
    const isRefused =
      NEGATION.test(words[at - 1] ?? '') || /^не (нуж|надо)/.test(words.slice(at + 1, at + 3).join(' '));
    if (STARTS_CLAUSE.test(word)) clauses.push([]);
    // In «винты для сырых кулачков» the jaws are not what is asked for.
    if (STARTS_CLAUSE.test(word) || NAMES_PURPOSE.test(word))
      isPurpose = NAMES_PURPOSE.test(word) && parts.length > 0;
    if (!meaning) continue;
    if (isRefused) refused.push(meaning);
    else if (PARTS_OF[meaning]) parts.push(...PARTS_OF[meaning]);
    else {
      clauses.at(-1)?.push(meaning);
      wantsJaws ||=
        !isPurpose && (meaning === 'jaws' || !PARTS_OF[goodsWordOf(words[at + 1] ?? '') ?? 'jaws']);
    }
  }

  const refusedTypes = refused.filter((word) => !SUBTYPES_OF[word]).flatMap((word) => jawTypesOf([word]));
  if (refused.includes('aluminium')) refusedTypes.push('aluminium_sector');
  if (!wantsJaws && parts.length === 0 && refusedTypes.length === 0) return null;
  const named = unique(clauses.flatMap(jawTypesOf));
  const allowed = named.length === 0 && refusedTypes.length > 0 ? JAW_TYPES : named;
  return {
    wantsJaws: wantsJaws || parts.length === 0,
    jawTypes: allowed.filter((type) => !refusedTypes.includes(type)),
    subtypes: unique(clauses.flat().flatMap((word) => SUBTYPES_OF[word] ?? [])),
    parts: unique(parts),
  };
}
