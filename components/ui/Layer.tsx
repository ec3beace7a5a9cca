import { useEffect, useId, type ComponentType, type ReactNode } from 'react';
import {
  Keyboard,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { SCRIM } from '@/constants/colours';
import { MAX_FONT_SCALE } from '@/constants/type';
import { FontScaleLimit } from '@/lib/theme/fontScale';
import { DoubleTapGuard } from './DoubleTapGuard';
import { LayerBelow, useTurn } from './useTurn';

type Props = {
  label: string;
  covered?: boolean;
  onClose: () => void;
  /** Called instead of `onClose` for Android's Back button and the Escape key. */
  onBack?: () => void;
  /** A modal that holds gestures needs a `GestureHandlerRootView` of its own. */
  Root?: ComponentType<ViewProps>;
  children: ReactNode;
};

/** Dims and covers its parent. A tap on it, or VoiceOver's escape gesture, closes what it holds. */
export function Scrim({
  onClose,
  Root = View,
  children,
}: Pick<Props, 'onClose' | 'Root' | 'children'>) {
  useEffect(() => {
    // The keyboard of a field underneath would stay, and hide what has opened.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  return (
    <Root
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
      <DoubleTapGuard />
    </Root>
  );
}

/** A dialog over the dimmed app. It holds the focus; Back, Escape and a tap outside close it. */
export function Layer({ label, covered, onClose, onBack = onClose, Root, children }: Props) {
  const id = useId();
  if (!useTurn(id)) return null;
  return (
    <Modal
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onBack}
    >
      <LayerBelow value={id}>
        <FontScaleLimit max={MAX_FONT_SCALE}>
          <Scrim onClose={onClose} Root={Root}>
            {children}
          </Scrim>
        </FontScaleLimit>
      </LayerBelow>
    </Modal>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: SCRIM } });
