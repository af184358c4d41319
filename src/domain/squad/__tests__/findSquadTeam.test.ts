import { createLineupFixture } from '../../../../test/fixtures/lineup';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { findSquadTeam } from '../findSquadTeam';

describe('findSquadTeam', () => {
  it('prefers the side of the line-up to a matching name', () => {
    const match = createMatchFixture({ lineup: createLineupFixture({ team: 'away' }) });

    expect(findSquadTeam(match, { teamName: 'Lions' })).toBe('away');
  });

  it('matches a team name regardless of case and accents', () => {
    const match = createMatchFixture({ awayName: 'atletico sur' });

    expect(findSquadTeam(match, { teamName: 'Atlético Sur' })).toBe('away');
  });

  it('matches a former team name', () => {
    const teamNames = { teamName: 'Lions U10', formerTeamNames: ['Lions'] };

    expect(findSquadTeam(createMatchFixture(), teamNames)).toBe('home');
  });

  it('prefers the current team name to a former one', () => {
    const teamNames = { teamName: 'Tigers', formerTeamNames: ['Lions'] };

    expect(findSquadTeam(createMatchFixture(), teamNames)).toBe('away');
  });

  it('returns null for a match between other teams', () => {
    expect(findSquadTeam(createMatchFixture(), { teamName: 'Rovers' })).toBeNull();
  });

  it('returns null for a squad without a team name', () => {
    expect(findSquadTeam(createMatchFixture(), { teamName: '' })).toBeNull();
  });

  it('returns null if both sides have the team name', () => {
    const match = createMatchFixture({ awayName: 'Lions' });

    expect(findSquadTeam(match, { teamName: 'Lions' })).toBeNull();
  });
});
