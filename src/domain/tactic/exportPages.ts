import { LINE_TYPES, type LineType, type Step } from '../board/schema';
import { getSteps } from '../board/steps';
import { getBoardSizeMetres, type Size } from '../geometry/projection';
import type { TacticContent } from './tactic';

// Lengths are in design points. The PNG has 2 pixels per point.
const SHORT_SIDE = 540;
export const CAPTION_HEIGHT = 64;
export const LEGEND_HEIGHT = 40;
export const STEP_LABEL_HEIGHT = 32;
export const STORYBOARD_GAP = 12;

const STEPS_PER_PAGE = 6;
/** The height divided by the width of an upright phone. */
const PHONE_ASPECT_RATIO = 2.2;

/** The content and layout of one exported image. Its short side is always 540. */
export interface ExportPage extends Size {
  steps: Step[];
  firstStepIndex: number;
  /** False for a tactic with one step, whose board fills the image above the caption. */
  isStoryboard: boolean;
  columnCount: number;
  /** The size of each step's board. */
  boardSize: Size;
  /** The line types that the arrows of steps use. Empty unless isStoryboard is true. */
  legend: LineType[];
}

type PageLayout = Pick<ExportPage, 'width' | 'height' | 'columnCount' | 'boardSize'>;

interface Grid {
  columnCount: number;
  rowCount: number;
  /** The width and height of the image that the boards do not cover. */
  reservedSize: Size;
}

/** Returns the layout in which grid fills an image whose short side is SHORT_SIDE. */
function createLayout({ columnCount, rowCount, reservedSize }: Grid, metres: Size): PageLayout {
  const scale = Math.max(
    (SHORT_SIDE - reservedSize.width) / (columnCount * metres.width),
    (SHORT_SIDE - reservedSize.height) / (rowCount * metres.height),
  );
  const boardSize = { width: metres.width * scale, height: metres.height * scale };
  return {
    width: Math.round(columnCount * boardSize.width + reservedSize.width),
    height: Math.round(rowCount * boardSize.height + reservedSize.height),
    columnCount,
    boardSize,
  };
}

/** Returns the width of a board, in screen widths, when an upright phone shows the whole image. */
function getDisplayedBoardWidth({ width, height, boardSize }: PageLayout): number {
  return boardSize.width * Math.min(1 / width, PHONE_ASPECT_RATIO / height);
}

function selectMostReadableLayout(layouts: PageLayout[]): PageLayout {
  return layouts.reduce((best, layout) =>
    getDisplayedBoardWidth(layout) > getDisplayedBoardWidth(best) ? layout : best,
  );
}

function listStoryboardGrids(stepCount: number, hasLegend: boolean): Grid[] {
  const footerHeight = CAPTION_HEIGHT + (hasLegend ? LEGEND_HEIGHT : 0);
  return Array.from({ length: stepCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(stepCount / columnCount);
    const reservedSize = {
      width: (columnCount + 1) * STORYBOARD_GAP,
      height: rowCount * STEP_LABEL_HEIGHT + 2 * STORYBOARD_GAP + footerHeight,
    };
    return { columnCount, rowCount, reservedSize };
  });
}

function listLineTypes(steps: Step[]): LineType[] {
  const arrows = steps.flatMap(step => step.strokes).filter(stroke => stroke.kind === 'arrow');
  return LINE_TYPES.filter(lineType =>
    arrows.some(arrow => (arrow.lineType ?? 'pass') === lineType),
  );
}

/** Returns the images that content exports as: one board, or storyboards of up to 6 steps. */
export function createExportPages(content: TacticContent): ExportPage[] {
  const allSteps = getSteps(content);
  const metres = getBoardSizeMetres(content.orientation, content.pitchView);
  if (allSteps.length === 1) {
    const grid = {
      columnCount: 1,
      rowCount: 1,
      reservedSize: { width: 0, height: CAPTION_HEIGHT },
    };
    const layout = createLayout(grid, metres);
    return [{ ...layout, steps: allSteps, firstStepIndex: 0, isStoryboard: false, legend: [] }];
  }
  return Array.from({ length: Math.ceil(allSteps.length / STEPS_PER_PAGE) }, (_, pageIndex) => {
    const firstStepIndex = pageIndex * STEPS_PER_PAGE;
    const steps = allSteps.slice(firstStepIndex, firstStepIndex + STEPS_PER_PAGE);
    const legend = listLineTypes(steps);
    const grids = listStoryboardGrids(steps.length, legend.length > 0);
    const layout = selectMostReadableLayout(grids.map(grid => createLayout(grid, metres)));
    return { ...layout, steps, firstStepIndex, isStoryboard: true, legend };
  });
}
