// Goal minutes and results: openfootball/worldcup.json (CC0), 2022. Seconds are arbitrary.
import { createMatchFixture } from '../../../../test/fixtures/records';
import type { Team } from '../../shared/schema';
import { finishMatch, joinDuration, pauseMatch, startPeriod } from '../clock';
import { addGoal } from '../events';
import { formatResult } from '../result';
import type { Match, Period } from '../schema';
import { addShootOutKick } from '../shootOut';
import { getScorerSummaries } from '../timeline';

/** Runs period for durationMinutes and adds each goal 30 s after its completed minutes. */
function playPeriod(
  match: Match,
  period: Period,
  durationMinutes: number,
  goals: [Team, number][] = [],
) {
  const playedMatch = goals.reduce(
    (currentMatch, [team, minutes]) =>
      addGoal(currentMatch, team, `${period}-${minutes}`, joinDuration(minutes, 30)),
    startPeriod(match, period, 0),
  );
  return pauseMatch(playedMatch, joinDuration(durationMinutes, 0));
}

function playEnglandIran() {
  let match = createMatchFixture({ homeName: 'England', awayName: 'Iran' });
  match = playPeriod(match, '1', 59, [
    ['home', 34],
    ['home', 42],
    ['home', 45],
  ]);
  match = playPeriod(match, '2', 58, [
    ['home', 16],
    ['away', 19],
    ['home', 25],
    ['home', 44],
    ['away', 57],
  ]);
  return finishMatch(match, 0);
}

function playCroatiaBrazil() {
  let match = createMatchFixture({ homeName: 'Croatia', awayName: 'Brazil' });
  match = playPeriod(match, '1', 46);
  match = playPeriod(match, '2', 49);
  match = playPeriod(match, 'ET1', 17, [['away', 15]]);
  match = playPeriod(match, 'ET2', 17, [['home', 11]]);
  for (const isAwayKickScored of [false, true, true, false]) {
    match = addShootOutKick(match, { team: 'home', isScored: true });
    match = addShootOutKick(match, { team: 'away', isScored: isAwayKickScored });
  }
  return finishMatch(match, 0);
}

describe('England v Iran', () => {
  it('lists the home goals', () => {
    expect(getScorerSummaries(playEnglandIran(), 'home')).toEqual(['35′ 43′ 45+1′ 62′ 71′ 90′']);
  });

  it('lists the away goals', () => {
    expect(getScorerSummaries(playEnglandIran(), 'away')).toEqual(['65′ 90+13′']);
  });

  it('states the result with the half-time score', () => {
    expect(formatResult(playEnglandIran())).toBe('6–2, half-time 3–0');
  });
});

describe('Croatia v Brazil', () => {
  it('lists the home goal', () => {
    expect(getScorerSummaries(playCroatiaBrazil(), 'home')).toEqual(['117′']);
  });

  it('lists the away goal', () => {
    expect(getScorerSummaries(playCroatiaBrazil(), 'away')).toEqual(['105+1′']);
  });

  it('states the result with extra time and the shoot-out', () => {
    expect(formatResult(playCroatiaBrazil())).toBe('1–1 after extra time, 4–2 on penalties');
  });
});
