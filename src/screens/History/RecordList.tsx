import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { SwipeState } from '../../components/SwipeableRow';
import { ListRefContext, RecordCell } from './RecordCell';

/** Its default would keep a newly saved record above the visible area. */
const SCROLL_ANCHORING = { disabled: true };

export interface SegmentListProps {
  query: string;
  onClearQuery(): void;
}

interface RecordListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its start when query changes. */
  query: string;
  swipeState: SwipeState;
}

/** The FlashList of both segments, set up for searching and for rows that swipe. */
export function RecordList<Item>({
  query,
  swipeState,
  data,
  renderItem,
  ...listProps
}: RecordListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  // FlashList mutates its row indices while it renders, so an interrupted deferred render would
  // leave them outside data. An update from a layout effect is never interrupted.
  const [committedProps, setCommittedProps] = useState({ data, renderItem });
  useLayoutEffect(() => setCommittedProps({ data, renderItem }), [data, renderItem]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [query]);

  /** Only a drag does this: the return to the start must leave the search field focused. */
  function dismissKeyboardAndRow(): void {
    Keyboard.dismiss();
    swipeState.setOpenRowId(null);
  }

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        testID="history-list"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!swipeState.isSwiping}
        onScrollBeginDrag={dismissKeyboardAndRow}
        CellRendererComponent={RecordCell}
        {...committedProps}
        {...listProps}
      />
    </ListRefContext>
  );
}
