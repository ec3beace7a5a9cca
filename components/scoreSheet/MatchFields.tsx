import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Button, DateTimeField, Field, Segmented, TextField } from '@/components/ui';
import { SIDES } from '@/core/match/sides';
import { MAX_NAME_LENGTH } from '@/core/schemas/common';
import { TOSS_FIELDS } from '@/core/schemas/details';
import { useWords } from '@/lib/i18n/useWords';
import { CompetitionFields } from './CompetitionFields';
import type { DraftProps } from './detailsDraft';
import type { MatchProps } from './WithMatch';

/** A time on the day of the match, in the device's time zone. */
function ScheduledTimeField({ match, draft: { scheduledAt }, onChange }: MatchProps & DraftProps) {
  const { t } = useWords();
  const label = t('details.scheduledAt');
  if (!scheduledAt) {
    return (
      <Button icon="add" label={label} onPress={() => onChange({ scheduledAt: match.startedAt })} />
    );
  }
  const day = lightFormat(scheduledAt, 'yyyy-MM-dd');
  return (
    <>
      <DateTimeField
        mode="time"
        label={label}
        value={lightFormat(scheduledAt, 'HH:mm')}
        onChange={(time) => onChange({ scheduledAt: parseISO(`${day}T${time}`).toISOString() })}
      />
      <Button
        variant="quiet"
        label={t('common.clear')}
        onPress={() => onChange({ scheduledAt: '' })}
      />
    </>
  );
}

export function MatchFields(props: MatchProps & DraftProps) {
  const { match, record, draft, onChange } = props;
  const { t } = useWords();
  const { teams, format } = match.state;
  const teamOptions = SIDES.map((side) => ({ value: String(side), label: teams[side].name }));
  return (
    <>
      <CompetitionFields draft={draft} onChange={onChange} />
      <TextField
        label={t('setup.court')}
        maxLength={MAX_NAME_LENGTH}
        value={draft.court ?? ''}
        onChange={(court) => onChange({ court })}
      />
      {!record.tournamentId && <ScheduledTimeField {...props} />}
      {!format.rotates &&
        TOSS_FIELDS.map((key) => (
          <Field key={key} label={t(`details.${key}`)}>
            <Segmented
              label={t(`details.${key}`)}
              options={teamOptions}
              value={draft[key]}
              onChange={(side) => onChange({ [key]: side === draft[key] ? '' : side })}
            />
          </Field>
        ))}
    </>
  );
}
