import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FlatList, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TimelineItem } from './useTimeline';

/** Returns a ref for the list, which scrolls to an update that the user posts. */
export function useScrollToNewUpdate(items: TimelineItem[]) {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const unsentCount = items.filter(item => item.type === 'unsent').length;
  const previousUnsentCountRef = useRef(unsentCount);
  const hasNewUpdateRef = useRef(false);

  useEffect(() => {
    hasNewUpdateRef.current ||= unsentCount > previousUnsentCountRef.current;
    previousUnsentCountRef.current = unsentCount;

    // The update is queued while its form still covers the list.
    if (isFocused && hasNewUpdateRef.current) {
      hasNewUpdateRef.current = false;
      // FlatList's own scrollToEnd needs the new row to be measured already.
      const scrollView = listRef.current?.getNativeScrollRef() as
        | ScrollView
        | undefined;
      scrollView?.scrollToEnd({ animated: !isMotionReduced });
    }
  }, [isFocused, isMotionReduced, unsentCount]);

  return listRef;
}
