import { createMatchFixture } from '../../../../test/fixtures/records';
import { joinDuration, pauseMatch, startMatch, startPeriod } from '../clock';
import { addGoal } from '../events';
import { formatMatchTime, parseMatchTime } from '../matchTime';
import type { Match } from '../schema';
import { sortEvents } from '../timeline';

function listGoalMinutes(match: Match) {
  return sortEvents(match.events).map(({ time }) => formatMatchTime(time!, match));
}

describe('the minute of a goal', () => {
  const liveMatch = startMatch(createMatchFixture(), 0);

  it('is 46′ 10 s into the 2nd half after a 1st half of 45:26', () => {
    const halfTimeMatch = pauseMatch(liveMatch, joinDuration(45, 26));
    const secondHalfMatch = startPeriod(halfTimeMatch, '2', joinDuration(60, 0));

    const match = addGoal(secondHalfMatch, 'home', 'goal-1', joinDuration(60, 10));

    expect(listGoalMinutes(match)).toEqual(['46′']);
  });

  it.each([
    [0, 0, '1′'],
    [44, 59, '45′'],
    [45, 0, '45+1′'],
    [46, 10, '45+2′'],
    [48, 30, '45+4′'],
    [50, 5, '45+6′'],
  ])('at %i min %i s of a 45-minute 1st half is %s', (minutes, seconds, expectedMinute) => {
    const match = addGoal(liveMatch, 'home', 'goal-1', joinDuration(minutes, seconds));

    expect(listGoalMinutes(match)).toEqual([expectedMinute]);
  });

  it('is 25+2′ at 26:10 of a 25-minute 1st half', () => {
    const match = addGoal(
      { ...liveMatch, halfLengthMinutes: 25 },
      'home',
      'goal-1',
      joinDuration(26, 10),
    );

    expect(listGoalMinutes(match)).toEqual(['25+2′']);
  });

  it('orders 45+3′ before 47′', () => {
    const firstHalfMatch = addGoal(liveMatch, 'home', 'goal-1', joinDuration(47, 30));
    const secondHalfMatch = startPeriod(firstHalfMatch, '2', joinDuration(48, 0));

    const match = addGoal(secondHalfMatch, 'away', 'goal-2', joinDuration(49, 30));

    expect(listGoalMinutes(match)).toEqual(['45+3′', '47′']);
  });

  it('is 18′ while the clock is paused at 17:20', () => {
    const pausedMatch = pauseMatch(liveMatch, joinDuration(17, 20));

    const match = addGoal(pausedMatch, 'home', 'goal-1', joinDuration(30, 0));

    expect(listGoalMinutes(match)).toEqual(['18′']);
  });
});

describe('parseMatchTime', () => {
  const match = createMatchFixture();

  it.each([
    ['23', '1', 23],
    ['45', '1', 45],
    ['46', '2', 1],
    ['45+2', '1', 47],
    [" 45' + 2' ", '1', 47],
    ['45+2′', '1', 47],
    ['45+0', '1', 45],
    ['٢٣', '1', 23],
    ['90+13', '2', 58],
    ['105+1', 'ET1', 16],
  ])('reads "%s" as period %s, minute %i', (input, period, minute) => {
    expect(parseMatchTime(input, match).value).toEqual({ period, minute });
  });

  it('reads 93 as added time in a match without extra time', () => {
    expect(parseMatchTime('93', match).value).toEqual({ period: '2', minute: 48 });
  });

  it('reads 117 as the second period in a match with extra time', () => {
    expect(parseMatchTime('117', { ...match, half: 'ET' }).value).toEqual({
      period: 'ET2',
      minute: 12,
    });
  });

  it('reads an empty input as an unknown minute', () => {
    expect(parseMatchTime(' ', match)).toEqual({ value: null, error: null });
  });

  it.each(['0', '-3', '12.5', 'soon', '45+', '1000'])('rejects "%s" with an example', input => {
    expect(parseMatchTime(input, match).error).toBe('Use a minute such as 23 or 45+2');
  });

  it('rejects added time in the middle of a half', () => {
    expect(parseMatchTime('30+2', match).error).toBe(
      'Added time follows the end of a half, as in 45+2 or 90+2',
    );
  });
});
