import { createTacticFixture } from '../fixtures/records';
import { createArrowThrough, createPlayerAt, createStepFixture } from '../fixtures/steps';
import { advanceTime, launchApp, pressTestId } from './launchApp';

export function createTacticWithSteps(stepCount) {
  const [firstStep, ...laterSteps] = Array.from({ length: stepCount }, (_, index) =>
    createStepFixture({
      tokens: [createPlayerAt('player', [10 + 5 * index, 30])],
      strokes: index === 0 ? [createArrowThrough('run', [10, 30], [15, 30])] : [],
    }),
  );
  return createTacticFixture({ ...firstStep, laterSteps });
}

export async function launchTacticDetail(tactic = createTacticFixture()) {
  const services = await launchApp({ tactics: [tactic] });
  await pressTestId('open-history');
  // The thumbnail is generated first, so that it takes no part in the test.
  await waitForCaptures();
  await pressTestId('tactic-row');
  return services;
}

/** Each capture needs a render and two frames. */
export async function waitForCaptures() {
  for (let index = 0; index < 6; index++) {
    await advanceTime(100);
  }
}
