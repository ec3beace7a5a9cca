import { getContrast } from 'color2k';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useFontScale } from '@/lib/theme/fontScale';
import { usePalette } from '@/lib/theme/usePalette';
import { CARD_INSET } from './Card';
import { NameText } from './NameText';
import { Row } from './Row';

const MARK_WIDTH = 5;
/** The sets won and the points of a live match, with their gaps. */
const SCORE_WIDTH = 56;

/** What a `TeamMark` and its gap take of a row. */
export const MARK_INSET = MARK_WIDTH + SPACE.sm;

/** Grey for a team not yet known; outlined where its colour would vanish into the card. */
export function TeamMark({ colour }: { colour?: string }) {
  const palette = usePalette();
  const faint = !!colour && getContrast(colour, palette.card) < 1.35;
  return (
    <View
      style={[
        styles.mark,
        { backgroundColor: colour ?? palette.line },
        faint && { borderWidth: 1, borderColor: palette.muted },
      ]}
    />
  );
}

type Props = {
  name: string;
  colour?: string;
  muted?: boolean;
  grow?: boolean;
  /** The room for the name, if it is less than a card leaves beside a score. */
  nameWidth?: number;
  /** Without it, the name wraps into as many lines as it needs. */
  numberOfLines?: number;
  /** Shown at the end of the line, such as a score. */
  children?: ReactNode;
};

export function TeamLine(props: Props) {
  const { name, colour, muted, grow, nameWidth, numberOfLines, children } = props;
  const defaultWidth = useContentWidth() - CARD_INSET - MARK_INSET - SCORE_WIDTH * useFontScale();
  return (
    <Row grow={grow}>
      <TeamMark colour={colour} />
      <NameText
        variant="strong"
        tone={muted ? 'muted' : 'text'}
        grow
        width={nameWidth ?? defaultWidth}
        numberOfLines={numberOfLines}
      >
        {name}
      </NameText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ mark: { width: MARK_WIDTH, height: 20, borderRadius: 3 } });
