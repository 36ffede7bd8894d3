import type { Spelling } from '@/utils/chuck-names';
import type { Lexicon, ListedChuck } from './lexicon';
import { tally, type Phrase, type Sighting } from './sightings';

/** A name put together from pieces on different lines or sectors. */
export interface Assembly {
  entry: ListedChuck;
  key: string;
  /** That of the weakest piece. */
  weight: number;
  pieces: { key: string; support: number }[];
}

const MIN_WEIGHT = 0.2;

// A series that its own size follows is another model's. A serial number may follow it.
const canLead = ({ key, nextWord, isAlone }: Phrase): boolean =>
  key.length > 1 && !/^\d{1,4}(?!\d)/.test(nextWord) && (isAlone || key.length > 2 || /^[A-Z]+$/.test(key));

// A short number amid other text is a rating or a date, and a lone digit numbers a jaw.
const canEnd = ({ key, isAlone, isFirst }: Phrase): boolean =>
  key.length > 4 || (isFirst && key.length > (isAlone ? 1 : 2));

export function assemble(sightings: Sighting[], lexicon: Lexicon): Assembly[] {
  const [leads, ends] = [canLead, canEnd].map((isFit) =>
    tally(sightings, ({ phrases }) => phrases.filter(isFit).map(({ key }) => key)),
  );

  function cover(spelling: Spelling<ListedChuck>, from: number): Omit<Assembly, 'entry' | 'key'> {
    const rest = spelling.key.slice(from);
    const support = from > 0 ? (ends!.get(rest) ?? 0) : 0;
    let best = { weight: support, pieces: [{ key: rest, support }] };
    for (const at of spelling.breaks) {
      const piece = spelling.key.slice(from, at);
      const lead = leads!.get(piece) ?? 0;
      if (lead < MIN_WEIGHT || at === spelling.key.length) continue;
      const after = cover(spelling, at);
      const weight = Math.min(lead, after.weight);
      if (weight > best.weight) best = { weight, pieces: [{ key: piece, support: lead }, ...after.pieces] };
    }
    return best;
  }

  return lexicon.names.spellings
    .map((spelling) => ({ entry: spelling.entry, key: spelling.key, ...cover(spelling, 0) }))
    .filter(({ weight }) => weight >= MIN_WEIGHT);
}
