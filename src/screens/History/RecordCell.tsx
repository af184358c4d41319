import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type ReactElement, type Ref, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

type ListRef = RefObject<Pick<FlashListRef<unknown>, 'getLayout'> | null>;

export const ListRefContext = createContext<ListRef>({ current: null });

interface RecordCellProps extends ViewProps {
  ref: Ref<View>;
  index: number;
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * A FlashList cell that drops a layout event if the list has shrunk below index since the event was
 * queued. FlashList throws on such an event: https://github.com/Shopify/flash-list/issues/2291
 */
export function RecordCell({ index, onLayout, ...viewProps }: RecordCellProps): ReactElement {
  const listRef = useContext(ListRefContext);

  function forwardLayoutEvent(event: LayoutChangeEvent): void {
    if (listRef.current?.getLayout(index)) {
      onLayout(event);
    }
  }

  return <View {...viewProps} testID="history-cell" onLayout={forwardLayoutEvent} />;
}
