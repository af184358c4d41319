import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BoardView } from '../../components/board';
import { EMPTY_HISTORY_ILLUSTRATION } from '../../components/board/illustrations';
import { ScoreLine } from '../../components/match/ScoreLine';
import { Button, Card, EmptyState, spacing, Text, useWindowLayout } from '../../design-system';
import { createProjection } from '../../domain/geometry/projection';
import { formatClock } from '../../domain/match/clock';
import { truncateText } from '../../domain/text/text';

const MAX_QUOTED_QUERY_LENGTH = 40;
const BLANK_SCOREBOARD = { homeName: 'Home', awayName: 'Away', homeScore: 0, awayScore: 0 };

interface EmptySegmentProps {
  /** Opens the tool that creates the segment's records. */
  onOpen(): void;
}

function ScrollableArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

export function EmptyTactics({ onOpen }: EmptySegmentProps): ReactElement {
  const { isShort, isTablet } = useWindowLayout();
  const fullWidth = isTablet ? 400 : 240;
  const boxSize = { width: isShort ? 150 : fullWidth, height: Infinity };
  return (
    <ScrollableArea>
      <EmptyState
        title="No saved tactics yet"
        message="Draw a formation or a set play, save it, and it shows up here."
        illustration={
          <Card style={styles.illustration}>
            <BoardView
              projection={createProjection(boxSize, 'landscape')}
              step={EMPTY_HISTORY_ILLUSTRATION}
              hasFrame={false}
            />
          </Card>
        }
      >
        <Button label="Open Tactics Board" icon="edit" onPress={onOpen} />
      </EmptyState>
    </ScrollableArea>
  );
}

export function EmptyMatches({ onOpen }: EmptySegmentProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <ScrollableArea>
      <EmptyState
        title="No matches yet"
        message="Keep the score and the clock, and every match is saved here."
        illustration={
          <View aria-hidden>
            <Card
              background="scorePanel"
              style={styles.illustration}
              contentStyle={[styles.scoreboard, !isShort && styles.tallScoreboard]}
            >
              <ScoreLine match={BLANK_SCOREBOARD} scoreFontSize={isShort ? 44 : 64} />
              <Text variant="number" color="highlight" align="center">
                {formatClock(0)}
              </Text>
            </Card>
          </View>
        }
      >
        <Button label="Open Match Day" icon="timer" onPress={onOpen} />
      </EmptyState>
    </ScrollableArea>
  );
}

interface NoResultsProps {
  title: string;
  query: string;
  onClearQuery(): void;
}

export function NoResults({ title, query, onClearQuery }: NoResultsProps): ReactElement {
  const { isShort } = useWindowLayout();
  const quotedQuery = `“${truncateText(query, MAX_QUOTED_QUERY_LENGTH)}”`;
  return (
    <ScrollableArea>
      <EmptyState
        icon={isShort ? undefined : 'search'}
        title={title}
        message={`Nothing is saved with ${quotedQuery}. Check the spelling or try fewer words.`}
      >
        <Button label="Show all" variant="secondary" onPress={onClearQuery} />
      </EmptyState>
    </ScrollableArea>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  illustration: { marginBottom: spacing.sm, transform: [{ rotate: '-3deg' }] },
  scoreboard: { width: 250, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tallScoreboard: { paddingVertical: spacing.xl },
});
