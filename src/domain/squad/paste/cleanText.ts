import { convertToAsciiDigits } from '../../text/fields';

/** Excludes the zero-width joiner and non-joiner, which are part of Persian and Indic names. */
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const CONTROL_PATTERN = /(?![\t\n])\p{Cc}/gu;
/** Code fences, and the asterisks of bold text and bullets. */
const MARKDOWN_PATTERN = /^```[a-z]*$|\*/gm;
const EMOJI_MODIFIER_PATTERN = /\ufe0f|\u20e3/g;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const NON_ASCII_SPACE_PATTERN = /[^\S\n\t]/g;
const FULL_WIDTH_ASCII_PATTERN = /[\uff01-\uff5e]/g;

/** Matches "[09/01/2027, 18:02] Sam: " and "9/1/27, 6:02 pm - Sam: " at the start of a line. */
const CHAT_PREFIX_PATTERN =
  /^(?:\[[^\]\n]*\d:\d\d[^\]\n]*\]|[\d/.]+,? \d\d?:\d\d(?: ?[ap]m)? -) [^:\n]+:/gim;

/** How a spreadsheet can format the number 7: "7.00E+00", "7.0" and "7,0". */
const SCIENTIFIC_NUMBER_PATTERN = /\b\d(?:[.,]\d+)?e[+-]\d\d?\b/gi;
const POINT_ZERO_PATTERN = /(\d)\.0+(?![./:-]?\d)/g;
/** Requires a boundary other than a comma on both sides, because "Zoë,7,0" has three cells. */
const COMMA_ZERO_PATTERN = /((?:^|[\s;|("#])\d+),0+(?=$|[\s;|)"])/g;

function simplifyNumbers(text: string): string {
  return text
    .replace(SCIENTIFIC_NUMBER_PATTERN, number => String(Number(number.replace(',', '.'))))
    .replace(POINT_ZERO_PATTERN, '$1')
    .replace(COMMA_ZERO_PATTERN, '$1');
}

/** Returns text with one spelling of line breaks, spaces, numbers and list punctuation. */
export function cleanText(text: string): string {
  const plainText = convertToAsciiDigits(text.normalize('NFC'))
    .replace(INVISIBLE_PATTERN, '')
    .replace(EMOJI_MODIFIER_PATTERN, '')
    .replace(/🔟/g, '10')
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CONTROL_PATTERN, '')
    .replace(MARKDOWN_PATTERN, '')
    .replace(NON_ASCII_SPACE_PATTERN, ' ')
    .replace(FULL_WIDTH_ASCII_PATTERN, character => character.normalize('NFKC'))
    .replace(/[、،]/g, ',')
    .replace(CHAT_PREFIX_PATTERN, '');
  return simplifyNumbers(plainText);
}
