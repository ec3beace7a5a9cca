import { StyleSheet, View } from 'react-native';
import { ControlRow, Text } from '@/components/ui';
import type { Tone } from '@/constants/colours';
import { getDayInZone } from '@/core/tournament/clock';
import { getDateRange } from '@/core/tournament/draft/calendar';
import type { FormatCard } from '@/core/tournament/templates/card';
import { formatDayAndMonth } from '@/lib/i18n/editorWords';
import { formatDay, formatNumber, formatTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';
import { useIsTextEnlarged } from '@/lib/theme/fontScale';
import { useDraft } from './useDraft';

type FigureProps = { value: string; label: string; tone?: Tone };

function Figure({ value, label, tone }: FigureProps) {
  const isTextEnlarged = useIsTextEnlarged();
  return (
    <View style={isTextEnlarged ? styles.naturalWidth : styles.equalWidth}>
      <Text variant="score" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone={tone ?? 'muted'}>
        {label}
      </Text>
    </View>
  );
}

/** Without `card` it shows dashes, so that the list does not jump when the figures arrive. */
export function FormatFigures({ card }: { card: FormatCard | undefined }) {
  const { t, language } = useWords();
  const { draft } = useDraft();
  const { season, timeZone } = draft;
  if (card && card.matches + card.heats === 0) return null;
  const formatCount = (count?: number) =>
    count === undefined ? '–' : formatNumber(language, count);

  function getFinishFigure(): FigureProps {
    const count = card?.unplacedCount;
    if (count) {
      return {
        value: formatCount(count),
        label: t('editor.card.unplaced', { count }),
        tone: 'live',
      };
    }
    if (!card?.endsAt) return { value: '–', label: t('editor.card.finish') };
    const finishDay = getDayInZone(card.endsAt, timeZone);
    if (season) {
      return { value: formatDayAndMonth(language, finishDay), label: t('editor.card.lastDate') };
    }
    const label =
      finishDay === getDateRange(draft).firstDate
        ? t('editor.card.finish')
        : t('editor.card.finishOn', { day: formatDay(language, finishDay) });
    return { value: formatTime(language, card.endsAt, timeZone), label };
  }

  const notes = [
    !!card?.heats && t('editor.card.heats', { count: card.heats }),
    card?.secondFinal && t('editor.card.secondFinal'),
  ].filter(Boolean);

  return (
    <>
      <ControlRow style={styles.figures}>
        <Figure
          value={formatCount(card?.matches)}
          label={t('editor.card.matches', { count: card?.matches ?? 0 })}
        />
        {season ? (
          <Figure
            value={formatCount(card?.dateCount)}
            label={t('editor.card.evenings', { count: card?.dateCount ?? 0 })}
          />
        ) : (
          <Figure value={formatCount(card?.fewest)} label={t('editor.card.fewest')} />
        )}
        <Figure {...getFinishFigure()} />
      </ControlRow>
      {notes.length > 0 && (
        <Text variant="caption" tone="violet">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start' },
  equalWidth: { flex: 1 },
  naturalWidth: { flexGrow: 1, maxWidth: '100%' },
});
