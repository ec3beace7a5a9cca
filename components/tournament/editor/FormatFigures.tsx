import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import type { Tournament } from '@/core/schemas/tournament';
import type { FormatCard } from '@/core/tournament/templates/card';
import { getDayInZone, isAfterLastDay } from '@/core/tournament/clock';
import { formatDay, formatNumber, formatTime } from '@/lib/i18n/format';
import { useWords } from '@/lib/i18n/useWords';

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <View style={styles.figure}>
      <Text variant="score" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

export function FormatFigures({ draft, card }: { draft: Tournament; card: FormatCard }) {
  const { t, language } = useWords();
  const { matches, heats, fewest, endsAt, secondFinal } = card;
  if (!endsAt) return null;

  const { startDate, timeZone } = draft;
  const finishDay = getDayInZone(endsAt, timeZone);
  const notes = [
    heats > 0 && t('editor.card.heats', { count: heats }),
    secondFinal && t('editor.card.secondFinal'),
    isAfterLastDay(draft, endsAt) && t('editor.card.overruns'),
  ].filter(Boolean);

  return (
    <>
      <Row style={styles.figures}>
        <Figure
          value={formatNumber(language, matches)}
          label={t('editor.card.matches', { count: matches })}
        />
        <Figure value={String(fewest)} label={t('editor.card.fewest')} />
        <Figure
          value={formatTime(language, endsAt, timeZone)}
          label={
            finishDay === startDate
              ? t('editor.card.finish')
              : t('editor.card.finishOn', { day: formatDay(language, finishDay) })
          }
        />
      </Row>
      {notes.length > 0 && (
        <Text variant="caption" tone="violet">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' }, figure: { flex: 1 } });
