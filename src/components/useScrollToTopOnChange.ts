import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

/** Returns the ref of a list that scrolls to its top whenever `filterKey` changes. */
export function useScrollToTopOnChange<Item>(filterKey: string) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filterKey]);
  return listRef;
}
