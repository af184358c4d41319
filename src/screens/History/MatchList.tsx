import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSwipeState } from '../../components/SwipeableRow';
import { SectionLabel, spacing } from '../../design-system';
import { formatMonthHeading } from '../../domain/history/dates';
import { groupMatchesByMonth, type MatchGroup } from '../../domain/history/groupMatches';
import { searchMatches } from '../../domain/history/search';
import { sortMatches } from '../../domain/history/sort';
import type { Match } from '../../domain/match/schema';
import { useMatchStore } from '../../state/hooks';
import { SeasonCard } from '../Season/SeasonCard';
import { NoResults } from './EmptyStates';
import { MatchRow } from './MatchRow';
import { RecordList, type SegmentListProps } from './RecordList';
import { RowFrame, type RowPosition } from './RowFrame';
import { SIDEBAR_WIDTH, useHistoryLayout } from './useHistoryLayout';
import { useTodayMs } from './useTodayMs';

const MIN_WIDE_ROW_WIDTH = 560;

type ListItem =
  | { type: 'heading'; key: string; month: MatchGroup['month'] }
  | ({ type: 'match'; key: string; match: Match } & RowPosition);

function createListItems(groups: MatchGroup[]): ListItem[] {
  return groups.flatMap(({ month, matches }): ListItem[] => [
    { type: 'heading', key: `heading:${month}`, month },
    ...matches.map((match, index) => ({
      type: 'match' as const,
      key: match.id,
      match,
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    })),
  ]);
}

function getItemKey(item: ListItem): string {
  return item.key;
}

function getItemType(item: ListItem): string {
  return item.type;
}

export function MatchList({ query, onClearQuery }: SegmentListProps): ReactElement {
  // The list stays mounted under Match Day, where a goal must show before the list is sorted again.
  const matchesById = useDeferredValue(useMatchStore(state => state.matchesById));
  const sortedMatches = useMemo(() => sortMatches([...matchesById.values()]), [matchesById]);
  const items = useMemo(
    () => createListItems(groupMatchesByMonth(searchMatches(sortedMatches, query))),
    [sortedMatches, query],
  );
  const todayMs = useTodayMs();
  const swipeState = useSwipeState();
  const { isWide: hasSidebar, contentWidth } = useHistoryLayout();
  const rowWidth = hasSidebar ? contentWidth - SIDEBAR_WIDTH : contentWidth;
  const isWide = rowWidth >= MIN_WIDE_ROW_WIDTH;

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      item.type === 'heading' ? (
        <SectionLabel style={styles.heading}>
          {item.month ? formatMonthHeading(item.month) : 'In progress'}
        </SectionLabel>
      ) : (
        <RowFrame isFirst={item.isFirst} isLast={item.isLast}>
          <MatchRow match={item.match} todayMs={todayMs} isWide={isWide} swipeState={swipeState} />
        </RowFrame>
      ),
    [todayMs, isWide, swipeState],
  );

  if (items.length === 0) {
    return <NoResults title="No matches found" query={query} onClearQuery={onClearQuery} />;
  }
  return (
    <RecordList
      data={items}
      query={query}
      swipeState={swipeState}
      contentContainerStyle={styles.list}
      ListHeaderComponent={hasSidebar || query !== '' ? null : SeasonCard}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
