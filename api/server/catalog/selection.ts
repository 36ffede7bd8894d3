const BITS = 32;

function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Some items of one list, a bit for each. Filters are combined and counted 32 products at a time. */
export class Selection<Item> {
  private constructor(
    private readonly items: readonly Item[],
    private readonly words = new Int32Array(Math.ceil(items.length / BITS)),
  ) {}

  static where<Item>(items: readonly Item[], isIn: (item: Item) => unknown): Selection<Item> {
    const selection = new Selection(items);
    items.forEach((item, place) => isIn(item) && selection.add(place));
    return selection;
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

  /** How many items it holds, or shares with another selection. */
  count({ words: other }: Selection<Item> = this): number {
    const { words } = this;
    let total = 0;
    for (let at = 0; at < words.length; at++) {
      const shared = (words[at] ?? 0) & (other[at] ?? 0);
      if (shared !== 0) total += countBits(shared);
    }
    return total;
  }

  /** In the list's order. */
  take(limit = Infinity, offset = 0): Item[] {
    const taken: Item[] = [];
    let toSkip = offset;
    for (let at = 0; at < this.words.length && taken.length < limit; at++) {
      for (let rest = this.words[at] ?? 0; rest !== 0 && taken.length < limit; rest &= rest - 1) {
        const lowestBit = BITS - 1 - Math.clz32(rest & -rest);
        if (toSkip-- <= 0) taken.push(this.items[at * BITS + lowestBit] as Item);
      }
    }
    return taken;
  }
}
