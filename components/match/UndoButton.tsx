import { StyleSheet, View } from 'react-native';
import { Badge, confirm, Icon, Text, Touchable } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { replayHeat } from '@/core/heat/replay';
import { findMatchOrHeat } from '@/core/log/applyAction';
import { isLateChange } from '@/core/log/lateChange';
import { nextUndo } from '@/core/log/undo';
import { replay } from '@/core/match/replay';
import type { MatchEvent, MatchLog } from '@/core/schemas/event';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { eventText, eventTypeText } from '@/lib/i18n/eventWords';
import { formatDateTime } from '@/lib/i18n/format';
import { getViolationText } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import type { Translate } from '@/lib/i18n/translate';
import { useWords } from '@/lib/i18n/useWords';
import { usePalette } from '@/lib/theme/usePalette';
import { ONE_LINE } from './board/fit';

type Props = {
  log: MatchLog;
  onPress: () => unknown;
  /** Why the match may not be changed at all. */
  lockedReason?: string | null;
  /** Fills the room that its parent has. */
  grow?: boolean;
  pressOnTouchEnd?: boolean;
};

function actionText(t: Translate, log: MatchLog, event: MatchEvent) {
  const { match } = replay(log);
  if (match) return eventText(t, match.state.teams, event);
  const state = replayHeat(log).heat?.state;
  // Whoever won the last rally of a heat holds the side.
  const winner = event.type === 'point' && state?.pairs[state.holder];
  return winner ? dotted(t('heat.rally'), winner.team.name) : eventTypeText(t, event);
}

/** Names what it would take back, and counts the undos that are left. */
export function UndoButton({ log, onPress, lockedReason, grow, pressOnTouchEnd }: Props) {
  const { t, language } = useWords();
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const played = findMatchOrHeat(log);
  const undo = nextUndo(log);
  const action = undo.ok ? actionText(t, log, undo.value.target) : null;
  const available = undo.ok ? undo.value.available : 0;
  const counted = `${t('eventType.undo')} (${available})`;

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
    <Touchable
      repeatable={!played?.endedAt}
      pressOnTouchEnd={pressOnTouchEnd}
      aria-label={action ? `${counted}: ${action}` : counted}
      disabledReason={lockedReason ?? (!undo.ok && getViolationText(t, undo.error))}
      onPress={confirmAndUndo}
      style={[styles.button, { backgroundColor: palette.raised }, grow && styles.grow]}
    >
      <View style={styles.line}>
        <Icon name="arrow-undo" size={18} />
        <Text variant={isNarrow ? 'label' : 'strong'} {...ONE_LINE} maxFontSizeMultiplier={1}>
          {t('eventType.undo')}
        </Text>
        <Badge label={String(available)} tone="accent" />
      </View>
      {action && (
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1} centred>
          {action}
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
