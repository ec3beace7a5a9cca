import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';

const Gap = () => <View style={styles.gap} />;

/** A long list of cards, for a screen or sheet with `scroll={false}`. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // Otherwise an item added at the top would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACE.md },
  content: { paddingBottom: SPACE.lg },
});
