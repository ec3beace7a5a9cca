import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useHasWaited } from '@/lib/hooks/useHasWaited';

const DRAW_DISTANCE = 250;
/** Off-screen items render after this delay, so that they do not slow the opening animation. */
const OFFSCREEN_RENDER_DELAY_MS = 400;

const ItemSeparator = () => <View style={styles.separator} />;

/** A virtualized list, for a screen or sheet with `scroll={false}`. */
export function List<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const rendersOffscreenItems = useHasWaited(OFFSCREEN_RENDER_DELAY_MS);
  const isFocused = useIsFocused();
  // On the web an unfocused screen has `display: none`. FlashList would measure each item's height
  // as 0 and mount all of `data` to fill its viewport. A hidden Activity suspends the measuring.
  const isHidden = Platform.OS === 'web' && !isFocused;
  const wasHiddenRef = useRef(false);

  useEffect(() => {
    const isShownAgain = wasHiddenRef.current && !isHidden;
    wasHiddenRef.current = isHidden;
    if (!isShownAgain) return;
    // A debounced `onScroll` that fires while the list is hidden reports offset 0. This corrects it.
    const scrollElement: HTMLElement | undefined = listRef.current?.getScrollableNode();
    scrollElement?.dispatchEvent(new Event('scroll'));
  }, [isHidden]);

  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <FlashList
        ref={listRef}
        ItemSeparatorComponent={ItemSeparator}
        keyboardShouldPersistTaps="handled"
        // When enabled, an item inserted at index 0 is rendered above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        drawDistance={rendersOffscreenItems ? DRAW_DISTANCE : 0}
        {...props}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACE.md },
  content: { paddingBottom: SPACE.lg },
});
