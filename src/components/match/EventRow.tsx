import type { ReactElement } from 'react';
import { Text } from '../../design-system';
import { isGoal } from '../../domain/match/events';
import { getTeamName } from '../../domain/match/match';
import { formatMatchTime } from '../../domain/match/matchTime';
import { formatScore } from '../../domain/match/result';
import type { GoalKind, Match, MatchEvent } from '../../domain/match/schema';
import type { TimelineEntry } from '../../domain/match/timeline';
import { CARD_LABELS, CardMark } from './CardMark';
import { TimelineRow } from './TimelineRow';

export const GOAL_KIND_LABELS: Record<GoalKind, string> = {
  regular: 'Goal',
  penalty: 'Penalty',
  'own-goal': 'Own goal',
};

interface EventRowProps {
  match: Match;
  entry: TimelineEntry;
  /** If true, a goal without a scorer reads "Add scorer" instead of its team's name. */
  isSquadEvent: boolean;
  onPress(): void;
}

/** A card has no running score to show its team, so its description names the team. */
function formatDescription(event: MatchEvent, teamName: string): string | null {
  if (!isGoal(event)) {
    return event.player ? `${CARD_LABELS[event.type]} · ${teamName}` : CARD_LABELS[event.type];
  }
  if (event.goalKind !== 'regular') {
    return GOAL_KIND_LABELS[event.goalKind];
  }
  return event.assist && `Assist: ${event.assist.name}`;
}

/** The score after a goal, with the number that did not change subdued. */
function RunningScore({ event, score }: TimelineEntry): ReactElement {
  return (
    <Text variant="number" color="textSubdued">
      <Text variant="number" color={event.team === 'home' ? 'text' : 'textSubdued'}>
        {score.home}
      </Text>
      –
      <Text variant="number" color={event.team === 'away' ? 'text' : 'textSubdued'}>
        {score.away}
      </Text>
    </Text>
  );
}

export function EventRow({ match, entry, isSquadEvent, onPress }: EventRowProps): ReactElement {
  const { event, score } = entry;
  const teamName = getTeamName(match, event.team);
  const time = event.time && formatMatchTime(event.time, match);
  const isScorerRequested =
    isSquadEvent && isGoal(event) && event.goalKind !== 'own-goal' && event.player === null;
  const title = event.player?.name ?? (isScorerRequested ? 'Add scorer' : teamName);
  const description = formatDescription(event, teamName);
  // The name begins with the visible text, so that voice control can select the row by it.
  const accessibleNameParts = isGoal(event)
    ? [time, title, formatScore(score), description, `goal for ${teamName}`]
    : [time, title, description];
  return (
    <TimelineRow
      time={time ?? '–'}
      team={event.team}
      title={title}
      isTitleAction={isScorerRequested}
      description={description}
      trailing={isGoal(event) ? <RunningScore {...entry} /> : <CardMark type={event.type} />}
      accessibleName={accessibleNameParts.filter(Boolean).join(', ')}
      testID="match-event-row"
      onPress={onPress}
    />
  );
}
