import {
  convertCoordinates,
  createArrowThrough,
  createTokensAt,
  HOME_ILLUSTRATION,
  type Coordinates,
} from '../../src/components/board/illustrations';
import { createBoard } from '../../src/domain/board/createBoard';
import {
  LINE_TYPES,
  MAX_STEP_COUNT,
  MAX_TOKEN_COUNT,
  STROKE_WIDTHS,
  type Board,
  type BoardItem,
  type Step,
  type Stroke,
  type Token,
} from '../../src/domain/board/schema';
import { replaceSteps } from '../../src/domain/board/steps';
import { createNextStep } from '../../src/domain/playback/createNextStep';
import { getElement } from '../../src/domain/shared/getElement';
import type { Squad } from '../../src/domain/squad/schema';
import { TACTIC_NAME_MAX_LENGTH, type Tactic } from '../../src/domain/tactic/schema';
import { createTactic, type TacticContent } from '../../src/domain/tactic/tactic';
import { LONG_SQUAD, SEASON_SQUAD } from './squad';

const HOUR_MS = 3_600_000;
const LARGE_TACTIC_COUNT = 1_000;

function createItem(kind: 'ball' | 'cone' | 'mini-goal', coordinates: Coordinates): BoardItem {
  return {
    id: [kind, ...coordinates.map(Math.round)].join('-'),
    kind,
    ...convertCoordinates(coordinates),
  };
}

function createNote(text: string, coordinates: Coordinates): BoardItem {
  return {
    id: `note-${coordinates.join('-')}`,
    kind: 'note',
    text,
    ...convertCoordinates(coordinates),
  };
}

function createZone(centre: Coordinates, size: Coordinates): BoardItem {
  const { x: sizeX, y: sizeY } = convertCoordinates(size);
  return { id: 'zone', kind: 'zone', sizeX, sizeY, ...convertCoordinates(centre) };
}

function assignPlayers(tokens: Token[], { players }: Squad): Token[] {
  return tokens.map(token => {
    const player = players.find(({ number }) => number === token.number);
    return player ? { ...token, player: { id: player.id, name: player.name } } : token;
  });
}

/** Adds one step per element of laterStrokes, with the positions that the previous step leads to. */
function createContent(
  name: string,
  overrides: Partial<Board & Pick<Tactic, 'orientation'>>,
  ...laterStrokes: Stroke[][]
): TacticContent {
  const board = { ...createBoard(overrides.formations?.home ?? '4-4-2'), ...overrides };
  const steps: Step[] = [{ tokens: board.tokens, strokes: board.strokes, items: board.items }];
  laterStrokes.forEach(strokes =>
    steps.push({ ...createNextStep(getElement(steps, -1)), strokes }),
  );
  return { name, orientation: 'portrait', ...replaceSteps(board, steps) };
}

// prettier-ignore
const SEASON_CONTENTS: TacticContent[] = [
  createContent('Corner A', {
    pitchView: 'attacking-half',
    tokens: [
      ...createTokensAt('home', { 5: [84, 30], 6: [86, 20.5], 7: [101, 65], 8: [71.5, 34], 9: [89, 38], 10: [80, 46] }),
      ...createTokensAt('away', { 1: [102, 32.5], 3: [94.5, 49], 4: [97, 26.5], 5: [93, 32] }),
    ],
    items: [createItem('ball', [103, 61.3])],
    strokes: [
      createArrowThrough('pass', [103, 61.3], [99.5, 51], [99.3, 41]),
      createArrowThrough('run', [89, 38], [97.5, 39.5]),
      createArrowThrough('run', [86, 20.5], [94, 17.5], [100, 22.5]),
    ],
  }),
  createContent(
    'Right overlap',
    {
      ...HOME_ILLUSTRATION,
      strokes: [
        createArrowThrough('pass', [61.5, 44.5], [69, 52.5]),
        createArrowThrough('run', [49.5, 61], [62, 64], [73, 63.5]),
      ],
    },
    [
      createArrowThrough('pass', [66, 50], [78, 60], [90, 61]),
      createArrowThrough('run', [73, 63.5], [83, 65], [93, 63]),
      createArrowThrough('run', [69, 27], [84, 33]),
      createArrowThrough('run', [76.5, 35.5], [93, 36]),
    ],
    [
      createArrowThrough('pass', [91, 60], [96, 48], [94.5, 37]),
      createArrowThrough('run', [69, 10], [82, 7], [94, 19]),
    ],
  ),
  createContent('Under-10s 2-3-1', {
    formations: { home: '2-3-1', away: '2-3-1' },
    hasBuildOutLines: true,
    tokens: assignPlayers(
      createTokensAt('home', { 1: [6, 34], 2: [25, 48], 3: [25, 20], 7: [54, 58], 8: [48, 34], 9: [77, 34], 11: [54, 10] }),
      SEASON_SQUAD,
    ),
  }),
  createContent('High press', {
    orientation: 'landscape',
    tokens: [
      ...createTokensAt('home', {
        1: [14, 34], 2: [56, 58], 3: [54, 13], 4: [62, 36], 5: [46, 43], 6: [46, 26],
        7: [80, 52], 8: [72, 45], 9: [84, 34], 10: [72, 25], 11: [80, 16],
      }),
      ...createTokensAt('away', {
        1: [100, 34], 2: [87, 7], 3: [88, 62], 4: [95, 22], 5: [95, 47], 6: [78, 35],
        7: [61, 9], 8: [67, 19], 9: [52, 35], 10: [66, 51], 11: [62, 62],
      }),
    ],
    items: [createZone([88, 56], [28, 22]), createItem('ball', [93, 50.5]), createNote('Press when it goes wide', [30, 58])],
    strokes: [
      createArrowThrough('run', [84, 34], [92, 35.5], [96, 41]),
      createArrowThrough('run', [56, 58], [70, 60], [80, 63]),
    ],
  }),
  createContent(
    'Dribble and finish',
    {
      formations: { home: '1-2', away: '1-2' },
      pitchView: 'attacking-half',
      tokens: [...createTokensAt('home', { 2: [60, 50], 7: [60, 18], 9: [80, 36] }), ...createTokensAt('away', { 2: [90, 30] })],
      items: [
        createItem('ball', [63.9, 18]), createItem('cone', [70, 12]), createItem('cone', [75, 21]),
        createItem('cone', [80, 10]), createItem('mini-goal', [101, 12]), createItem('mini-goal', [101, 56]),
      ],
      strokes: [createArrowThrough('dribble', [63.9, 18], [73, 16], [84, 17])],
    },
    [createArrowThrough('pass', [87, 18], [80, 36]), createArrowThrough('run', [60, 50], [76, 56], [86, 53])],
    [createArrowThrough('pass', [81, 33], [86, 53])],
    [createArrowThrough('shot', [85, 50], [101, 56])],
  ),
  createContent('Kick-off shape', { formations: { home: '4-2-3-1', away: '4-4-2' }, items: [createItem('ball', [52.5, 34])] }),
];

