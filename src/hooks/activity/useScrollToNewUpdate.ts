import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { FlatList, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TimelineItem } from './useTimeline';

/** Scrolling renders more rows, so a content size change within this time scrolls again. */
const RENDER_TIMEOUT_MS = 2000;

/** Returns the list's props that scroll it to an update that the user posts. */
export function useScrollToNewUpdate(items: TimelineItem[]) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const unsentCount = items.filter(item => item.type === 'unsent').length;
  const previousUnsentCountRef = useRef(unsentCount);
  const hasNewUpdateRef = useRef(false);
  const repeatUntilMsRef = useRef(0);

  const scrollToEnd = useCallback(() => {
    repeatUntilMsRef.current = Date.now() + RENDER_TIMEOUT_MS;
    // FlatList's own scrollToEnd needs the new row to be measured already.
    const scrollView = listRef.current?.getNativeScrollRef() as
      | ScrollView
      | undefined;
    scrollView?.scrollToEnd({ animated: !isMotionReduced });
  }, [isMotionReduced]);

  useEffect(() => {
    hasNewUpdateRef.current ||= unsentCount > previousUnsentCountRef.current;
    previousUnsentCountRef.current = unsentCount;

    // The update is queued while its form still covers the list.
    if (isFocused && hasNewUpdateRef.current) {
      hasNewUpdateRef.current = false;
      scrollToEnd();
    }
  }, [isFocused, scrollToEnd, unsentCount]);

  return {
    ref: listRef,
    onContentSizeChange() {
      if (Date.now() < repeatUntilMsRef.current) {
        scrollToEnd();
      }
    },
    onScrollBeginDrag() {
      repeatUntilMsRef.current = 0;
    },
  };
}
