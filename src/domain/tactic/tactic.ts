import { extractBoard } from '../board/extractBoard';
import type { Board } from '../board/schema';
import { formatTimestamp, getNextUpdatedAt } from '../shared/timestamp';
import { truncateText } from '../text/text';
import { TACTIC_NAME_MAX_LENGTH, type Orientation, type Tactic } from './schema';

const COPY_SUFFIX = ' copy';

/** The part of a tactic that the user edits. An unsaved board can be exported in this form. */
export interface TacticContent extends Board {
  name: string;
  orientation: Orientation;
}

function extractContent(content: TacticContent): TacticContent {
  return { name: content.name, orientation: content.orientation, ...extractBoard(content) };
}

export function createTactic(content: TacticContent, id: string, nowMs: number): Tactic {
  const createdAt = formatTimestamp(nowMs);
  return { id, createdAt, updatedAt: createdAt, thumbnailUri: null, ...extractContent(content) };
}

/** thumbnailUri keeps naming the previous file until the thumbnail is regenerated. */
export function updateTactic(tactic: Tactic, content: TacticContent, nowMs: number): Tactic {
  const updatedAt = getNextUpdatedAt(tactic.updatedAt, nowMs);
  return { ...tactic, ...extractContent(content), updatedAt };
}

export function renameTactic(tactic: Tactic, name: string, nowMs: number): Tactic {
  return updateTactic(tactic, { ...tactic, name }, nowMs);
}

/** Returns a new tactic whose name ends in " copy" and is within the length limit. */
export function duplicateTactic(tactic: Tactic, id: string, nowMs: number): Tactic {
  const name = truncateText(tactic.name, TACTIC_NAME_MAX_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
  return createTactic({ ...tactic, name }, id, nowMs);
}

/** The name changes with every save, because image caches key on the URI. */
export function getThumbnailFileName({ id, updatedAt }: Tactic): string {
  return `thumbnail-${id}-${Date.parse(updatedAt)}.png`;
}
