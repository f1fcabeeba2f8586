import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * FlashList holds the visible rows still when rows are added above them. A list
 * that is not scrolled should show the added rows instead.
 */
export function useStayAtTop<Item>(firstItemKey: string | undefined) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isAtTopRef = useRef(true);

  useLayoutEffect(() => {
    if (!isAtTopRef.current) {
      return;
    }
    // FlashList corrects the offset in the current frame.
    const frameId = requestAnimationFrame(() => listRef.current?.scrollToTop());
    return () => cancelAnimationFrame(frameId);
  }, [firstItemKey]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    isAtTopRef.current = event.nativeEvent.contentOffset.y <= 0;
  }

  return { listRef, handleScroll };
}
