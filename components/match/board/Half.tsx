import { getContrast } from 'color2k';
import { StyleSheet, View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { joinDistinct, Text, Touchable, useNameShortener } from '@/components/ui';
import { inkOn } from '@/constants/colours';
import { RADIUS, SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import { findFontSize } from '@/core/text/textLayout';
import { useMeasuredSize, type Size } from '@/lib/hooks/useMeasuredSize';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { ONE_LINE } from './fit';
import { DOT_PITCH, ServeTag, SetDots, StakeTag } from './HalfMarks';

const UNMEASURED: Size = { width: 0, height: 0 };

type Props = {
  /** What a tap records, to be spoken. */
  action: string;
  name: string;
  colour: string;
  points: number;
  onPress: () => void;
  /** Under the name: a heat has the pair's part, and a match the team's sets. */
  part?: string;
  setsWon?: number;
  setsToWin?: number;
  /** The tags at the foot. */
  stake?: string | null;
  serve?: string | null;
  /** For the score-only board: enlarges the name and the marks, to be read from a distance. */
  scale?: number;
};

/** The height of two tags, which is kept free above and below the points. */
const TAGS_HEIGHT = 58;
/** The height of one row of marks, in a half that is wide enough to put them side by side. */
const MARK_ROW_HEIGHT = 44;
/** A digit's height and width, as shares of its font size. */
const DIGIT = { height: 0.76, width: 0.62 };

/** A long name shrinks to this share of its usual size before it is shortened. */
const MIN_NAME_SCALE = 0.75;
const PADDING = 6;

/** The dots for sets are the smallest mark, so they grow faster than the others. */
const getDotScale = (scale: number) => scale * scale;

function typeSizes(
  { width, height }: Size,
  name: string,
  nameWidth: number,
  points: number,
  scale: number,
  isWide: boolean,
) {
  const nameLines = !isWide && height > 240 * scale * scale ? 2 : 1;
  const usualName = Math.min(34 * scale, Math.max(15, Math.min(width / 8, height / 10)));
  const margin = isWide
    ? MARK_ROW_HEIGHT * scale
    : Math.max(
        TAGS_HEIGHT * scale,
        nameLines * usualName * 1.2 + SPACE.lg * (1 + getDotScale(scale)),
      );
  const digits = Math.max(2, String(points).length);
  const fitting = Math.min((height - 2 * margin) / DIGIT.height, width / digits / DIGIT.width);
  return {
    nameLines,
    nameSize: findFontSize(
      name,
      { typeface: 'display', width: nameWidth, lineCount: nameLines },
      { min: Math.max(15, usualName * MIN_NAME_SCALE), max: usualName },
    ),
    figureSize: Math.max(56, fitting),
  };
}

/** One team's side of the board: its name and points, as large as they fit, all one button. */
export function Half(props: Props) {
  const {
    action,
    name,
    colour,
    points,
    onPress,
    part,
    setsWon = 0,
    setsToWin,
    stake,
    serve,
    scale = 1,
  } = props;
  const { t } = useWords();
  const palette = usePalette();
  const isStill = useReducedMotion();
  const { ref, size: room = UNMEASURED, onLayout } = useMeasuredSize();
  const ink = inkOn(colour);
  const isWide = props.scale !== undefined && room.width > room.height;
  const markStyle = isWide ? styles.row : styles.stack;
  const dotsWidth = (setsToWin ?? 0) * DOT_PITCH * getDotScale(scale);
  const rowInset = 2 * (SPACE.sm + SPACE.xs) + SPACE.lg + dotsWidth;
  const nameWidth = room.width
    ? room.width - 2 * (PADDING + 1) - (isWide ? rowInset : 0)
    : Infinity;
  const { nameLines, nameSize, figureSize } = typeSizes(
    room,
    name,
    nameWidth,
    points,
    scale,
    isWide,
  );
  const nameProps = {
    variant: 'title' as const,
    numberOfLines: nameLines,
    allowFontScaling: false,
    style: [isWide ? styles.nameInRow : styles.name, { fontSize: nameSize }],
  };
  const shortenName = useNameShortener({ ...nameProps, width: nameWidth });
  const shownName = shortenName(name);
  const borderColor = getContrast(colour, palette.background) < 1.35 ? palette.muted : colour;
  const pop = points % 2 === 0 ? motion.evenPop : motion.oddPop;
  const sets = setsToWin && t('match.setsWon', { sets: setsWon });
  const spoken = [
    `${action}, ${joinDistinct(name, shownName)}`,
    part,
    String(points),
    stake,
    serve,
    sets,
  ].filter(Boolean);

  return (
    <Touchable
      ref={ref}
      onLayout={onLayout}
      repeatable
      pressOnTouchEnd
      aria-label={`${spoken.join('. ')}.`}
      onPress={onPress}
      style={[styles.half, nameLines > 1 && styles.tall, { backgroundColor: colour, borderColor }]}
    >
      <View style={markStyle}>
        <Text {...nameProps} colour={ink} centred>
          {shownName}
        </Text>
        {part && (
          <Text variant="label" colour={ink} {...ONE_LINE}>
            {part}
          </Text>
        )}
        {setsToWin && (
          <SetDots won={setsWon} needed={setsToWin} colour={colour} scale={getDotScale(scale)} />
        )}
      </View>
      <View style={[styles.centre, room.width === 0 && styles.unmeasured]}>
        <Animated.Text
          allowFontScaling={false}
          style={[styles.points, { color: ink, fontSize: figureSize }, !isStill && pop]}
        >
          {points}
        </Animated.Text>
      </View>
      <View style={markStyle}>
        {stake && <StakeTag label={stake} scale={scale} />}
        {serve && <ServeTag label={serve} colour={colour} scale={scale} />}
      </View>
    </Touchable>
  );
}

const ENLARGED = { transform: [{ scale: 1.12 }] };
const POP_TIMING = { animationDuration: 160, animationTimingFunction: 'ease-out' } as const;

/** An animation restarts when its keyframes change, so two equivalent ones alternate. */
const motion = css.create({
  evenPop: { ...POP_TIMING, animationName: css.keyframes({ from: ENLARGED }) },
  oddPop: {
    ...POP_TIMING,
    animationName: css.keyframes({ from: ENLARGED, to: { transform: [{ scale: 1 }] } }),
  },
});

const styles = StyleSheet.create({
  half: {
    flex: 1,
    justifyContent: 'space-between',
    padding: PADDING,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    userSelect: 'none',
  },
  tall: { paddingVertical: SPACE.md },
  stack: { alignItems: 'center', gap: SPACE.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.sm,
  },
  nameInRow: { paddingHorizontal: SPACE.xs },
  name: { alignSelf: 'stretch' },
  centre: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  points: { ...TYPE.score, fontVariant: ['tabular-nums'], textAlign: 'center' },
  unmeasured: { opacity: 0 },
});
