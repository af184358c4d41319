import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { SwipeState } from '../../components/SwipeableRow';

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
  ...listProps
}: RecordListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [query]);

  /** Only a drag does this: the return to the start must leave the search field focused. */
  function dismissKeyboardAndRow(): void {
    Keyboard.dismiss();
    swipeState.setOpenRowId(null);
  }

  return (
    <FlashList
      ref={listRef}
      testID="history-list"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!swipeState.isSwiping}
      onScrollBeginDrag={dismissKeyboardAndRow}
      {...listProps}
    />
  );
}
