import { getTeamName } from '../match/match';
import type { Goal, Match } from '../match/schema';
import { formatGoal } from '../match/timeline';
import { formatCount } from '../text/text';

const MAX_LISTED_GOAL_COUNT = 5;

function formatRemovedGoal(goal: Goal, match: Match): string {
  const description = formatGoal(goal, match);
  return goal.player ? description : `${getTeamName(match, goal.team)} ${description}`.trim();
}

/** Returns for example "Saving removes 2 goals: Tigers 45+1′, Ava 52′", or null for no goals. */
export function formatRemovalNotice(removedGoals: Goal[], match: Match): string | null {
  if (removedGoals.length === 0) {
    return null;
  }
  const listedGoals = removedGoals.slice(0, MAX_LISTED_GOAL_COUNT);
  const list = listedGoals.map(goal => formatRemovedGoal(goal, match)).join(', ');
  const unlistedCount = removedGoals.length - listedGoals.length;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return `Saving removes ${formatCount(removedGoals.length, 'goal')}: ${list}${suffix}`;
}
