/** Words that a query may add or omit, as in "prueba de azúcar" for "azúcar". */
const STOP_WORDS = new Set(
  `al de del el en la las los mi para por un una y and for in my of the
   analisis estudio estudios examen examenes prueba pruebas test tests`.split(
    /\s+/,
  ),
);

const NO_MATCH = 255;

interface IndexedWord {
  literal: string;
  phonetic: string;
  occurrences: {itemIndex: number; tier: number}[];
}

/** An inverted index: a keystroke scans the distinct words instead of every item's text. */
export interface SearchIndex<Item> {
  items: readonly Item[];
  words: IndexedWord[];
}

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
function encodePhonetically(word: string): string {
  return word
    .replace(/z|c(?=[ei])/g, 's')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/qu|k/g, 'c')
    .replace(/v/g, 'b')
    .replace(/h/g, '')
    .replace(/([a-z])\1/g, '$1');
}

const splitWords = (text: string) =>
  normalizeText(text).split(' ').filter(Boolean);

/** `getTiers` returns an item's searchable texts, the most relevant first. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTiers: (item: Item) => string[],
): SearchIndex<Item> {
  const words = new Map<string, IndexedWord>();
  items.forEach((item, itemIndex) =>
    getTiers(item).forEach((text, tier) => {
      for (const literal of splitWords(text)) {
        let word = words.get(literal);
        if (!word) {
          word = {
            literal,
            phonetic: encodePhonetically(literal),
            occurrences: [],
          };
          words.set(literal, word);
        }
        word.occurrences.push({itemIndex, tier});
      }
    }),
  );
  return {items, words: [...words.values()]};
}

/** Returns the word prefixes to look for, without their plural endings. */
function parseQuery(query: string): string[] {
  const words = splitWords(query);
  const keywords = words.filter(word => !STOP_WORDS.has(word));
  return (keywords.length > 0 ? keywords : words).map(word =>
    word.length > 4 ? word.replace(/e?s$/, '') : word,
  );
}

/** An item's tier is that of the prefix which it matches least relevantly. */
function findMatches<Item>(
  {items, words}: SearchIndex<Item>,
  prefixes: string[],
  spelling: 'literal' | 'phonetic',
): Item[] {
  let itemTiers = new Uint8Array(items.length);
  for (const prefix of prefixes) {
    const nextTiers = new Uint8Array(items.length).fill(NO_MATCH);
    for (const word of words) {
      if (word[spelling].startsWith(prefix)) {
        for (const {itemIndex, tier} of word.occurrences) {
          nextTiers[itemIndex] = Math.min(
            nextTiers[itemIndex],
            Math.max(tier, itemTiers[itemIndex]),
          );
        }
      }
    }
    itemTiers = nextTiers;
  }
  const matchesByTier: Item[][] = [];
  itemTiers.forEach((tier, itemIndex) => {
    if (tier !== NO_MATCH) {
      (matchesByTier[tier] ??= []).push(items[itemIndex]);
    }
  });
  return matchesByTier.flat();
}

/**
 * Returns the items in which every query word starts a word, by tier and then in index order.
 * When there are none, it accepts words that sound the same.
 */
export function searchItems<Item>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  const prefixes = parseQuery(query);
  const matches = findMatches(index, prefixes, 'literal');
  const phoneticPrefixes = prefixes.map(encodePhonetically);
  // A silent "h" encodes to nothing, which would match every word.
  return matches.length > 0 || phoneticPrefixes.includes('')
    ? matches
    : findMatches(index, phoneticPrefixes, 'phonetic');
}
