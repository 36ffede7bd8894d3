const BITS = 32;

function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function filledOf(words: Int32Array): number[] {
  const filled = [];
  for (let at = 0; at < words.length; at++) if (words[at] !== 0) filled.push(at);
  return filled;
}

/** Some items of one list, a bit for each. Filters are combined and counted 32 products at a time. */
export class Selection<Item> {
  private filled?: number[];

  private constructor(
    private readonly items: readonly Item[],
    private readonly words = new Int32Array(Math.ceil(items.length / BITS)),
  ) {}

  static all<Item>(items: readonly Item[]): Selection<Item> {
    const selection = new Selection(items);
    for (let place = 0; place < items.length; place++) selection.add(place);
    return selection;
  }

  /** So many selections, in which `sort` puts each item by calling `addTo`. */
  static buckets<Item>(
    items: readonly Item[],
    count: number,
    sort: (item: Item, addTo: (bucket: number) => void) => void,
  ): Selection<Item>[] {
    const buckets = Array.from({ length: count }, () => new Selection(items));
    items.forEach((item, place) => sort(item, (bucket) => buckets[bucket]?.add(place)));
    return buckets;
  }

  /** A selection for each value that the items have. */
  static byValue<Item, Value>(
    items: readonly Item[],
    valueOf: (item: Item) => Value | null,
  ): Map<Value, Selection<Item>> {
    const selections = new Map<Value, Selection<Item>>();
    items.forEach((item, place) => {
      const value = valueOf(item);
      if (value === null) return;
      if (!selections.has(value)) selections.set(value, new Selection(items));
      selections.get(value)?.add(place);
    });
    return selections;
  }

  private add(place: number): void {
    this.words[place >>> 5] = (this.words[place >>> 5] ?? 0) | (1 << place);
  }

  and({ words: other }: Selection<Item>): Selection<Item> {
    const words = this.words.slice();
    for (let at = 0; at < words.length; at++) words[at] = (words[at] ?? 0) & (other[at] ?? 0);
    return new Selection(this.items, words);
  }

  or({ words: other }: Selection<Item>): Selection<Item> {
    return new Selection(
      this.items,
      this.words.map((word, at) => word | (other[at] ?? 0)),
    );
  }

  filter(isKept: (item: Item) => unknown): Selection<Item> {
    const kept = new Selection(this.items);
    this.walk((item, place) => void (isKept(item) && kept.add(place)));
    return kept;
  }

  /** How many items it holds, or shares with another selection. */
  count({ words: other }: Selection<Item> = this): number {
    const { words } = this;
    let total = 0;
    // Most values of a filter belong to few products, so their empty words are passed over.
    for (const at of (this.filled ??= filledOf(words)))
      total += countBits((words[at] ?? 0) & (other[at] ?? 0));
    return total;
  }

  /** In the list's order. */
  take(limit = Infinity, offset = 0): Item[] {
    const taken: Item[] = [];
    this.walk((item) => taken.length >= limit || void taken.push(item), offset);
    return taken;
  }

  /** Visits the items in order, until the visitor answers true. */
  private walk(visit: (item: Item, place: number) => boolean | undefined, offset = 0): void {
    let toSkip = offset;
    for (let at = 0; at < this.words.length; at++) {
      let rest = this.words[at] ?? 0;
      if (toSkip >= BITS) [toSkip, rest] = [toSkip - countBits(rest), 0];
      for (; rest !== 0; rest &= rest - 1) {
        const place = at * BITS + BITS - 1 - Math.clz32(rest & -rest);
        if (toSkip-- <= 0 && visit(this.items[place] as Item, place)) return;
      }
    }
  }
}
