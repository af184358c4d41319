import { fireEvent, screen } from '@testing-library/react-native';
import type { Match } from '../../src/domain/match/schema';
import { createGoalFixture } from '../fixtures/matchEvents';
import { createMatchFixture } from '../fixtures/records';
import { advanceTime, launchApp, pressControl, pressTestId } from './launchApp';

/** Returns Lions 2–1 Tigers after 92:14, with goals by Ruby 12′, Tigers 45+1′ and Ava 52′. */
export function createFinishedMatch(overrides: Partial<Match> = {}): Match {
  return createMatchFixture({
    status: 'finished',
    half: '2',
    homeScore: 2,
    awayScore: 1,
    elapsedMs: 5_534_000,
    playedAt: new Date(2027, 0, 2, 10).toISOString(),
    events: [
      createGoalFixture({ id: 'ruby-goal', player: { playerId: 'ruby', name: 'Ruby' } }),
      createGoalFixture({ id: 'tigers-goal', team: 'away', time: { period: '1', minute: 46 } }),
      createGoalFixture({
        id: 'ava-goal',
        time: { period: '2', minute: 7 },
        player: { playerId: 'ava', name: 'Ava' },
      }),
    ],
    ...overrides,
  });
}

/** Opens a segment of History from Home. */
export async function openHistory(segment: 'Tactics' | 'Matches') {
  await pressTestId('open-history');
  await pressControl(segment);
}

/** Launches the App with match and otherMatches, and opens match in Match Detail. */
export async function launchMatchDetail(match: Match, ...otherMatches: Match[]) {
  const services = await launchApp({ matches: [match, ...otherMatches] });
  await openHistory('Matches');
  await pressControl(new RegExp(`^${match.homeName} \\d+–\\d+ ${match.awayName},`));
  return services;
}

/** Returns the accessible name of each row, up to its first comma. */
export function getRowTitles(testID: 'tactic-row' | 'match-row') {
  return screen.queryAllByTestId(testID).map(row => row.props.accessibilityLabel.split(',')[0]);
}

/** The swipe gesture itself is tested in Chromium; its accessibility action has the same handler. */
export async function requestRowDeletion(testID: string) {
  fireEvent(screen.getAllByTestId(testID)[0], 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}
