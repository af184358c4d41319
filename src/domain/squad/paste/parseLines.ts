import { createExcludedRow, type ImportRow } from './importRow';
import { hasNoteWord, isGroupLabel, isHeadingText, isRole } from './keywords';
import { type Entry, findCellNumber, hasLetter, parseEntry, trimDecoration } from './parseEntry';

/** A player's entry, or the text of a line that is not a player. */
type ParsedItem = Entry | string;

const MAX_NAME_WORD_COUNT = 7;
const DATE_TIME_OR_LINK_PATTERN =
  /\d:\d\d|\b\d\d?(?:\.\d\d)? ?[ap]m\b|\d[/.-]\d\d?[/.-]\d|\d\/\d|\b20\d\d\b|\d(?:st|nd|rd|th)\b|:\/\//i;
const WEEKDAY_LINE_PATTERN = /^(?:mon|tues|wednes|thurs|fri|satur|sun)day(?:$|\W+\d)/i;
/** Matched in upper case only, because "Ko" is a name. */
const KICK_OFF_PATTERN = /^K\.?O\.? \d/;
const LABELLED_LINE_PATTERN = /^([^:\d]+(?:\(\d+\)|\bU?\d+s?)?) ?:(.+)$/;
/** Splits at list punctuation and at "and", except inside brackets. */
const ENTRY_SEPARATOR_PATTERN = /(?:[,;|\t•·]| \/ | and | & )(?![^(]{0,40}\))/;

/** Returns true if text is a title, a heading or a message rather than a player. */
export function isNote(text: string): boolean {
  const { name } = parseEntry(text);
  return (
    /[:!?]_?$/.test(text) ||
    DATE_TIME_OR_LINK_PATTERN.test(text) ||
    KICK_OFF_PATTERN.test(text) ||
    WEEKDAY_LINE_PATTERN.test(trimDecoration(text)) ||
    name.includes(':') ||
    name.split(' ').length > MAX_NAME_WORD_COUNT ||
    hasNoteWord(name) ||
    isRole(name) ||
    isHeadingText(name)
  );
}

/** Returns the players of a line such as "Subs: Ava, Priya", or line if it has no such label. */
function removeGroupLabel(line: string): string {
  const [, label = '', content = ''] = LABELLED_LINE_PATTERN.exec(line) ?? [];
  const isList = content.split(ENTRY_SEPARATOR_PATTERN).length > 2 && !hasNoteWord(label);
  return hasLetter(content) && (isList || isGroupLabel(trimDecoration(label))) ? content : line;
}

/** Splits a line into the texts of its players. A number or role stays with its name. */
function splitEntries(line: string): string[] {
  const parts = line.split(ENTRY_SEPARATOR_PATTERN).map(part => part.trim());
  const entries: string[] = [];
  for (const part of parts.filter(text => hasLetter(text) || /\d/.test(text))) {
    const previous = entries[entries.length - 1];
    if (previous !== undefined && isSamePlayer(previous, part)) {
      entries[entries.length - 1] = `${previous} ${part}`;
    } else {
      entries.push(part);
    }
  }
  return entries;
}

function isSamePlayer(previousText: string, text: string): boolean {
  const previous = parseEntry(previousText);
  if (findCellNumber(text) !== null) {
    return previous.number === '';
  }
  return previous.name === '' || parseEntry(text).name === '' || isRole(text);
}

function parseLine(line: string): ParsedItem[] {
  if (!hasLetter(line)) {
    return findCellNumber(line) === null ? [] : [parseEntry(line)];
  }
  const texts = splitEntries(removeGroupLabel(line));
  const [firstText = ''] = texts;
  if (isNote(firstText) || texts.filter(isNote).length * 2 >= texts.length) {
    return [line];
  }
  return texts.map(text => (isNote(text) ? text : parseEntry(text)));
}

/** Returns true if the first line stands apart from a block in which every line has a number. */
function hasTitleLine([firstLine = '', secondLine, ...blockLines]: string[]): boolean {
  return (
    secondLine === '' &&
    blockLines.length >= 2 &&
    !/\d/.test(firstLine) &&
    blockLines.every(line => /\d/.test(line))
  );
}

/**
 * Returns true if the first numbers are list positions, as in "1. Zoë (7)", "2. Ana": they count
 * from 1, possibly again in each section, and some entry has a second number.
 */
function isNumberedList(entries: Entry[]): boolean {
  const positions = entries
    .filter(({ number }) => number !== '')
    .map(({ number }) => Number(number));
  return (
    entries.some(({ secondNumber }) => secondNumber !== '') &&
    positions.every((position, index) => position === 1 || position - 1 === positions[index - 1])
  );
}

function createRows(items: ParsedItem[]): ImportRow[] {
  const hasPositions = isNumberedList(items.filter(item => typeof item !== 'string'));
  return items.map(item =>
    typeof item === 'string'
      ? createExcludedRow(item)
      : {
          name: item.name,
          number: hasPositions ? item.secondNumber : item.number,
          isIncluded: true,
        },
  );
}

/** Parses free text with one or several players on each line. */
export function parseLines(text: string): ImportRow[] {
  const lines = text
    .trim()
    .split('\n')
    .map(line => line.trim());
  const hasTitle = hasTitleLine(lines);
  return createRows(
    lines.flatMap((line, index) => (hasTitle && index === 0 ? [line] : parseLine(line))),
  );
}
