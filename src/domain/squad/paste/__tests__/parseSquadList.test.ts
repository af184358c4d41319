import fc from 'fast-check';
import { EXPECTED_PLAYERS, parsePlayers } from '../../../../../test/helpers/squadList';
import { parseSquadList } from '../parseSquadList';

const EXPECTED_UNNUMBERED_PLAYERS = ['|Zoë Martin', '|Ana de la Cruz', "|Kai O'Neil"];

describe('lists as coaches paste them', () => {
  it.each([
    ['a number before each name', "7 Zoë Martin\n10 Ana de la Cruz\n1 Kai O'Neil"],
    [
      'a title and mixed punctuation',
      "Saturday squad:\n\n7. Zoë Martin\n#10 - Ana de la Cruz\n1) Kai O'Neil",
    ],
    ['spreadsheet cells', "Name\tNumber\nZoë Martin\t7\nAna de la Cruz\t10\nKai O'Neil\t1"],
    [
      'semicolons, quotes and leading zeros',
      'No;Player\n07;Zoë Martin\n10;"Ana de la Cruz"\n01;Kai O\'Neil',
    ],
    ['bullets and bracketed numbers', "• Zoë Martin (7)\n• Ana de la Cruz (10)\n• Kai O'Neil (1)"],
  ])('parses %s', (_, text) => {
    expect(parsePlayers(text)).toEqual(EXPECTED_PLAYERS);
  });
});

describe('messages', () => {
  it.each([
    ['a number after each name', "Zoë Martin 7\nAna de la Cruz - #10\nKai O'Neil: 1"],
    ['number abbreviations', "No. 7 Zoë Martin\nAna de la Cruz no 10\n№1 Kai O'Neil"],
    ['no space after the number', "7.Zoë Martin\n10Ana de la Cruz\n1-Kai O'Neil"],
    ['emoji bullets', "⚽️ 7 Zoë Martin ✅\n👍🏽 10 Ana de la Cruz\n🧤1 Kai O'Neil 👨‍👩‍👧"],
    ['keycap numbers', "7️⃣ Zoë Martin\n🔟 Ana de la Cruz\n1️⃣ Kai O'Neil"],
    ['Markdown', "*Squad*\n- [x] **7** Zoë Martin\n- [ ] _10 Ana de la Cruz_\n> 1 Kai O'Neil\n---"],
    [
      'list numbering before shirt numbers',
      "1. Zoë Martin (7)\n2. #10 Ana de la Cruz\n3) 1 Kai O'Neil",
    ],
    [
      'positions and roles',
      "7 Zoë Martin (c)\n10 Ana de la Cruz - left back\nGK Kai O'Neil (1, captain)",
    ],
    [
      'section titles',
      "Forwards\n7 Zoë Martin\nMIDFIELD (1)\n10 Ana de la Cruz\nGoalkeeper\n1 Kai O'Neil",
    ],
    [
      'section labels',
      "Starting: 7 Zoë Martin, 10 Ana de la Cruz\nGK: 1 Kai O'Neil\nCoach: Sam Hill",
    ],
    [
      'contact details',
      "7 Zoë Martin 07700 900123\n10 Ana de la Cruz ana@example.com\n1 Kai O'Neil +44 7700 900456",
    ],
    ['one comma-separated line', "7 Zoë Martin, 10 Ana de la Cruz, 1 Kai O'Neil"],
    ['one sentence', "Team for Saturday: Zoë Martin (7), Ana de la Cruz (10) and Kai O'Neil (1)."],
    ['one line of alternating cells', "7, Zoë Martin, 10, Ana de la Cruz, 1, Kai O'Neil"],
    ['a comma at the end of each line', "7 Zoë Martin,\n10 Ana de la Cruz,\n1 Kai O'Neil"],
    [
      'a title in another language',
      "Kader für Samstag\n\n7 Zoë Martin\n10 Ana de la Cruz\n1 Kai O'Neil",
    ],
    [
      'a header without a delimiter',
      "No   Name\n7    Zoë Martin\n10   Ana de la Cruz\n1    Kai O'Neil",
    ],
    [
      'chat timestamps',
      "[09/01/2027, 18:02] Sam: 7 Zoë Martin\n9/1/27, 6:03 pm - Jo: 10 Ana de la Cruz\n1 Kai O'Neil",
    ],
    [
      'greetings and arrangements',
      "Hi all, here we go!\nLions U10 vs Tigers\nSaturday 9 January\n7 Zoë Martin\n10 Ana de la Cruz\n1 Kai O'Neil\nKO 10:30, Oak Park\nPlease bring shin pads, water and a coat\nThanks, Sam",
    ],
    ['a byte-order mark and CRLF', "\ufeff7 Zoë Martin\r\n10 Ana de la Cruz\r\n1 Kai O'Neil\r\n"],
    [
      'non-breaking and invisible spaces',
      "7\u00a0Zoë\u00a0Martin\n\u200e10\u202fAna  de la Cruz\u200b\n 1 Kai O'Neil ",
    ],
    ['an age after each name', "7 Zoë Martin (9)\n10 Ana de la Cruz (8)\n1 Kai O'Neil (9)"],
    ['decomposed accents', "7 Zoe\u0308 Martin\n10 Ana de la Cruz\n1 Kai O'Neil"],
  ])('parses %s', (_, text) => {
    expect(parsePlayers(text)).toEqual(EXPECTED_PLAYERS);
  });

  it.each([
    ['one name on each line', "Zoë Martin\nAna de la Cruz\nKai O'Neil"],
    ['names on one line', "Zoë Martin, Ana de la Cruz & Kai O'Neil"],
    ['one spreadsheet column', "Player name\nZoë Martin\nAna de la Cruz\nKai O'Neil"],
    ['one spreadsheet row', "Zoë Martin\tAna de la Cruz\tKai O'Neil"],
    ['an age column', "Name,Age\nZoë Martin,9\nAna de la Cruz,10\nKai O'Neil,8"],
    ['a position after a comma', "Zoë Martin, striker\nAna de la Cruz, CM\nKai O'Neil, GK"],
  ])('parses %s as players without numbers', (_, text) => {
    expect(parsePlayers(text)).toEqual(EXPECTED_UNNUMBERED_PLAYERS);
  });

  it('parses a line without a number among numbered lines', () => {
    expect(parsePlayers('Mia\n7 Zoë\n10 Ana')).toEqual(['|Mia', '7|Zoë', '10|Ana']);
  });

  it('does not parse a list index as the number of a player without one', () => {
    expect(parsePlayers('1. Zoë (7)\n2. Mia\n3. Kai (1)')).toEqual(['7|Zoë', '|Mia', '1|Kai']);
  });

  it('returns a title as an excluded row', () => {
    expect(parseSquadList('Saturday squad:\n7 Zoë').value?.[0]).toEqual({
      name: 'Saturday squad:',
      number: '',
      isIncluded: false,
    });
  });

  it('keeps a number outside 1 to 99 for the preview to mark', () => {
    expect(parsePlayers('100 Zoë\n0 Ana')).toEqual(['100|Zoë', '0|Ana']);
  });
});

