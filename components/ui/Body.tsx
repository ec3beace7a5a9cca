import { useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { MAX_WIDTH, SPACE } from '@/constants/layout';
import { MAX_FOOTER_FONT_SCALE } from '@/constants/type';
import { useIsKeyboardUp } from '@/lib/hooks/useIsKeyboardUp';
import { useIsOnItsSide } from '@/lib/hooks/useIsOnItsSide';
import { FontScaleLimit } from '@/lib/theme/fontScale';

type Props = { scroll: boolean; wide?: boolean; footer?: ReactNode; children: ReactNode };

/** The centred column that a screen's header, content and footer share. */
export const columnStyle = (wide?: boolean) => [styles.column, !wide && styles.narrow];

/** What a screen or sheet holds, above a footer that stays in view. */
export function Body({ scroll, wide, footer, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const isOnItsSide = useIsOnItsSide();
  // The keyboard then leaves room for the footer or for the field.
  const crowded = useIsKeyboardUp() && isOnItsSide;

  /** As the keyboard shrinks the view, Android keeps the focused field in it, and iOS does not. */
  function showField() {
    const field = TextInput.State.currentlyFocusedInput();
    const view = scroller.current?.getNativeScrollRef();
    const content = view?.children[0];
    if (!field || !view || !content?.contains(field)) return;
    const { bottom, height } = view.getBoundingClientRect();
    const needed = field.getBoundingClientRect().bottom + SPACE.xl;
    if (needed <= bottom) return;
    scroller.current?.scrollTo({ y: needed - content.getBoundingClientRect().top - height });
  }

  return (
    <>
      {scroll ? (
        <ScrollView
          ref={scroller}
          onLayout={Platform.OS === 'ios' ? showField : undefined}
          // So that a keyboard can scroll a page that has no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[columnStyle(wide), styles.content, styles.scrolling]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle(wide), styles.content, styles.fixed]}>{children}</View>
      )}
      {!!footer && !crowded && (
        <View style={[columnStyle(wide), styles.footer]}>
          <FontScaleLimit max={MAX_FOOTER_FONT_SCALE}>{footer}</FontScaleLimit>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: SPACE.lg },
  narrow: { maxWidth: MAX_WIDTH.screen },
  content: { gap: SPACE.md, paddingTop: SPACE.xs },
  scrolling: { flexGrow: 1, paddingBottom: SPACE.lg },
  fixed: { flex: 1 },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
