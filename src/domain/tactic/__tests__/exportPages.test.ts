import fc from 'fast-check';
import { createStrokeFixture, createTacticFixture } from '../../../../test/fixtures/records';
import { createStepFixture } from '../../../../test/fixtures/steps';
import { PITCH_VIEWS } from '../../board/schema';
import { createExportPages } from '../exportPages';

function createPages(stepCount, overrides = {}) {
  const laterSteps = Array(stepCount - 1).fill(createStepFixture());
  return createExportPages(createTacticFixture({ laterSteps, ...overrides }));
}

it.each([
  ['portrait', 'full', 540, 873],
  ['landscape', 'full', 713, 540],
  ['portrait', 'attacking-half', 601, 540],
  ['landscape', 'own-half', 540, 746],
])('lays out one step in %s with view %s at %d × %d', (orientation, pitchView, width, height) => {
  expect(createPages(1, { orientation, pitchView })).toMatchObject([
    { width, height, isStoryboard: false },
  ]);
});

it('has a short side of 540 for every step count, orientation and view', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 20 }),
      fc.constantFrom('portrait', 'landscape'),
      fc.constantFrom(...PITCH_VIEWS),
      (stepCount, orientation, pitchView) =>
        createPages(stepCount, { orientation, pitchView }).every(
          ({ width, height }) => Math.min(width, height) === 540,
        ),
    ),
  );
});

it('puts six steps on a page', () => {
  expect(createPages(13).map(page => [page.firstStepIndex, page.steps.length])).toEqual([
    [0, 6],
    [6, 6],
    [12, 1],
  ]);
});

it('puts six portrait steps in two columns', () => {
  expect(createPages(6)[0].columnCount).toBe(2);
});

it('lists the line types of the arrows in the legend', () => {
  const strokes = [
    createStrokeFixture({ lineType: 'shot' }),
    createStrokeFixture({ lineType: undefined }),
    createStrokeFixture({ kind: 'free', lineType: 'run' }),
  ];

  expect(createPages(2, { strokes })[0].legend).toEqual(['pass', 'shot']);
});
