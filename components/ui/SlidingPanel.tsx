import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SheetBackground } from './SheetBackground';
import { MIN_HEADER_HEIGHT, SheetHeader, SheetHeading, type Heading } from './SheetHeader';

/** After a container resize, BottomSheet ignores a target position of 0 and stays where it was. */
const MIN_TOP_OFFSET = 1;

const SLIDE = { duration: 160 };

type Props = Heading & { marginTop: number; children: ReactNode };

/** A sheet's panel that is as high as its content. It slides in once that is measured. */
export function SlidingPanel({ marginTop, children, ...heading }: Props) {
  const sheet = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height - marginTop);
  const [headerHeight, onHeight] = useState(MIN_HEADER_HEIGHT);
  const maxHeight = containerHeight - headerHeight - MIN_TOP_OFFSET;

  async function closeOrRestore() {
    const isClosed = await heading.onClose?.();
    if (!isClosed) sheet.current?.expand();
  }

  return (
    <View
      style={[styles.container, { marginTop }]}
      onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
    >
      <SheetHeading value={{ ...heading, onHeight }}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          // Otherwise it is clipped, and a browser scrolls the clip to a field focused mid-slide.
          detached
          animationConfigs={SLIDE}
          enablePanDownToClose={!!heading.onClose}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          handleComponent={SheetHeader}
          backgroundComponent={SheetBackground}
          onClose={closeOrRestore}
        >
          <BottomSheetView>
            <View style={{ maxHeight }}>{children}</View>
          </BottomSheetView>
        </BottomSheet>
      </SheetHeading>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });
