import { LRUCache } from 'lru-cache';
import { searchTermsOf } from './search';
import { Selection } from './selection';
import type { ProductRow } from './tables';

type Products = Selection<ProductRow>;

const BUCKET_BITS = 9;
const REMEMBERED_WORDS = 500;

/** Hashes every run of three letters. */
function eachTrigram(text: string, visit: (bucket: number) => void): void {
  for (let at = 2; at < text.length; at++) {
    const trigram = (text.charCodeAt(at - 2) << 20) ^ (text.charCodeAt(at - 1) << 10) ^ text.charCodeAt(at);
    visit(Math.imul(trigram, 0x9e3779b1) >>> (32 - BUCKET_BITS));
  }
}

/** Gives the function that keeps the products whose name, article or barcodes hold every word of a query. */
export function createWordIndex(rows: readonly ProductRow[]): (query: string, within: Products) => Products {
  const all = Selection.all(rows);
  let buckets: Products[] | undefined;

  /** Trigrams share buckets, so they only narrow down which texts are read. */
  function holding(piece: string): Products {
    buckets ??= Selection.buckets(rows, 2 ** BUCKET_BITS, (row, addTo) => eachTrigram(row.searchText, addTo));
    let candidates = all;
    eachTrigram(piece, (bucket) => (candidates = candidates.and(buckets?.[bucket] ?? all)));
    return candidates.filter(({ searchText }) => searchText.includes(piece));
  }
  const pieces = new LRUCache<string, Products>({ max: REMEMBERED_WORDS, memoMethod: holding });

  return (query, within) =>
    searchTermsOf(query)
      .map((spellings) => spellings.map((piece) => pieces.memo(piece)).reduce((one, other) => one.or(other)))
      .reduce((left, ofWord) => left.and(ofWord), within);
}
