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

const MIN_TILE_WIDTH = 300;
const TILE_GAP = spacing.lg;

/** A tablet shows a grid of tiles; a phone shows one column of rows. */
function useTacticGrid(): { columnCount: number; thumbnailWidth: number } {
  const { isTablet, isNarrow } = useWindowLayout();
  const { rowWidth } = useHistoryLayout();
  const columnCount = Math.floor((rowWidth + TILE_GAP) / (MIN_TILE_WIDTH + TILE_GAP));
  if (!isTablet || columnCount < 2) {
    return { columnCount: 1, thumbnailWidth: isNarrow ? 90 : 120 };
  }
  const tileWidth = (rowWidth + TILE_GAP) / columnCount - TILE_GAP;
  return { columnCount, thumbnailWidth: tileWidth - 2 * (sizes.border + TACTIC_ROW_PADDING) };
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
  const { hasSidebar } = useHistoryLayout();
  const { columnCount, thumbnailWidth } = useTacticGrid();
  const isGrid = columnCount > 1;
  const lastIndex = tactics.length - 1;

  const renderTactic = useCallback<ListRenderItem<Tactic>>(
    ({ item, index }) => (
      <View style={isGrid ? styles.tileCell : styles.rowCell}>
        <RowFrame isFirst={isGrid || index === 0} isLast={isGrid || index === lastIndex}>
          <TacticRow
            tactic={item}
            todayMs={todayMs}
            thumbnailWidth={thumbnailWidth}
            isTile={isGrid}
            swipeState={swipeState}
          />
        </RowFrame>
      </View>
    ),
    [isGrid, lastIndex, todayMs, thumbnailWidth, swipeState],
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
      contentContainerStyle={[styles.list, hasSidebar && styles.sidebarList]}
      keyExtractor={getTacticId}
      renderItem={renderTactic}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg - TILE_GAP / 2,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  sidebarList: { paddingTop: spacing.lg },
  rowCell: { paddingHorizontal: TILE_GAP / 2 },
  tileCell: { paddingHorizontal: TILE_GAP / 2, paddingBottom: TILE_GAP },
});
