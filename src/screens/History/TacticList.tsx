import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSwipeState } from '../../components/SwipeableRow';
import { sizes, spacing, useWindowLayout } from '../../design-system';
import { searchTactics } from '../../domain/history/search';
import { sortTactics } from '../../domain/history/sort';
import type { Tactic } from '../../domain/tactic/schema';
import { useTacticStore } from '../../state/hooks';
import { NoResults } from './EmptyStates';
import { RecordList, type SegmentListProps } from './RecordList';
import { RowFrame } from './RowFrame';
import { TACTIC_ROW_PADDING, TacticRow } from './TacticRow';
import { useHistoryLayout } from './useHistoryLayout';
import { useTodayMs } from './useTodayMs';

const MIN_COLUMN_WIDTH = 300;
const CELL_GAP = spacing.lg;

interface TacticGrid {
  columnCount: number;
  isTile: boolean;
  thumbnailWidth: number;
}

/** A tablet shows a grid of tiles. A phone shows rows, in two columns if it is in landscape. */
function useTacticGrid(): TacticGrid {
  const { isTablet, isNarrow, fontScale } = useWindowLayout();
  const { contentWidth } = useHistoryLayout();
  const minColumnWidth = MIN_COLUMN_WIDTH * (isTablet ? 1 : Math.max(1, fontScale));
  const columnCount = Math.max(
    1,
    Math.floor((contentWidth + CELL_GAP) / (minColumnWidth + CELL_GAP)),
  );
  if (isTablet && columnCount > 1) {
    const tileWidth = (contentWidth + CELL_GAP) / columnCount - CELL_GAP;
    const thumbnailWidth = tileWidth - 2 * (sizes.border + TACTIC_ROW_PADDING);
    return { columnCount, isTile: true, thumbnailWidth };
  }
  const thumbnailWidth = isNarrow || columnCount > 1 ? 90 : 120;
  return { columnCount, isTile: false, thumbnailWidth };
}

function getTacticId(tactic: Tactic): string {
  return tactic.id;
}

export function TacticList({ query, onClearQuery }: SegmentListProps): ReactElement {
  const tacticsById = useTacticStore(state => state.tacticsById);
  const sortedTactics = useMemo(() => sortTactics([...tacticsById.values()]), [tacticsById]);
  const tactics = useMemo(() => searchTactics(sortedTactics, query), [sortedTactics, query]);
  const todayMs = useTodayMs();
  const swipeState = useSwipeState();
  const { columnCount, isTile, thumbnailWidth } = useTacticGrid();
  const isGrid = columnCount > 1;
  const lastIndex = tactics.length - 1;

  const renderTactic = useCallback<ListRenderItem<Tactic>>(
    ({ item, index }) => (
      <View style={isGrid ? styles.gridCell : styles.rowCell}>
        <RowFrame isFirst={isGrid || index === 0} isLast={isGrid || index === lastIndex}>
          <TacticRow
            tactic={item}
            todayMs={todayMs}
            thumbnailWidth={thumbnailWidth}
            isTile={isTile}
            swipeState={swipeState}
          />
        </RowFrame>
      </View>
    ),
    [isGrid, isTile, lastIndex, todayMs, thumbnailWidth, swipeState],
  );

  if (tactics.length === 0) {
    return <NoResults title="No tactics found" query={query} onClearQuery={onClearQuery} />;
  }
  return (
    <RecordList
      data={tactics}
      query={query}
      swipeState={swipeState}
      numColumns={columnCount}
      contentContainerStyle={styles.list}
      keyExtractor={getTacticId}
      renderItem={renderTactic}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg - CELL_GAP / 2,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  rowCell: { paddingHorizontal: CELL_GAP / 2 },
  gridCell: { paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
});
