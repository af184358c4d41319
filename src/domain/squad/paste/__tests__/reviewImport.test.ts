import type { Player } from '../../schema';
import { parseSquadList } from '../parseSquadList';
import { applyImport, hasSequentialNumbers, reviewImport } from '../reviewImport';

const ZOE = { id: 'zoe', name: 'Zoë', number: 7 };
const ANA = { id: 'ana', name: 'Ana', number: 10 };

function parseRows(text: string) {
  return parseSquadList(text).value ?? [];
}

function reviewText(text: string, players: Player[] = []) {
  return reviewImport(parseRows(text), players);
}

function importText(text: string, players: Player[] = []) {
  let idCount = players.length;
  return applyImport(players, reviewText(text, players), () => `player-${++idCount}`);
}

describe('reviewImport', () => {
  it('marks a repeated number on the later row', () => {
    expect(reviewText('7 Zoë\n07 Ana')).toMatchObject([
      { status: 'added', details: { name: 'Zoë', number: 7 } },
      { status: 'invalid', error: 'Zoë already has number 7' },
    ]);
  });

  it('marks a number that a squad player has', () => {
    expect(reviewText('7 Mia', [ZOE])).toMatchObject([
      { status: 'invalid', error: 'Zoë already has number 7' },
    ]);
  });

  it.each(['0', '100', '7.5'])('marks the number %s as outside 1 to 99', number => {
    expect(reviewText(`${number} Mia`)).toMatchObject([
      { status: 'invalid', error: 'Use a number from 1 to 99' },
    ]);
  });

  it('marks a name over 40 characters', () => {
    expect(reviewText(`7 ${'a'.repeat(41)}`)).toMatchObject([
      { status: 'invalid', error: 'Use 40 characters or fewer' },
    ]);
  });

  it('marks a number without a name', () => {
    expect(reviewText('7 Zoë\n8')[1]).toMatchObject({ status: 'invalid', error: 'Enter a name' });
  });

  it('marks the players beyond the 40th', () => {
    const players = Array.from({ length: 39 }, (_, index) => ({
      id: `player-${index}`,
      name: 'Sam',
      number: index + 1,
    }));

    expect(reviewText('Mia\nLena', players)).toMatchObject([
      { status: 'added' },
      { status: 'invalid', error: 'No room: a squad holds 40 players' },
    ]);
  });

  it('skips a row that repeats an earlier row', () => {
    expect(reviewText('7 Zoë\n7 zoe')[1]).toMatchObject({ status: 'repeated' });
  });

  it('recognizes a squad player in a row without a number', () => {
    expect(reviewText('ZOE', [ZOE])).toMatchObject([{ status: 'existing' }]);
  });
});

describe('applyImport', () => {
  it('adds no player when the same list is imported twice', () => {
    const list = '7 Zoë\n4 Sam\n9 Sam\nMia';
    const players = importText(list);

    expect(importText(list, players)).toEqual(players);
  });

  it('keeps the ids of two players who swap numbers', () => {
    expect(importText('10 Zoë\n7 Ana', [ZOE, ANA])).toEqual([
      { id: 'zoe', name: 'Zoë', number: 10 },
      { id: 'ana', name: 'Ana', number: 7 },
    ]);
  });

  it('adds a second player of the same name if the list has both', () => {
    expect(importText('9 Zoë\n7 Zoë', [ZOE])).toEqual([
      { id: 'zoe', name: 'Zoë', number: 7 },
      { id: 'player-2', name: 'Zoë', number: 9 },
    ]);
  });
});

describe('hasSequentialNumbers', () => {
  it('is true for a list numbered from 1', () => {
    expect(hasSequentialNumbers(parseRows('Squad:\n1. Zoë\n2. Ana\n3. Kai'))).toBe(true);
  });

  it('is false for numbers with a gap', () => {
    expect(hasSequentialNumbers(parseRows('1. Zoë\n2. Ana\n4. Kai'))).toBe(false);
  });
});
