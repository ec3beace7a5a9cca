import { Field, Segmented } from '@/components/ui';
import type { Season } from '@/core/schemas/calendar';
import { useWords } from '@/lib/i18n/useWords';
import { useDraft } from '../useDraft';
import { HoursFields } from './HoursFields';
import { WeekdayChoice } from './WeekdayChoice';

export function SeasonFields({ season }: { season: Season }) {
  const { t } = useWords();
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
            <WeekdayChoice value={weekdays} onChange={(value) => editSeason({ weekdays: value })} />
          </Field>
          <HoursFields value={season} onChange={editSeason} />
        </>
      )}
    </>
  );
}
