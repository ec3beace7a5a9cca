import {
  Card,
  ControlRow,
  DateTimeField,
  FieldError,
  IconButton,
  Row,
  Segmented,
  Text,
} from '@/components/ui';
import type { Unavailability } from '@/core/schemas/calendar';
import type { Tournament } from '@/core/schemas/tournament';
import { getPeriodText } from '@/lib/i18n/editorWords';
import { useWords } from '@/lib/i18n/useWords';
import { createPeriod, getPeriodKind, isEmptyPeriod, PERIOD_KINDS } from './periods';
import { PlayDateSelect } from './PlayDateSelect';

const TIME_FIELDS = ['from', 'until'] as const;

type Props = {
  tournament: Tournament;
  value: Unavailability;
  onChange: (period: Unavailability) => void;
  onRemove: () => void;
};

/** One period in which a team cannot play. */
export function PeriodFields({ tournament, value, onChange, onRemove }: Props) {
  const { t, language } = useWords();
  const kind = getPeriodKind(value);
  const description = getPeriodText(t, language, value);
  return (
    <Card>
      <Row>
        <Text variant="strong" grow>
          {description}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('editor.removeItem', { name: description })}
          onPress={onRemove}
        />
      </Row>
      <Segmented
        label={t('entrant.unavailable.title')}
        options={PERIOD_KINDS.map((each) => ({
          value: each,
          label: t(`entrant.unavailable.kind.${each}`),
        }))}
        value={kind}
        onChange={(chosen) =>
          chosen !== kind && onChange(createPeriod(tournament, chosen, value.date))
        }
      />
      <PlayDateSelect
        tournament={tournament}
        requiresDate={kind === 'allDay'}
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
      />
      <ControlRow>
        {TIME_FIELDS.map(
          (field) =>
            value[field] !== null && (
              <DateTimeField
                key={field}
                grow
                mode="time"
                label={t(`editor.${field}`)}
                value={value[field]}
                onChange={(time) => onChange({ ...value, [field]: time })}
              />
            ),
        )}
      </ControlRow>
      <FieldError message={isEmptyPeriod(value) ? t('editor.endsBeforeFrom') : undefined} />
    </Card>
  );
}
