import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useId, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH, RADIUS, SPACE } from '@/constants/layout';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { Body } from './Body';
import { Layer } from './Layer';
import { OverlayHost } from './OverlayHost';
import { useOverlays } from './overlays';
import { SheetHeader, SheetHeading, MIN_HEADER_HEIGHT } from './SheetHeader';
import { confirmDiscard } from './useLeaveGuard';

/** After a container resize, BottomSheet ignores a target position of 0 and stays where it was. */
const MIN_TOP_OFFSET = 1;

type Props = {
  open: boolean;
  /** Without it the sheet is a prompt, which only its own buttons end. */
  onClose?: () => void;
  /** For a sheet without `onClose`: handles Android's Back button and the Escape key. */
  onBack?: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Full height, whatever it holds. */
  tall?: boolean;
  /** False for a list that scrolls by itself; the sheet is then tall. */
  scroll?: boolean;
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
  children?: ReactNode;
};

/** Its content exists only while it is open. A sheet that opens over another goes inside it. */
export function Sheet({ open, ...rest }: Props) {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet(props: Omit<Props, 'open'>) {
  const { onClose, onBack, title, subtitle, footer, tall, scroll = true, dirty, children } = props;
  const { t } = useWords();
  const id = useId();
  const covered = useOverlays(
    ({ sheets, question }) => !!question || sheets.slice(0, -1).includes(id),
  );
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const marginTop = insets.top + SPACE.sm;
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height - marginTop);
  const [headerHeight, onHeight] = useState(MIN_HEADER_HEIGHT);
  const height = containerHeight - headerHeight - MIN_TOP_OFFSET;
  // A link can open another screen, and a covered scoreboard can raise a prompt.
  if (!useIsFocused()) return null;

  async function close() {
    if (dirty && !(await confirmDiscard(t))) sheet.current?.expand();
    else onClose?.();
  }

  return (
    <Layer covered={covered} label={title} onClose={close} onBack={onBack}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View
          style={[styles.frame, { marginTop }]}
          onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
        >
          <SheetHeading value={{ title, subtitle, onHeight, onClose: onClose && close }}>
            <BottomSheet
              ref={sheet}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              // Otherwise it is clipped, and a browser scrolls the clip to a field focused mid-slide.
              detached
              animationConfigs={SLIDE}
              enablePanDownToClose={!!onClose}
              enableContentPanningGesture={false}
              enableOverDrag={false}
              handleComponent={SheetHeader}
              backgroundComponent={Ground}
              onClose={close}
            >
              <BottomSheetView>
                <View
                  style={[
                    tall || !scroll ? { height } : { maxHeight: height },
                    { paddingBottom: insets.bottom },
                  ]}
                >
                  <Body scroll={scroll} footer={footer}>
                    {children}
                  </Body>
                </View>
              </BottomSheetView>
            </BottomSheet>
          </SheetHeading>
        </View>
      </KeyboardAvoidingView>
      <OverlayHost sheet={id} />
    </Layer>
  );
}

function Ground({ style }: BottomSheetBackgroundProps) {
  const { background, line } = usePalette();
  return (
    <View style={[style, styles.ground, { backgroundColor: background, borderColor: line }]} />
  );
}

const SLIDE = { duration: 160 };

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.sheet,
    pointerEvents: 'box-none',
  },
  ground: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
  },
});
