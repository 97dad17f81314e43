const fold = (text: string): string => text.normalize('NFKC').toLowerCase();

/** Finds the items whose text holds every word of a query, in any case or width. Each text is folded once. */
export function createSearch<Item>(items: readonly Item[], textOf: (item: Item) => string): (query: string) => Item[] {
  const texts = items.map((item) => fold(textOf(item)));
  return (query) => {
    const words = fold(query).split(/\s+/);
    return items.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
  };
}
