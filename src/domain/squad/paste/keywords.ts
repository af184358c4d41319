import { createSearchKey } from '../../text/text';

export type ColumnKind = 'name' | 'firstName' | 'lastName' | 'shirtNumber' | 'number';

/** Column headings in the form that createKeyword returns, separated by commas. */
const HEADINGS: Record<ColumnKind, string> = {
  name: `name, names, full name, fullname, player, players, player name, playername, players name,
    child, child name, childs name, member, athlete, spieler, spielerin, nombre, jugador, jugadora,
    nom, joueur, joueuse, nome, jogador, giocatore, naam, speler, navn, namn, имя, игрок, 姓名, 名前, 氏名, الاسم`,
  firstName: `first, first name, firstname, forename, given name, player first name, vorname, prenom,
    voornaam`,
  lastName: `last, last name, lastname, surname, family name, player last name, nachname, apellido,
    apellidos, cognome, sobrenome, achternaam, фамилия`,
  shirtNumber: `shirt, shirt no, shirt number, shirtnumber, squad no, squad number, jersey, jersey no,
    jersey number, kit no, kit number, player no, player number, trikot, trikotnummer, ruckennummer,
    dorsal, maillot, maglia, camisa, rugnummer, 背番号`,
  number: 'no, nr, num, number, numbers, n, nummer, numero, номер, 号码, 番号, الرقم',
};

const ROLE_WORDS = `goalkeepers?|keepers?|goalie|goal|defenders?|defen[cs]e|midfielders?|midfield|
  forwards?|strikers?|wingers?|attackers?|attack|(?:left|right|cent(?:re|er)|full|wing)[ -]?(?:back|wing|mid)|
  (?:vice[ -]?)?captain|capt|subs?|substitutes?|bench|reserves?|starters?|starting|gk`;

/** Matched in upper case only, because in lower case some are names or parts of names. */
const POSITION_CODE_PATTERN =
  /^(?:GK|DF|DEF|CB|LB|RB|LWB|RWB|MF|MID|CM|CDM|CAM|DM|LM|RM|FW|FWD|ATT|ST|CF|LW|RW|VC)$/;

const LIST_TITLE_WORDS = 'squad|team|teamsheet|roster|line[ -]?up|players|list|xi';

const NOTE_WORDS = `vs|fc|afc|u-?\\d\\d?s?|under[ -]?\\d\\d?s?|season|match|game|training|tournament|coach|coaches|
  manager|referee|venue|kick[ -]?off|meet|bring|please|thanks|thank|cheers|regards|hello|everyone|total|
  today|tomorrow|tonight|exported|generated|updated|sent from|see you|good luck|hi all|hey all`;

function createAlternation(words: string): string {
  return `(?:${words.replace(/\n\s*/g, '')})`;
}

const ROLE_PATTERN = new RegExp(`^${createAlternation(ROLE_WORDS)}$`, 'i');
const GROUP_LABEL_PATTERN = new RegExp(
  `\\b${createAlternation(`${ROLE_WORDS}|${LIST_TITLE_WORDS}`)}\\b`,
  'i',
);
const NOTE_PATTERN = new RegExp(
  `(?:^|[\\s(])${createAlternation(`${NOTE_WORDS}|${LIST_TITLE_WORDS}`)}(?=$|[\\s.,:;!)])`,
  'i',
);

const COLUMN_KINDS_BY_HEADING = new Map(
  (Object.keys(HEADINGS) as ColumnKind[]).flatMap(kind =>
    HEADINGS[kind].split(',').map(heading => [createKeyword(heading), kind] as const),
  ),
);

/** Returns text without case, accents and punctuation: "Shirt_#" becomes "shirt no". */
function createKeyword(text: string): string {
  return createSearchKey(text.replace(/#/g, ' no ').replace(/\([^()]*\)|['’]/g, ''))
    .replace(/[\s._:*°"-]+/g, ' ')
    .trim();
}

/** Returns what a column with this heading holds, or null if the importer does not use it. */
export function findColumnKind(heading: string): ColumnKind | null {
  return COLUMN_KINDS_BY_HEADING.get(createKeyword(heading)) ?? null;
}

/** Returns true if text is one heading or two adjacent ones, such as "No Player name". */
export function isHeadingText(text: string): boolean {
  const words = text.split(' ');
  return words.some((_, splitIndex) =>
    [words.slice(0, splitIndex), words.slice(splitIndex)].every(
      part => part.length === 0 || findColumnKind(part.join(' ')) !== null,
    ),
  );
}

/** Returns true if text is only a position or a role, such as "GK" or "Left back". */
export function isRole(text: string): boolean {
  return text
    .split('/')
    .every(part => POSITION_CODE_PATTERN.test(part.trim()) || ROLE_PATTERN.test(part.trim()));
}

/** Returns true if label introduces players, as in "Subs: Ava, Priya". */
export function isGroupLabel(label: string): boolean {
  return isRole(label) || GROUP_LABEL_PATTERN.test(label);
}

/** Returns true if text contains a word that occurs in titles and messages but not in names. */
export function hasNoteWord(text: string): boolean {
  return NOTE_PATTERN.test(text);
}
