import { PITCH_LENGTH_METRES, PITCH_WIDTH_METRES } from './pitch';

// SVG paths in metres. The dimensions are those of the Laws of the Game, Law 1.
const PENALTY_AREA = { depth: 16.5, width: 40.32 };
const GOAL_AREA = { depth: 5.5, width: 18.32 };
const GOAL = { depth: 2, width: 7.32 };
const PENALTY_MARK_DISTANCE = 11;
const CIRCLE_RADIUS = 9.15;
const CORNER_RADIUS = 1;
const MARK_RADIUS = 0.35;
const STRIPE_COUNT = 14;

const HALFWAY_X = PITCH_LENGTH_METRES / 2;
const CENTRE_Y = PITCH_WIDTH_METRES / 2;

/** direction is the sign of x from the goal line towards the halfway line. */
const PITCH_ENDS = [
  { goalLineX: 0, direction: 1 },
  { goalLineX: PITCH_LENGTH_METRES, direction: -1 },
];

function createPathForBothEnds(
  createPath: (goalLineX: number, direction: number) => string,
): string {
  return PITCH_ENDS.map(({ goalLineX, direction }) => createPath(goalLineX, direction)).join('');
}

function createAreaPath(
  goalLineX: number,
  direction: number,
  { depth, width }: typeof GOAL,
): string {
  return `M${goalLineX} ${CENTRE_Y - width / 2}h${direction * depth}v${width}H${goalLineX}`;
}

function createCirclePath(centreX: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 0`;
  return `M${centreX - radius} ${CENTRE_Y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function createArcsPath(goalLineX: number, direction: number): string {
  const sweepFlag = direction > 0 ? 1 : 0;
  const halfChord = Math.sqrt(
    CIRCLE_RADIUS ** 2 - (PENALTY_AREA.depth - PENALTY_MARK_DISTANCE) ** 2,
  );
  const cornerArc = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 ${sweepFlag}`;
  const cornerOffset = direction * CORNER_RADIUS;
  return [
    `M${goalLineX + direction * PENALTY_AREA.depth} ${CENTRE_Y - halfChord}`,
    `a${CIRCLE_RADIUS} ${CIRCLE_RADIUS} 0 0 ${sweepFlag} 0 ${2 * halfChord}`,
    `M${goalLineX + cornerOffset} 0${cornerArc} ${-cornerOffset} ${CORNER_RADIUS}`,
    `M${goalLineX} ${PITCH_WIDTH_METRES - CORNER_RADIUS}${cornerArc} ${cornerOffset} ${CORNER_RADIUS}`,
  ].join('');
}

export const FIELD_PATH = `M0 0H${PITCH_LENGTH_METRES}V${PITCH_WIDTH_METRES}H0Z`;

/** Every second mowing stripe. */
export const STRIPES_PATH = Array.from({ length: STRIPE_COUNT / 2 }, (_, index) => {
  const stripeWidth = PITCH_LENGTH_METRES / STRIPE_COUNT;
  return `M${(2 * index + 1) * stripeWidth} 0h${stripeWidth}V${PITCH_WIDTH_METRES}h${-stripeWidth}Z`;
}).join('');

export const LINES_PATH = [
  FIELD_PATH,
  `M${HALFWAY_X} 0V${PITCH_WIDTH_METRES}`,
  createCirclePath(HALFWAY_X, CIRCLE_RADIUS),
  createPathForBothEnds((goalLineX, direction) =>
    createAreaPath(goalLineX, direction, PENALTY_AREA),
  ),
  createPathForBothEnds((goalLineX, direction) => createAreaPath(goalLineX, direction, GOAL_AREA)),
  createPathForBothEnds(createArcsPath),
].join('');

/** The centre mark and the penalty marks. */
export const MARKS_PATH = [
  HALFWAY_X,
  PENALTY_MARK_DISTANCE,
  PITCH_LENGTH_METRES - PENALTY_MARK_DISTANCE,
]
  .map(centreX => createCirclePath(centreX, MARK_RADIUS))
  .join('');

export const GOALS_PATH = createPathForBothEnds((goalLineX, direction) =>
  createAreaPath(goalLineX, -direction, GOAL),
);

/** Each build-out line is midway between a penalty area and the halfway line. */
export const BUILD_OUT_LINES_PATH = createPathForBothEnds(
  (goalLineX, direction) =>
    `M${goalLineX + (direction * (PENALTY_AREA.depth + HALFWAY_X)) / 2} 0V${PITCH_WIDTH_METRES}`,
);
