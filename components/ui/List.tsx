import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useHasWaited } from '@/lib/hooks/useHasWaited';
import { useListSuspension } from './useListSuspension';

const DRAW_DISTANCE = 250;
/** Off-screen items render after this delay, so that they do not slow the opening animation. */
const OFFSCREEN_RENDER_DELAY_MS = 400;

const ItemSeparator = () => <View style={styles.separator} />;

type Props<Item> = FlashListProps<Item> & {
  /** Identifies the search or filter that selected `data`. A change scrolls to the top. */
  filterKey?: string | null;
};

/** A virtualized list, for a screen or sheet with `scroll={false}`. */
export function List<Item>({ filterKey, ...props }: Props<Item>) {
  const { listRef, isHidden, data } = useListSuspension(props.data);
  const rendersOffscreenItems = useHasWaited(OFFSCREEN_RENDER_DELAY_MS);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [listRef, filterKey]);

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
        data={data}
      />
    </Activity>
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACE.md },
  content: { paddingBottom: SPACE.lg },
});
