import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  IconButton,
  LoadingState,
  Screen,
  SegmentedControl,
  sizes,
  spacing,
  type Segment,
} from '../../design-system';
import { useLaunchStore, useMatchStore, useTacticStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { SeasonCard } from '../Season/SeasonCard';
import { useOpenMatchDay } from '../shared/match/useOpenMatchDay';
import { EmptyMatches, EmptyTactics } from './EmptyStates';
import { PitchIllustration, ScoreboardIllustration } from './Illustrations';
import { MatchList } from './MatchList';
import { SearchField } from './SearchField';
import { TacticList } from './TacticList';
import { SIDEBAR_WIDTH, useHistoryLayout } from './useHistoryLayout';

type SegmentName = 'tactics' | 'matches';

const SEGMENTS: Segment<SegmentName>[] = [
  { value: 'tactics', label: 'Tactics', testID: 'history-tactics' },
  { value: 'matches', label: 'Matches', testID: 'history-matches' },
];

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { isWide } = useHistoryLayout();
  const openMatchDay = useOpenMatchDay();
  const isLoaded = useLaunchStore(state => state.isHistoryLoaded);
  const hasTactics = useTacticStore(state => state.tacticsById.size > 0);
  const hasMatches = useMatchStore(state => state.matchesById.size > 0);
  const [segment, setSegment] = useState<SegmentName>(
    isLoaded && hasMatches && !hasTactics ? 'matches' : 'tactics',
  );
  const [query, setQuery] = useState('');
  // Deferring the list's render keeps the search field responsive.
  const listQuery = useDeferredValue(query);
  // A list mounts in a task of its own, so that the tap that opens it gets a response first.
  const canMountList = useDeferredValue<SegmentName | null>(segment, null) === segment;

  const isTactics = segment === 'tactics';
  const hasRecords = isLoaded && (isTactics ? hasTactics : hasMatches);
  // Tactics have no summary that would fill a sidebar, so their controls form a row above the list.
  const hasSidebar = isWide && isLoaded && !(isTactics && hasTactics);
  const hasControlRow = isWide && !hasSidebar;

  function selectSegment(nextSegment: SegmentName): void {
    setSegment(nextSegment);
    clearQuery();
  }

  function clearQuery(): void {
    setQuery('');
  }

  /** Clears query first, which would otherwise hide the new record on return. */
  function createRecord(): void {
    clearQuery();
    if (isTactics) {
      navigation.navigate('Board');
    } else {
      openMatchDay();
    }
  }

  function renderSidebarFooter(): ReactElement {
    if (hasRecords) {
      return <SeasonCard />;
    }
    return isTactics ? <PitchIllustration /> : <ScoreboardIllustration />;
  }

  function renderContent(): ReactElement | null {
    if (!isLoaded) {
      return <LoadingState label="Loading your history" />;
    }
    if (!hasRecords) {
      return isTactics ? (
        <EmptyTactics onOpen={createRecord} />
      ) : (
        <EmptyMatches onOpen={createRecord} />
      );
    }
    const List = isTactics ? TacticList : MatchList;
    return canMountList ? <List query={listQuery} onClearQuery={clearQuery} /> : null;
  }

  return (
    <Screen
      maxWidth={sizes.wideContentWidth}
      contentStyle={[styles.content, hasSidebar && styles.sidebarContent]}
      header={
        <Header title="History" onBack={navigation.goBack}>
          {hasRecords && (
            <IconButton
              icon="add"
              label={isTactics ? 'New tactic' : 'New match'}
              onPress={createRecord}
            />
          )}
        </Header>
      }
    >
      <View
        style={[styles.controls, hasSidebar && styles.sidebar, hasControlRow && styles.controlRow]}
      >
        <SegmentedControl
          label="Show"
          segments={SEGMENTS}
          value={segment}
          style={hasControlRow && styles.rowSegments}
          onChange={selectSegment}
        />
        {hasRecords && (
          <SearchField
            label={isTactics ? 'Search tactics' : 'Search teams'}
            query={query}
            style={hasControlRow && styles.fill}
            onChange={setQuery}
          />
        )}
        {hasSidebar && renderSidebarFooter()}
      </View>
      <View style={styles.fill}>{renderContent()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0, gap: 0 },
  sidebarContent: { flexDirection: 'row' },
  controls: { padding: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  sidebar: { width: SIDEBAR_WIDTH, paddingRight: 0 },
  controlRow: { flexDirection: 'row', gap: spacing.lg },
  rowSegments: { width: SIDEBAR_WIDTH - spacing.lg },
  fill: { flex: 1 },
});
