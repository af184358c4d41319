import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerLine } from '../../components/squad/PlayerLine';
import {
  Icon,
  ListGroup,
  ListRow,
  Screen,
  SectionLabel,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../design-system';
import { getRotation, getSentOffIds, type RotationEntry } from '../../domain/lineup/rotation';
import type { Lineup } from '../../domain/lineup/schema';
import { createTeamSheet } from '../../domain/lineup/teamSheet';
import type { Match } from '../../domain/match/schema';
import { formatPlayer } from '../../domain/squad/players';
import type { Player } from '../../domain/squad/schema';
import { LineupHeader } from './LineupHeader';
import { RotationRow, type RowBadge } from './RotationRow';
import { SubstitutionBar } from './SubstitutionBar';
import { useSubstitutions } from './useSubstitutions';

interface RotationViewProps {
  match: Match;
  lineup: Lineup;
  squadPlayers: Player[];
  onEdit(): void;
}

/** Who is on the pitch and on the bench, with live minutes and substitutions. */
export function RotationView({
  match,
  lineup,
  squadPlayers,
  onEdit,
}: RotationViewProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const substitutions = useSubstitutions(lineup);
  const { selection } = substitutions;
  const sentOffIds = getSentOffIds(match.events);
  const { onPitch, bench, unavailable } = getRotation(lineup, match, sentOffIds);
  const absentEntries = createTeamSheet(squadPlayers, lineup).filter(
    ({ attendance }) => attendance === 'absent',
  );
  const nextOnPlayer = bench[0]?.player ?? null;

  function getBadge({ id }: Player): RowBadge | null {
    if (id === selection?.player.id) {
      return selection.isOnPitch ? 'goingOff' : 'goingOn';
    }
    if (sentOffIds.has(id)) {
      return 'sentOff';
    }
    return id === nextOnPlayer?.id ? 'nextOn' : null;
  }

  function renderSection(title: string, entries: RotationEntry[], emptyText = ''): ReactElement {
    return (
      <View style={styles.section}>
        <SectionLabel>{title}</SectionLabel>
        <ListGroup>
          {entries.map(entry => (
            <RotationRow
              key={entry.player.id}
              entry={entry}
              matchClock={match}
              team={lineup.team}
              badge={getBadge(entry.player)}
              isSelected={entry.player.id === selection?.player.id}
              onPress={() => substitutions.pressPlayer(entry.player)}
            />
          ))}
          {entries.length === 0 && (
            <Text color="textSubdued" style={styles.emptyText}>
              {emptyText}
            </Text>
          )}
        </ListGroup>
      </View>
    );
  }

  return (
    <Screen
      header={<LineupHeader match={match} />}
      footer={
        <SubstitutionBar
          lineup={lineup}
          nextOnPlayer={nextOnPlayer}
          substitutions={substitutions}
        />
      }
      isScrollable
      maxWidth={isLandscape ? sizes.wideContentWidth : sizes.contentWidth}
      contentStyle={[styles.content, isLandscape && styles.twoColumnContent]}
    >
      <View style={isLandscape && styles.column}>
        {renderSection(`On the pitch · ${onPitch.length}`, onPitch, 'No one is on the pitch.')}
      </View>
      <View style={[styles.content, isLandscape && styles.column]}>
        {renderSection('Bench · fewest minutes first', bench, 'No one is on the bench.')}
        {unavailable.length > 0 && renderSection('Done for today', unavailable)}
        {absentEntries.length > 0 && (
          <View style={styles.section}>
            <SectionLabel>Not here · tap when they arrive</SectionLabel>
            <ListGroup>
              {absentEntries.map(({ player }) => (
                <Touchable
                  key={player.id}
                  aria-label={`${formatPlayer(player)} has arrived`}
                  onPress={() => substitutions.addToBench(player)}
                >
                  <PlayerLine player={player} team={lineup.team}>
                    <Icon name="addPlayer" />
                  </PlayerLine>
                </Touchable>
              ))}
            </ListGroup>
          </View>
        )}
        <ListGroup>
          <ListRow label="Edit starting line-up" icon="edit" onPress={onEdit} />
        </ListGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  twoColumnContent: { flexDirection: 'row' },
  column: { flex: 1 },
  section: { gap: spacing.sm },
  emptyText: { padding: spacing.md },
});
