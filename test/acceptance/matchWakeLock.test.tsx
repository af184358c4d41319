import { pressControl, START_TIME_MS } from '../helpers/launchApp';
import { resumeMatch } from '../helpers/matchDay';

const LIVE = { status: 'live', runningSince: START_TIME_MS } as const;

describe('screen wake lock', () => {
  it('is not held for a paused match', async () => {
    const { keepAwake } = await resumeMatch();

    expect(keepAwake.activate).not.toHaveBeenCalled();
  });

  it('is held for a live match', async () => {
    const { keepAwake } = await resumeMatch(LIVE);

    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
  });

  it.each(['Pause', 'Back'])('is released on %s', async name => {
    const { keepAwake } = await resumeMatch(LIVE);

    await pressControl(name);

    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it('stays held on the Line-up screen', async () => {
    const { keepAwake } = await resumeMatch(LIVE);

    await pressControl('Line-up');

    expect(keepAwake.deactivate).not.toHaveBeenCalled();
  });
});
