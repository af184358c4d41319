/** Returns text in the form that is stored: trimmed and in Unicode NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Returns the length that limits apply to: the code point count of the normalized text. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns the normalized text, cut to at most maxLength code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(normalizeText(text)).slice(0, maxLength).join('').trimEnd();
}

/** Letters and punctuation that NFKD does not decompose, mapped to what users type for them. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '–': '-',
};
const SEARCH_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

/** Returns a comparison key that ignores letter case, accents and repeated white space. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SEARCH_EQUIVALENT_PATTERN, character => SEARCH_EQUIVALENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns for example "1 match" or "2 matches". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
