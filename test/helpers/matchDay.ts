import { screen } from '@testing-library/react-native';
import type { RecordSet } from '../../dev/samples/storeEntries';
import type { Match } from '../../src/domain/match/schema';
import type { FakeServices } from '../fakes/createFakeServices';
import { createMatchFixture } from '../fixtures/records';
import { launchApp, pressTestId } from './launchApp';

/** Launches the App without an unfinished match and opens Match Day. */
export async function openNewMatch(records: RecordSet = {}) {
  const services = await launchApp(records);
  await pressTestId('open-match-day');
  return services;
}

/** Launches the App with an unfinished Lions v Tigers match and resumes it. */
export async function resumeMatch(overrides: Partial<Match> = {}, records: RecordSet = {}) {
  const services = await launchApp({ ...records, matches: [createMatchFixture(overrides)] });
  await pressTestId('resume-card');
  return services;
}

export function readStoredMatch({ store }: FakeServices) {
  return store.readRecords('match:')[0];
}

/** Returns the accessible names of the timeline's event rows, from the top. */
export function listEventRows() {
  return screen.queryAllByTestId('match-event-row').map(row => row.props.accessibilityLabel);
}
