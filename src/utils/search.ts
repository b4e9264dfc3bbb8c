/** Words that a query may add or omit, as in "prueba de azúcar" for "azúcar". */
const STOP_WORDS = new Set(
  `al de del el en la las los mi para por un una y and for in my of the
   analisis estudio estudios examen examenes prueba pruebas test tests`.split(
    /\s+/,
  ),
);

interface SearchEntry<Item> {
  item: Item;
  /** Cumulative text per relevance tier, with a space before every word. */
  tiers: string[];
  phoneticText: string;
}

export type SearchIndex<Item> = SearchEntry<Item>[];

/** Returns lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Sorts without `localeCompare`, for which Hermes calls into the platform on every comparison. */
export function sortByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({item, key: normalizeText(getText(item))}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({item}) => item);
}

/** Merges the letters that sound alike in Mexican Spanish, so "glucoza" equals "glucosa". */
function encodePhonetically(normalizedText: string): string {
  return normalizedText
    .replace(/z|c(?=[ei])/g, 's')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/qu|k/g, 'c')
    .replace(/v/g, 'b')
    .replace(/h/g, '')
    .replace(/([a-z])\1/g, '$1');
}

/** `getTiers` returns an item's searchable texts, the most relevant first. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTiers: (item: Item) => string[],
): SearchIndex<Item> {
  return items.map(item => {
    let text = '';
    const tiers = getTiers(item).map(
      tier => (text += ` ${normalizeText(tier)}`),
    );
    return {item, tiers, phoneticText: encodePhonetically(text)};
  });
}

/** Returns word prefixes, each with its leading space and without a plural ending. */
function parseQuery(query: string): string[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  const keywords = words.filter(word => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map(
    word => ` ${word.length > 4 ? word.replace(/e?s$/, '') : word}`,
  );
}

/** Returns the items in which every query word starts a word, by tier and then in index order. */
export function searchItems<Item>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  const prefixes = parseQuery(query);
  const matchesByTier: Item[][] = [];
  for (const {item, tiers} of index) {
    const tierIndex = tiers.findIndex(text =>
      prefixes.every(prefix => text.includes(prefix)),
    );
    if (tierIndex >= 0) {
      (matchesByTier[tierIndex] ??= []).push(item);
    }
  }
  if (matchesByTier.length > 0) {
    return matchesByTier.flat();
  }
  const phoneticPrefixes = prefixes.map(encodePhonetically);
  return index
    .filter(({phoneticText}) =>
      phoneticPrefixes.every(
        prefix => prefix.length > 1 && phoneticText.includes(prefix),
      ),
    )
    .map(({item}) => item);
}