describe('names', () => {
  it.each([
    'Sam B.',
    'Vinícius Jr.',
    'Robert (Bobby)',
    'Jean-Luc N’Golo',
    'Sunday Oliseh',
    'Noor',
    'Cam Mead',
    'CJ',
    'Łucja Żak',
    'Дарья Ким',
    'محمد صلاح',
    'علی\u200cرضا',
    'प्रिया शर्मा',
    '张伟',
  ])('keeps %s as written', name => {
    expect(parsePlayers(`7 ${name}\n${name}`)).toEqual([`7|${name}`, `|${name}`]);
  });

  it('reads Arabic-Indic digits and commas', () => {
    expect(parsePlayers('٧ ليلى، ١٠ نور')).toEqual(['7|ليلى', '10|نور']);
  });

  it('reads full-width digits and punctuation', () => {
    expect(parsePlayers('７号张伟、李娜（１０）')).toEqual(['7|张伟', '10|李娜']);
  });
});

describe('unusable input', () => {
  it.each(['', ' \n ', '---', '1\n2\n3'])('reports that %j has no names', text => {
    expect(parseSquadList(text).error).toMatch(/^No names found/);
  });

  it.each([
    ['characters', 'a'.repeat(5_000_000)],
    ['lines', 'Zoë\n'.repeat(500)],
    ['names on one line', 'Zoë, '.repeat(500)],
  ])('rejects too many %s', (_, text) => {
    expect(parseSquadList(text).error).toMatch(/^That is too long for a squad list/);
  });

  it('returns rows or an error for any text', () => {
    const fragment = fc.constantFrom(...'\n\t,;|"():#7 .', 'Zoë', 'Name', 'GK', '⚽', '\ud83d');

    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40 }), fragments => {
        const { value, error } = parseSquadList(fragments.join(''));

        expect(value === null).toBe(error !== null);
      }),
    );
  });
});
