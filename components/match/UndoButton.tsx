import { StyleSheet, View } from 'react-native';
import {
  Badge,
  confirm,
  Icon,
  joinDistinct,
  Text,
  Touchable,
  useSentenceFitter,
  type TouchableProps,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { replayHeat } from '@/core/heat/replay';
import { findMatchOrHeat } from '@/core/log/applyAction';
import { isLateChange } from '@/core/log/lateChange';
import { nextUndo } from '@/core/log/undo';
import { replay } from '@/core/match/replay';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { useContentWidth } from '@/lib/hooks/useContentWidth';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { eventText, eventTypeText } from '@/lib/i18n/eventWords';
import { formatDateTime } from '@/lib/i18n/format';
import { getViolationText } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { ONE_LINE } from './board/fit';

interface UndoDescription {
  /** What Undo would take back. */
  action: string | null;
  available: number;
  disabledReason: string | null;
}

type CommonProps = Pick<TouchableProps, 'pressOnTouchEnd'> & {
  onPress: () => unknown;
  /** Fills the room that its parent has. */
  grow?: boolean;
};

type Props = CommonProps & {
  log: MatchLog;
  /** Why the match may not be changed at all. */
  lockedReason?: string | null;
};

function actionText(t: Translate, log: MatchLog, event: MatchEvent) {
  const { match } = replay(log);
  if (match) return eventText(t, match.state.teams, event);
  const state = replayHeat(log).heat?.state;
  // Whoever won the last rally of a heat holds the side.
  const winner = event.type === 'point' && state?.pairs[state.holder];
  return winner ? dotted(t('heat.rally'), winner.team.name) : eventTypeText(t, event);
}

export function describeUndo(t: Translate, log: MatchLog): UndoDescription {
  const undo = nextUndo(log);
  if (!undo.ok)
    return { action: null, available: 0, disabledReason: getViolationText(t, undo.error) };
  const { target, available } = undo.value;
  return { action: actionText(t, log, target), available, disabledReason: null };
}

/** The Undo button of `log`. Long after the end of the match, it asks first. */
export function UndoButton({ log, onPress, lockedReason, ...rest }: Props) {
  const { t, language } = useWords();
  const played = findMatchOrHeat(log);
  const undo = describeUndo(t, log);
  const { action } = undo;

  async function confirmAndUndo() {
    if (!action || !played?.endedAt || !isLateChange(played, Date.now())) return onPress();
    const isConfirmed = await confirm({
      title: t('match.lateUndo.title'),
      message: t('match.lateUndo.message', {
        action,
        time: formatDateTime(language, played.endedAt),
      }),
      confirmLabel: t('eventType.undo'),
      cancelLabel: t('common.back'),
      destructive: true,
    });
    return isConfirmed && onPress();
  }

  return (
    <UndoButtonView
      {...rest}
      {...undo}
      disabledReason={lockedReason ?? undo.disabledReason}
      repeatable={!played?.endedAt}
      onPress={confirmAndUndo}
    />
  );
}

type ViewProps = CommonProps & UndoDescription & Pick<TouchableProps, 'repeatable'>;

const ACTION_TEXT = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1 } as const;
const SMALL_ACTION_TEXT = {
  ...ACTION_TEXT,
  numberOfLines: 2,
  style: { fontSize: 11, lineHeight: 12 },
};

/** Names what it would take back, and counts the undos that are left. */
export function UndoButtonView({ action, available, grow, ...rest }: ViewProps) {
  const { t } = useWords();
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const width = useContentWidth() - 2 * SPACE.sm;
  const fitSentence = useSentenceFitter({ ...ACTION_TEXT, width }, { ...SMALL_ACTION_TEXT, width });
  const fitted = action ? fitSentence(action) : null;
  const counted = `${t('eventType.undo')} (${available})`;
  return (
    <Touchable
      {...rest}
      aria-label={action && fitted ? `${counted}: ${joinDistinct(fitted.text, action)}` : counted}
      style={[styles.button, { backgroundColor: palette.raised }, grow && styles.grow]}
    >
      <View style={styles.line}>
        <Icon name="arrow-undo" size={18} />
        <Text variant={isNarrow ? 'label' : 'strong'} {...ONE_LINE} maxFontSizeMultiplier={1}>
          {t('eventType.undo')}
        </Text>
        <Badge label={String(available)} tone="accent" maxFontSizeMultiplier={1} />
      </View>
      {fitted && (
        <Text {...(fitted.isSmall ? SMALL_ACTION_TEXT : ACTION_TEXT)} tone="muted" centred>
          {fitted.text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACE.sm, borderRadius: RADIUS.control },
  grow: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
