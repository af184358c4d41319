import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import { App } from '../../src/App';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { MemoryStore } from '../fakes/MemoryStore';
import { createStoreEntries, type RecordSet } from '../../dev/samples/storeEntries';

/** Saturday 9 January 2027, 10:00 local time. Every test that imports this file starts then. */
export const START_TIME_MS = new Date(2027, 0, 9, 10).getTime();

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME_MS });
  Dimensions.set(createDimensions(390, 844));
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function createDimensions(width: number, height: number) {
  const size = { width, height, scale: 3, fontScale: 1 };
  return { window: size, screen: size };
}

export function createStoreWithRecords(records: RecordSet) {
  return new MemoryStore(createStoreEntries(records));
}

/** Runs timers and promises for durationMs. With 0 it only settles pending promises. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole App on services and waits until loading has ended. */
export async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Launches the App on a device that holds records, and returns its services. */
export function launchApp(records: RecordSet = {}) {
  return renderApp(createFakeServices(createStoreWithRecords(records)));
}

/** Kills the App, losing its pending writes, and launches it closedMs later on the stored data. */
export function relaunchApp(services: FakeServices, closedMs = 0) {
  const store = services.store.clone();
  const launchTimeMs = Date.now() + closedMs;
  screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(launchTimeMs);
  return renderApp(createFakeServices(store, services.fileStorage));
}

export async function setAppState(status: AppStateStatus) {
  await act(async () => appStateListeners.forEach(listener => listener(status)));
}

/** Leaves the foreground for durationMs, during which no timer runs, as on Android. */
export async function suspendApp(durationMs: number) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

export async function resizeWindow(width: number, height: number) {
  await act(async () => Dimensions.set(createDimensions(width, height)));
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressTestId(testID: string) {
  return pressElement(screen.getByTestId(testID));
}

/** Presses the visible control whose accessible name is name. */
export function pressControl(name: string | RegExp) {
  return pressElement(screen.getByLabelText(name));
}

/** Replaces the text of the field whose accessible name is label. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
