import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createLineupFixture } from '../fixtures/lineup';
import {
  advanceTime,
  enterText,
  pressControl,
  pressTestId,
  relaunchApp,
  START_TIME_MS,
  suspendApp,
} from '../helpers/launchApp';
import { openNewMatch, readStoredMatch, resumeMatch } from '../helpers/matchDay';

const LIVE = { status: 'live', runningSince: START_TIME_MS } as const;

function getClock() {
  return screen.getByTestId('match-clock');
}

describe('running', () => {
  it('acceptance check 6: reads 01:00 and still runs after 60 s in the background', async () => {
    await openNewMatch();
    await pressControl('Start');

    await suspendApp(60_000);
    expect(getClock()).toHaveTextContent('01:00');

    await advanceTime(1_000);
    expect(getClock()).toHaveTextContent('01:01');
  });

  it('reads 10:00 more after the phone was locked for 10 minutes', async () => {
    await resumeMatch({ ...LIVE, elapsedMs: 65_000 });

    await suspendApp(600_000);

    expect(getClock()).toHaveTextContent('11:05');
  });

  it('ticks when the elapsed time reaches a whole second', async () => {
    await resumeMatch({ ...LIVE, elapsedMs: 700 });

    await advanceTime(300);

    expect(getClock()).toHaveTextContent('00:01');
  });

  it('re-renders only the time labels on a tick', async () => {
    await resumeMatch(LIVE);
    // The props object of a host element is replaced only if that element renders again.
    const listHostTexts = () => screen.root.findAll(node => String(node.type) === 'Text');
    const previousProps = new Set(listHostTexts().map(text => text.props));

    await advanceTime(1_000);

    const renderedTexts = listHostTexts().filter(text => !previousProps.has(text.props));
    // One label is on Home's resume card, beneath Match Day.
    expect(renderedTexts.map(text => text.props.children)).toEqual(['00:01', '00:01']);
  });

  it('writes nothing while it runs', async () => {
    const { store } = await resumeMatch(LIVE);

    await advanceTime(5_000);

    expect(store.writtenBatches).toEqual([]);
  });

  it('stops on Pause', async () => {
    await resumeMatch({ ...LIVE, elapsedMs: 5_000 });

    await pressControl('Pause');
    await advanceTime(60_000);

    expect(getClock()).toHaveTextContent('00:05');
  });

  it('advances the match minute beside the clock', async () => {
    await resumeMatch({ ...LIVE, elapsedMs: 2_699_000 });

    await advanceTime(1_000);

    expect(screen.getByText('Live · 45+1′')).toBeOnTheScreen();
  });

  it("runs on Home's resume card", async () => {
    await resumeMatch(LIVE);
    await pressControl('Back');

    await advanceTime(3_000);

    expect(within(screen.getByTestId('resume-card')).getByText('00:03')).toBeOnTheScreen();
  });
});

describe('Reset', () => {
  it('pauses at 00:00 after confirmation', async () => {
    const services = await resumeMatch({ ...LIVE, elapsedMs: 65_000 });

    await pressControl('Reset');
    await pressTestId('dialog-confirm');

    expect(readStoredMatch(services)).toMatchObject({ status: 'paused', elapsedMs: 0 });
  });

  it('keeps the time if it is cancelled', async () => {
    await resumeMatch({ elapsedMs: 65_000 });

    await pressControl('Reset');
    await pressTestId('dialog-cancel');

    expect(getClock()).toHaveTextContent('01:05');
  });

  it('says that it clears minutes played if there is a line-up', async () => {
    await resumeMatch({ elapsedMs: 65_000, lineup: createLineupFixture() });

    await pressControl('Reset');

    expect(screen.getByText(/minutes played and substitutions are cleared/)).toBeOnTheScreen();
  });
});

describe('halves', () => {
  it('does not change the clock when a half is selected', async () => {
    await resumeMatch({ elapsedMs: 65_000 });

    await pressControl('2nd');

    expect(getClock()).toHaveTextContent('01:05');
  });

  it('starts the 2nd half at 46′ in one tap', async () => {
    await resumeMatch({ elapsedMs: 2_726_000 });

    await pressControl('Start 2nd half');

    expect(screen.getByText('Live · 46′')).toBeOnTheScreen();
  });

  it('shortens the label of "Start 2nd half" for large text on a small phone', async () => {
    await resumeMatch({ elapsedMs: 2_726_000 });
    const window = { width: 320, height: 568, scale: 2, fontScale: 2 };

    await act(async () => Dimensions.set({ window, screen: window }));

    expect(screen.getByLabelText('2nd half')).toBeOnTheScreen();
  });

  it('continues added time with "Play on"', async () => {
    await resumeMatch({ elapsedMs: 2_726_000 });

    await pressControl('Play on');

    expect(screen.getByText('Live · 45+1′')).toBeOnTheScreen();
  });

  it('starts the second period of extra time at 106′', async () => {
    await resumeMatch();

    await pressControl('ET');
    await pressControl('ET 2');
    await pressControl('Start');

    expect(screen.getByText('Live · 106′')).toBeOnTheScreen();
  });

  it('remembers the half length for the next match', async () => {
    const services = await openNewMatch();
    await pressTestId('half-length');
    await pressControl('25');
    await pressControl('Save');

    await relaunchApp(services);
    await pressTestId('open-match-day');
    await pressControl('Finish it and start a new one');

    expect(screen.getByText('2 × 25 min')).toBeOnTheScreen();
  });

  it('rejects a half length of 0', async () => {
    await openNewMatch();
    await pressTestId('half-length');

    await enterText('Minutes in each half', '0');

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});

describe('correction', () => {
  it('keeps a live clock running from the corrected time', async () => {
    await resumeMatch(LIVE);

    await pressTestId('match-clock');
    await enterText('Minutes', '12');
    await enterText('Seconds', '30');
    await pressControl('Save');
    await advanceTime(1_000);

    expect(getClock()).toHaveTextContent('12:31');
  });

  it('loses no time if the unedited sheet is saved', async () => {
    await resumeMatch(LIVE);
    await pressTestId('match-clock');
    await advanceTime(5_000);

    await pressControl('Save');

    expect(getClock()).toHaveTextContent('00:05');
  });

  it('removes a forgotten half-time break from the 1st half', async () => {
    const periodElapsedMs = { 1: 3_600_000, 2: 120_000, ET1: 0, ET2: 0 };
    const services = await resumeMatch({ half: '2', elapsedMs: 3_720_000, periodElapsedMs });

    await pressTestId('match-clock');
    await enterText('Minutes', '47');
    await pressControl('1st half');
    await pressControl('Save');

    expect(readStoredMatch(services).periodElapsedMs).toMatchObject({ 1: 2_700_000, 2: 120_000 });
  });

  it('names the range of invalid seconds', async () => {
    await resumeMatch();
    await pressTestId('match-clock');

    await enterText('Seconds', '60');

    expect(screen.getByText('Use a number from 0 to 59')).toBeOnTheScreen();
  });
});
