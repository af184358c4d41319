import fc from 'fast-check';
import { PITCH_VIEWS } from '../../board/schema';
import { createProjection, projectToPitch, projectToScreen } from '../projection';

function roundPoint({ x, y }) {
  return { x: Math.round(x), y: Math.round(y) };
}

it('fits the pitch and its surround to the limiting dimension of the box', () => {
  const { width, height } = createProjection({ width: 744, height: 5_000 }, 'portrait');

  expect([Math.round(width), Math.round(height)]).toEqual([744, 1114]);
});

it.each([
  ['portrait', 'full', { x: 0, y: 0 }, { x: 32, y: 1082 }],
  ['portrait', 'full', { x: 1, y: 1 }, { x: 712, y: 32 }],
  ['landscape', 'full', { x: 0, y: 0 }, { x: 32, y: 32 }],
  ['landscape', 'full', { x: 1, y: 1 }, { x: 1082, y: 712 }],
  ['portrait', 'own-half', { x: 0.5, y: 0 }, { x: 32, y: 32 }],
  ['landscape', 'attacking-half', { x: 0.5, y: 0 }, { x: 32, y: 32 }],
])('in %s with view %s projects %j to %j', (orientation, pitchView, point, expectedPoint) => {
  const boxSize =
    orientation === 'portrait'
      ? { width: 744, height: Infinity }
      : { width: Infinity, height: 744 };
  const projection = createProjection(boxSize, orientation, pitchView);

  expect(roundPoint(projectToScreen(point, projection))).toEqual(expectedPoint);
});

it('inverts projectToScreen with projectToPitch', () => {
  const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ x: coordinate, y: coordinate }),
      fc.constantFrom('portrait', 'landscape'),
      fc.constantFrom(...PITCH_VIEWS),
      (point, orientation, pitchView) => {
        const projection = createProjection({ width: 390, height: 600 }, orientation, pitchView);

        const result = projectToPitch(projectToScreen(point, projection), projection);

        expect(result).toEqual({ x: expect.closeTo(point.x, 9), y: expect.closeTo(point.y, 9) });
      },
    ),
  );
});
