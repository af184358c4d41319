import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { createMatchFixture, createSquadFixture } from '../../../../test/fixtures/records';
import {
  applyTeamSheet,
  type Attendance,
  createTeamSheet,
  findPreviousStarterIds,
  setLineup,
} from '../teamSheet';

const { players } = createSquadFixture();
const GRACE = { id: 'grace', name: 'Grace', number: 6 };

function createEntries(attendanceById: Record<string, Attendance>) {
  return players.map(player => ({ player, attendance: attendanceById[player.id] ?? 'bench' }));
}

describe('createTeamSheet', () => {
  it('puts the whole squad on the bench if there is no line-up', () => {
    expect(createTeamSheet([GRACE], null)).toEqual([{ player: GRACE, attendance: 'bench' }]);
  });

  it('marks a squad player who is not in the line-up as absent', () => {
    expect(createTeamSheet([GRACE], createLineupFixture())).toContainEqual({
      player: GRACE,
      attendance: 'absent',
    });
  });

  it('keeps the players of the line-up who have left the squad', () => {
    expect(createTeamSheet([], createLineupFixture())).toHaveLength(4);
  });
});

describe('applyTeamSheet', () => {
  const previousLineup = createLineupFixture({
    substitutions: [createSubstitutionFixture(10, 'ruby', 'ava')],
  });

  it('omits absent players', () => {
    const lineup = applyTeamSheet('home', createEntries({ ava: 'absent' }), null);

    expect(lineup.players.map(({ id }) => id)).toEqual(['maya', 'ruby', 'priya']);
  });

  it('keeps a substitution that the corrected starters allow', () => {
    const entries = createEntries({ priya: 'starter', ruby: 'starter' });

    expect(applyTeamSheet('home', entries, previousLineup).substitutions).toHaveLength(1);
  });

  it('drops a substitution whose outgoing player no longer starts', () => {
    const entries = createEntries({ maya: 'starter', priya: 'starter' });

    expect(applyTeamSheet('home', entries, previousLineup).substitutions).toEqual([]);
  });
});

describe('setLineup', () => {
  it('gives the team name to a side that is still called Home', () => {
    const match = createMatchFixture({ homeName: 'Home' });

    expect(setLineup(match, createLineupFixture(), 'Lions').homeName).toBe('Lions');
  });

  it('moves the team name when the line-up changes sides', () => {
    const match = createMatchFixture({ awayName: 'Away', lineup: createLineupFixture() });

    const correctedMatch = setLineup(match, createLineupFixture({ team: 'away' }), 'Lions');

    expect(correctedMatch).toMatchObject({ homeName: 'Home', awayName: 'Lions' });
  });

  it('does not give the team name to both sides', () => {
    const match = createMatchFixture({ awayName: 'Away' });

    const namedMatch = setLineup(match, createLineupFixture({ team: 'away' }), 'Lions');

    expect(namedMatch).toMatchObject({ homeName: 'Lions', awayName: 'Away' });
  });

  it('keeps a name that the user typed', () => {
    const match = createMatchFixture({ homeName: 'Lions B' });

    expect(setLineup(match, createLineupFixture(), 'Lions').homeName).toBe('Lions B');
  });
});

describe('findPreviousStarterIds', () => {
  it('returns the starters of the latest finished match with a line-up', () => {
    const matches = [
      createMatchFixture({ status: 'finished', playedAt: '2027-01-09T10:00:00.000Z' }),
      createMatchFixture({
        status: 'finished',
        playedAt: '2027-01-05T10:00:00.000Z',
        lineup: createLineupFixture({ starterIds: ['ava'] }),
      }),
      createMatchFixture({ status: 'finished', lineup: createLineupFixture() }),
    ];

    expect(findPreviousStarterIds(matches)).toEqual(['ava']);
  });

  it('ignores an unfinished match', () => {
    const match = createMatchFixture({ status: 'paused', lineup: createLineupFixture() });

    expect(findPreviousStarterIds([match])).toEqual([]);
  });
});
