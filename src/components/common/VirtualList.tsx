import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { LAYOUT } from '../../styles/layout';

/** By default FlashList anchors the first visible item, which scrolls a new first item out of view. */
const UNANCHORED = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

export function VirtualList<Item>(
  listProps: VirtualListProps<Item>,
): ReactElement {
  return (
    <FlashList
      contentContainerStyle={LAYOUT.screenContent}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
