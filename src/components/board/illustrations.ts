import { strokeColors } from '../../design-system/tokens/colors';
import type { LineType, PitchPoint, Step, Stroke, Token } from '../../domain/board/schema';
import { convertToPitchPoint } from '../../domain/geometry/vector';
import type { Team } from '../../domain/shared/schema';

/** x and y in metres. */
export type Coordinates = readonly [x: number, y: number];

export function convertCoordinates([x, y]: Coordinates): PitchPoint {
  return convertToPitchPoint({ x, y });
}

/** Returns one token for each shirt number in positions. */
export function createTokensAt(team: Team, positions: Record<number, Coordinates>): Token[] {
  return Object.entries(positions).map(([number, coordinates]) => ({
    id: `${team}-${number}`,
    team,
    number: Number(number),
    label: null,
    ...convertCoordinates(coordinates),
  }));
}

/** Returns a white pass or shot, or a yellow run or dribble. */
export function createArrowThrough(lineType: LineType, ...coordinates: Coordinates[]): Stroke {
  return {
    id: [lineType, ...coordinates.flat().map(Math.round)].join('-'),
    kind: 'arrow',
    color: lineType === 'pass' || lineType === 'shot' ? strokeColors.white : strokeColors.yellow,
    width: 4,
    lineType,
    points: coordinates.map(convertCoordinates),
  };
}

/** An overlap on the right wing, for Home. The play is at the top in portrait. */
// prettier-ignore
export const HOME_ILLUSTRATION: Step = {
  tokens: [
    ...createTokensAt('home', {
      1: [8, 34], 2: [49.5, 61], 3: [44, 9], 4: [46, 34], 5: [31.5, 43], 6: [31.5, 25],
      7: [69, 52.5], 8: [59, 41], 9: [76.5, 35.5], 10: [69, 27], 11: [69, 10],
    }),
    ...createTokensAt('away', {
      1: [100, 34], 2: [82, 13.5], 3: [78.5, 54.5], 4: [85, 26.5], 5: [84, 43.5],
      6: [69, 42], 8: [60, 22.5], 9: [39, 32.5],
    }),
  ],
  strokes: [
    createArrowThrough('pass', [61.5, 44.5], [67, 50.3]),
    createArrowThrough('run', [49.5, 61], [71, 65], [90.5, 61]),
    createArrowThrough('pass', [92.5, 60], [95, 48], [93.8, 36.5]),
    createArrowThrough('run', [76.5, 35.5], [92, 34]),
  ],
  items: [{ id: 'ball', kind: 'ball', ...convertCoordinates([61.5, 44.5]) }],
};

/** One player and one run, for an empty list of tactics. */
export const EMPTY_HISTORY_ILLUSTRATION: Step = {
  tokens: createTokensAt('home', { 9: [31.5, 46] }),
  strokes: [{ ...createArrowThrough('run', [31.5, 46], [60, 45], [85, 30]), width: 8 }],
  items: [],
};
