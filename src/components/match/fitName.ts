import { clampNumber } from '../../domain/shared/clampNumber';
import { countCharacters } from '../../domain/text/text';

/** A run without a line break opportunity. Chinese, Japanese and Korean break at any character. */
const WORD_PATTERN = /[^\s\u2e80-\ud7af]+/g;

interface NameBox {
  width: number;
  /** An upper estimate of the font's mean character width, per font size. */
  characterWidthEm: number;
  minFontSize: number;
  maxFontSize: number;
}

export interface NameFit {
  fontSize: number;
  numberOfLines: 1 | 2;
}

export function getLongestWordLength(text: string): number {
  return Math.max(1, ...(text.match(WORD_PATTERN) ?? []).map(countCharacters));
}

/** Returns the length of the longer line when name is split at the most balanced space. */
function getBalancedLineLength(name: string): number {
  const words = name.split(' ');
  const lineLengths = words.map((_, index) =>
    Math.max(
      countCharacters(words.slice(0, index).join(' ')),
      countCharacters(words.slice(index).join(' ')),
    ),
  );
  return Math.min(...lineLengths);
}

/**
 * Returns the largest font size at which name fits on two lines. If a word is too wide even at
 * minFontSize, numberOfLines is 1, so that the word is truncated instead of split.
 */
export function fitName(name: string, box: NameBox): NameFit {
  const { width, characterWidthEm, minFontSize, maxFontSize } = box;
  const fittedFontSize = width / (characterWidthEm * getBalancedLineLength(name));
  const longestWordWidth = getLongestWordLength(name) * characterWidthEm * minFontSize;
  return {
    fontSize: clampNumber(fittedFontSize, minFontSize, maxFontSize),
    numberOfLines: longestWordWidth > width ? 1 : 2,
  };
}
