import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  getFullTextProps,
  Icon,
  MARK_INSET,
  NameText,
  TeamMark,
  Text,
  Touchable,
  useNameShortener,
} from '@/components/ui';
import { SPACE, TOUCH } from '@/constants/layout';
import type { SkippedEvent } from '@/core/log/violation';
import { isCorrectable } from '@/core/match/corrections/edits';
import type { HistoryEntry } from '@/core/match/replay';
import { scoreText } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { eventText } from '@/lib/i18n/eventWords';
import {
  consequenceTexts,
  entryText,
  getViolationText,
  teamNamedBy,
  type Names,
} from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useFontScale, useIsTextVeryLarge } from '@/lib/theme/fontScale';
import { Cards } from '../Cards';
import type { OpenSheet } from '../desk';

type EntryProps = Pick<MatchState, 'teams' | 'left'> & {
  entry: HistoryEntry;
  /** Without it the line is read-only. */
  open?: OpenSheet;
  /** Keeps the line `TOUCH` high: it omits what followed, and truncates a long text. */
  isCompact?: boolean;
};

export function EntryLine({ teams, left, entry, open, isCompact }: EntryProps) {
  const { t } = useWords();
  const { action, mark } = entry;
  const side = teamNamedBy(action);
  const onPress = open && isCorrectable(entry) ? () => open({ kind: 'entry', entry }) : null;
  return (
    <Line
      colour={side ? teams[side].colour : undefined}
      score={scoreText(entry.score, left)}
      text={entryText(t, teams, entry)}
      notes={isCompact ? [] : consequenceTexts(t, teams, entry)}
      isCompact={isCompact}
      mark={mark}
      onPress={onPress}
    >
      {action.type === 'sanction' && <Cards kind={action.payload.kind} />}
      {onPress && <Icon name="pencil" size={16} tone="muted" />}
    </Line>
  );
}

export function SkippedLine({ teams, event, violation }: SkippedEvent & { teams: Names }) {
  const { t } = useWords();
  return (
    <Line
      score="—"
      text={eventText(t, teams, event)}
      notes={[getViolationText(t, violation)]}
      mark="skipped"
    />
  );
}

const SCORE_WIDTH = 52;
/** A sanction's card and the pencil, and a badge in a compact line, with their gaps. */
const ICONS_WIDTH = 48;
const BADGE_WIDTH = 110;

type LineProps = {
  colour?: string;
  score: string;
  text: string;
  notes: string[];
  mark: HistoryEntry['mark'] | 'skipped';
  isCompact?: boolean;
  onPress?: (() => void) | null;
  children?: ReactNode;
};

function Line({ colour, score, text, notes, mark, isCompact, onPress, children }: LineProps) {
  const { t } = useWords();
  const styles = useStyles();
  const isCounted = mark !== 'struck' && mark !== 'cancelled' && mark !== 'skipped';
  const badge = mark && (
    <Badge label={t(`match.history.${mark}`)} tone={isCounted ? 'violet' : 'live'} />
  );
  const textProps = isCompact && { numberOfLines: 2, maxFontSizeMultiplier: 1 };
  const isStacked = useIsTextVeryLarge() && !isCompact;
  const fontScale = useFontScale();
  const scoreWidth = isStacked ? 0 : SCORE_WIDTH * fontScale + SPACE.sm;
  const badgeWidth = isCompact && badge ? BADGE_WIDTH : 0;
  const width = useContentWidth() - MARK_INSET - scoreWidth - ICONS_WIDTH - badgeWidth;
  const shortenNames = useNameShortener({ ...textProps, width, isSentence: true });
  const shortText = shortenNames(text);
  const style = [styles.line, isCompact && styles.compact];
  const scoreLabel = (
    <Text variant="strong" tabular style={styles.score}>
      {score}
    </Text>
  );
  const content = (
    <>
      <TeamMark colour={colour} />
      {!isStacked && scoreLabel}
      <View style={styles.description}>
        {isStacked && scoreLabel}
        <Text
          {...textProps}
          {...(shortText !== text && getFullTextProps(text))}
          tone={isCounted ? 'text' : 'muted'}
          style={!isCounted && styles.struck}
        >
          {shortText}
        </Text>
        {notes.length > 0 && (
          <NameText isSentence variant="caption" tone="accent" width={width}>
            {notes.join('\n')}
          </NameText>
        )}
        {!isCompact && badge && <View style={styles.mark}>{badge}</View>}
      </View>
      {isCompact && badge}
      {children}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable accessibilityHint={t('match.correct.title')} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH,
    paddingVertical: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.line,
  },
  compact: { height: TOUCH, paddingVertical: 0, borderBottomWidth: 0 },
  score: { minWidth: SCORE_WIDTH, flexShrink: 0 },
  description: { flex: 1, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
  mark: { alignItems: 'flex-start' },
}));
