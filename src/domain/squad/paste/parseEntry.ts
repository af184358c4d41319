import { isRole } from './keywords';

/** The parts of the text of one player, such as "2. Zoë Martin (7)". Absent parts are empty. */
export interface Entry {
  name: string;
  number: string;
  /** In a numbered list, number is the list position and this is the shirt number. */
  secondNumber: string;
}

/** Longer text is not analysed, which bounds the backtracking of the patterns below. */
const MAX_ENTRY_LENGTH = 160;
const LETTER_PATTERN = /\p{L}/u;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\d]/u;
const NUMBER_SIGN = '(?:#|№|\\bn[or°º]\\.?|\\bnumber|\\bshirt)';
const NUMBER = '(\\d+(?:\\.\\d+)?)';
const LEADING_NUMBER_PATTERN = new RegExp(`^${NUMBER_SIGN}? ?${NUMBER}[号番]?`, 'i');
const TRAILING_NUMBER_PATTERN = new RegExp(`(?:${NUMBER_SIGN} ?)?${NUMBER}[号番]?$`, 'i');
const NUMBER_CELL_PATTERN = new RegExp(`^['(]?${NUMBER_SIGN}? ?(-?\\d+(?:[.,]\\d+)?)[.)]?$`, 'i');
const CONTACT_PATTERN = /[^\s@]+@[^\s@]+\.\w+|\+?\(?\d{3,}\)?[ -]?\d{3}[\d -]*\d|\+\d[\d -]{6,}\d/g;
const BRACKETS_PATTERN = /[([]([^()[\]]*)[)\]]/g;
/** A ticked checkbox, or the abbreviation of captain. */
const BRACKETED_MARK_PATTERN = /^[xc]?$/i;

export function hasLetter(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

/** Returns the number that is the whole of cell ("#7" gives "7"), or null. */
export function findCellNumber(cell: string): string | null {
  return NUMBER_CELL_PATTERN.exec(cell)?.[1] ?? null;
}

/** Removes bullets, emoji, quotes and punctuation from both ends of text. */
export function trimDecoration(text: string): string {
  const characters = Array.from(text);
  const isWordCharacter = characters.map(character => WORD_CHARACTER_PATTERN.test(character));
  const start = isWordCharacter.indexOf(true);
  const end = isWordCharacter.lastIndexOf(true) + 1;
  const trimmedText = start === -1 ? '' : characters.slice(start, end).join('');
  return trimmedText + getClosingCharacter(trimmedText, characters[end]);
}

/** Returns nextCharacter if it belongs to the name: "Sam B." or "Robert (Bobby)". */
function getClosingCharacter(name: string, nextCharacter: string | undefined): string {
  const isAbbreviation = nextCharacter === '.' && /[ .](?:[^\s\d]|[JS]n?r)$/.test(name);
  const isOpenBracket = nextCharacter === ')' && /\([^)]*$/.test(name);
  const isOpenQuote = nextCharacter === '"' && /^[^"]*"[^"]*$/.test(name);
  return isAbbreviation || isOpenBracket || isOpenQuote ? nextCharacter : '';
}

/** Removes brackets around roles and numbers: "Zoë (7, GK)" becomes "Zoë 7". */
function unwrapBrackets(text: string): string {
  return text.replace(BRACKETS_PATTERN, (brackets, content: string) => {
    const parts = content
      .split(',')
      .map(part => part.trim())
      .filter(part => !isRole(part) && !BRACKETED_MARK_PATTERN.test(part));
    return parts.every(part => findCellNumber(part) !== null) ? ` ${parts.join(' ')} ` : brackets;
  });
}

function isRoleBesideName(roleWords: string[], nameWords: string[]): boolean {
  return isRole(roleWords.join(' ')) && nameWords.some(hasLetter);
}

/** Removes a position or role of one or two words from the start and the end of text. */
function removeRoles(text: string): string {
  let words = text.split(' ');
  for (const wordCount of [2, 1]) {
    if (isRoleBesideName(words.slice(-wordCount), words.slice(0, -wordCount))) {
      words = words.slice(0, -wordCount);
    }
    if (isRoleBesideName(words.slice(0, wordCount), words.slice(wordCount))) {
      words = words.slice(wordCount);
    }
  }
  return trimDecoration(words.join(' '));
}

export function parseEntry(text: string): Entry {
  if (text.length > MAX_ENTRY_LENGTH) {
    return { name: text, number: '', secondNumber: '' };
  }
  const plainText = unwrapBrackets(text.replace(CONTACT_PATTERN, ' ')).replace(/\s+/g, ' ');
  let name = removeRoles(trimDecoration(plainText));
  const numbers: string[] = [];
  for (const pattern of [LEADING_NUMBER_PATTERN, LEADING_NUMBER_PATTERN, TRAILING_NUMBER_PATTERN]) {
    const number = pattern.exec(name)?.[1];
    if (number !== undefined) {
      numbers.push(number);
      name = removeRoles(trimDecoration(name.replace(pattern, '')));
    }
  }
  const [number = '', secondNumber = ''] = numbers;
  return { name, number, secondNumber };
}
