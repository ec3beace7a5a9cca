import { StyleSheet } from 'react-native';
import { Chip, Field, Row, Segmented } from '@/components/ui';
import type { Season } from '@/core/schemas/calendar';
import { getWeekdayName, WEEKDAYS } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { toggleItem } from '../listEdits';
import { useDraft } from '../useDraft';
import { HoursFields } from './HoursFields';

export function SeasonFields({ season }: { season: Season }) {
  const { t, language } = useWords();
  const { applyEdits } = useDraft();
  const { weekdays, usesHomeHalls } = season;
  const editSeason = (fields: Partial<Season>) =>
    applyEdits({ type: 'setSeason', season: { ...season, ...fields } });

  return (
    <>
      <Field
        label={t('editor.season.venue')}
        hint={usesHomeHalls ? t('editor.season.homeHallsHint') : undefined}
      >
        <Segmented
          label={t('editor.season.venue')}
          options={[
            { value: false, label: t('editor.season.oneVenue') },
            { value: true, label: t('editor.season.homeHalls') },
          ]}
          value={usesHomeHalls}
          onChange={(value) => editSeason({ usesHomeHalls: value })}
        />
      </Field>
      {!usesHomeHalls && (
        <>
          <Field
            label={t('editor.season.weekdays')}
            error={weekdays.length === 0 ? t('editor.season.noWeekday') : undefined}
          >
            <Row wrap gap="xs" style={styles.chips}>
              {WEEKDAYS.map((weekday) => (
                <Chip
                  key={weekday}
                  label={getWeekdayName(language, weekday, 'short')}
                  aria-label={getWeekdayName(language, weekday, 'long')}
                  selected={weekdays.includes(weekday)}
                  onPress={() => editSeason({ weekdays: toggleItem(weekdays, weekday).sort() })}
                />
              ))}
            </Row>
          </Field>
          <HoursFields value={season} onChange={editSeason} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
