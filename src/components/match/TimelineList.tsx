import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, ListGroup, radii, sizes, spacing, Text } from '../../design-system';
import { formatScore } from '../../domain/match/result';
import type { Match, MatchEvent } from '../../domain/match/schema';
import { getShootOutScore } from '../../domain/match/shootOut';
import { getTimeline } from '../../domain/match/timeline';
import type { Team } from '../../domain/shared/schema';
import { EventRow } from './EventRow';
import { TimelineRow } from './TimelineRow';

export interface TimelineListProps {
  match: Match;
  /** The side that the squad plays on, or null if it does not play in match. */
  squadTeam: Team | null;
  /** If true, the rows scroll inside their frame, which is at most as high as its parent. */
  isScrollable?: boolean;
  onPressEvent(event: MatchEvent): void;
  onPressShootOut(): void;
}

/** The shoot-out and the events of match, newest first. The empty state fills its parent. */
export function TimelineList({
  match,
  squadTeam,
  isScrollable = false,
  onPressEvent,
  onPressShootOut,
}: TimelineListProps): ReactElement {
  const styles = useStyles();
  const shootOutScore = getShootOutScore(match);

  if (match.events.length === 0 && shootOutScore === null) {
    return (
      <View style={styles.empty}>
        <Text variant="caption" color="textSubdued" align="center" maxFontSizeMultiplier={1.3}>
          Goals appear here with their minute
        </Text>
      </View>
    );
  }
  const rows = (
    <ListGroup style={styles.rows}>
      {shootOutScore && (
        <TimelineRow
          time="Pens"
          team={null}
          title="Shoot-out"
          description={null}
          trailing={<Text variant="number">{formatScore(shootOutScore)}</Text>}
          accessibleName={`Pens, Shoot-out, ${formatScore(shootOutScore)}`}
          testID="shoot-out-row"
          onPress={onPressShootOut}
        />
      )}
      {getTimeline(match).map(entry => (
        <EventRow
          key={entry.event.id}
          match={match}
          entry={entry}
          isSquadEvent={entry.event.team === squadTeam}
          onPress={() => onPressEvent(entry.event)}
        />
      ))}
    </ListGroup>
  );
  return (
    <ListGroup style={styles.frame}>
      {isScrollable ? (
        <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled">
          {rows}
        </ScrollView>
      ) : (
        rows
      )}
    </ListGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flexShrink: 1 },
  rows: { borderWidth: 0, borderRadius: 0 },
  empty: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.divider,
    borderRadius: radii.md,
  },
}));
