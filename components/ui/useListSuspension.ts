import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On the web an unfocused screen has `display: none`. FlashList would measure each item's height as
 * 0 and mount every item, so the caller puts it in a hidden Activity while `isHidden` is true.
 *
 * A suspended FlashList throws if its data shrinks. The returned `data` therefore follows
 * `latestData` only while the list is active. On phones the list is always active.
 */
export function useListSuspension<Item>(latestData: FlashListProps<Item>['data']) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isFocused = useIsFocused();
  const isHidden = Platform.OS === 'web' && !isFocused;
  const [isSuspended, setIsSuspended] = useState(false);
  const [data, setData] = useState(latestData);
  if (isHidden && !isSuspended) setIsSuspended(true);
  if (!isHidden && !isSuspended && data !== latestData) setData(latestData);

  useEffect(() => {
    if (isHidden || !isSuspended) return;
    // A debounced `onScroll` that fires while the list is hidden reports offset 0. This corrects it.
    const scrollElement: HTMLElement | undefined = listRef.current?.getScrollableNode();
    scrollElement?.dispatchEvent(new Event('scroll'));
    // eslint-disable-next-line react-hooks/set-state-in-effect -- must follow FlashList's own effects
    setIsSuspended(false);
  }, [isHidden, isSuspended]);

  return { listRef, isHidden, data };
}
