import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState, useWindowLayout } from '../../design-system';
import { truncateText } from '../../domain/text/text';
import { PitchIllustration, ScoreboardIllustration } from './Illustrations';
import { useHistoryLayout } from './useHistoryLayout';

const MAX_QUOTED_QUERY_LENGTH = 40;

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
  const { isWide: hasSidebar } = useHistoryLayout();
  return (
    <ScrollableArea>
      <EmptyState
        title="No saved tactics yet"
        message="Draw a formation or a set play, save it, and it shows up here."
        illustration={!hasSidebar && <PitchIllustration />}
      >
        <Button label="Open Tactics Board" icon="edit" onPress={onOpen} />
      </EmptyState>
    </ScrollableArea>
  );
}

export function EmptyMatches({ onOpen }: EmptySegmentProps): ReactElement {
  const { isWide: hasSidebar } = useHistoryLayout();
  return (
    <ScrollableArea>
      <EmptyState
        title="No matches yet"
        message="Keep the score and the clock in Match Day, and each match shows up here."
        illustration={!hasSidebar && <ScoreboardIllustration />}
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

const styles = StyleSheet.create({ scrollContent: { flexGrow: 1 } });