/** The age of each of SEASON_CONTENTS. */
const SEASON_AGES_HOURS = [1, 24, 120, 340, 700, 900];

export function createSeasonTactics(nowMs: number): Tactic[] {
  return SEASON_CONTENTS.map((content, index) =>
    createTactic(
      content,
      `tactic-${index + 1}`,
      nowMs - getElement(SEASON_AGES_HOURS, index) * HOUR_MS,
    ),
  );
}

/** Has the widest labels and names, the longest note, and each line type in each width. */
function createMaxTokenContent(): TacticContent {
  const labels = ['WWW', '守門員', '⚽', 'GK', 'CDM'];
  const tokens = Array.from({ length: MAX_TOKEN_COUNT }, (_, index): Token => ({
    id: `token-${index}`,
    team: index % 2 === 0 ? 'home' : 'away',
    number: 99 - index,
    label: labels[index] ?? null,
    player:
      index % 7 === 0
        ? { id: `player-${index}`, name: getElement(LONG_SQUAD.players, index / 7).name }
        : undefined,
    ...convertCoordinates([2.7 + Math.floor(index / 8) * 9, 2.7 + (index % 8) * 8.94]),
  }));
  const strokes = LINE_TYPES.flatMap((lineType, typeIndex) =>
    STROKE_WIDTHS.map((width, widthIndex) => {
      const y = 5 + (typeIndex * STROKE_WIDTHS.length + widthIndex) * 5.2;
      return { ...createArrowThrough(lineType, [73, y], [83, y + 1.5], [93, y]), width };
    }),
  );
  const items = [
    createNote('Stay compact, then break wide with pace!', [96, 14]),
    createNote('Go', [102, 65]),
  ];
  return createContent('W'.repeat(TACTIC_NAME_MAX_LENGTH), { tokens, strokes, items });
}

/** The ball is passed around a circle of players. */
function createMaxStepContent(): TacticContent {
  const positions = Array.from({ length: 7 }, (_, index): Coordinates => {
    const angle = (2 * Math.PI * index) / 7;
    return [52.5 + 26 * Math.cos(angle), 34 + 26 * Math.sin(angle)];
  });
  const getReceiverPosition = (passIndex: number): Coordinates =>
    getElement(positions, (passIndex * 3) % positions.length);
  const passes = Array.from({ length: MAX_STEP_COUNT }, (_, index) => [
    createArrowThrough('pass', getReceiverPosition(index), getReceiverPosition(index + 1)),
  ]);
  return createContent(
    'Wednesday warm-up: passing star, 2-touch',
    {
      tokens: createTokensAt(
        'home',
        Object.fromEntries(positions.map((position, index) => [index + 2, position])),
      ),
      items: [createItem('ball', [74.6, 34])],
      strokes: getElement(passes, 0),
    },
    ...passes.slice(1),
  );
}

export function createLongTactics(nowMs: number): Tactic[] {
  const renamedContents = SEASON_CONTENTS.map(content => ({
    ...content,
    name: `${content.name} against Wolverhampton Wanderers`.slice(0, TACTIC_NAME_MAX_LENGTH).trim(),
  }));
  return [createMaxTokenContent(), createMaxStepContent(), ...renamedContents].map(
    (content, index) =>
      createTactic(content, `tactic-${index + 1}`, nowMs - (1 + index * 100) * HOUR_MS),
  );
}

export function createLargeTactics(nowMs: number): Tactic[] {
  return Array.from({ length: LARGE_TACTIC_COUNT }, (_, index) => {
    const content = getElement(SEASON_CONTENTS, index % SEASON_CONTENTS.length);
    const name = `${content.name} ${index + 1}`;
    return createTactic(
      { ...content, name },
      `tactic-${index + 1}`,
      nowMs - (1 + index * 20) * HOUR_MS,
    );
  });
}
