import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/layout';
import { MAX_HEADER_FONT_SCALE } from '@/constants/type';
import { useIsOnItsSide } from '@/lib/hooks/useIsOnItsSide';
import { FontScaleLimit } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { Body, columnStyle } from './Body';
import { Header, type HeaderProps } from './Header';

/** A phone on its side has no height to spare, so there the footer stands beside the title. */
const ROOM_FOR_BOTH = 640;

type Props = Partial<HeaderProps> & {
  /** Stays in view under the title, or in its place when there is none. */
  header?: ReactNode;
  footer?: ReactNode;
  /** False for a body that fills the screen: a scoreboard, or a list that scrolls by itself. */
  scroll?: boolean;
  /** Uses the whole width of a tablet or laptop. */
  wide?: boolean;
  children?: ReactNode;
};

export function Screen({ title, header, footer, scroll = true, wide, children, ...rest }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFooterOnTop =
    useIsOnItsSide() && width > ROOM_FOR_BOTH && title !== undefined && !!footer;
  const frame = {
    backgroundColor: palette.background,
    paddingTop: Math.max(insets.top, SPACE.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: rest.tab ? 0 : insets.bottom,
  };
  return (
    <View role="main" style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={columnStyle(wide)}>
          <FontScaleLimit max={MAX_HEADER_FONT_SCALE}>
            {title !== undefined && (
              <Header title={title} {...rest}>
                {isFooterOnTop && <View style={styles.beside}>{footer}</View>}
              </Header>
            )}
            {header}
          </FontScaleLimit>
        </View>
        <Body scroll={scroll} wide={wide} footer={!isFooterOnTop && footer}>
          {children}
        </Body>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { minWidth: '46%', maxWidth: '60%', marginLeft: SPACE.lg, marginVertical: SPACE.xs },
});
