import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { SetupValues } from '@/components/setup/setupForm';
import { Button, ListRow, SectionTitle, Sheet, Text } from '@/components/ui';
import type { MatchDetails } from '@/core/schemas/details';
import { useWords } from '@/lib/i18n/useWords';
import { CompetitionFields } from './CompetitionFields';
import { OfficialFields } from './OfficialFields';

type Props = {
  /** The setup form, which holds the first referee's name. */
  control: Control<SetupValues>;
  details: MatchDetails;
  onChange: (details: MatchDetails) => void;
};

/** The competition and the officials of a match that is being set up. */
export function SetupDetails({ control, details, onChange }: Props) {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const referee = useController({ control, name: 'referee' }).field;
  const draft = { ...details, 'firstReferee.name': referee.value };
  const close = () => setIsOpen(false);

  function applyChanges({ 'firstReferee.name': refereeName, ...changes }: MatchDetails) {
    if (refereeName !== undefined) referee.onChange(refereeName);
    onChange({ ...details, ...changes });
  }

  return (
    <>
      <ListRow
        icon="id-card-outline"
        title={t('details.title')}
        subtitle={details.competition}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        tall
        open={isOpen}
        onClose={close}
        title={t('details.title')}
        footer={<Button variant="primary" label={t('common.done')} onPress={close} />}
      >
        <Text variant="caption" tone="muted">
          {t('details.optional')}
        </Text>
        <CompetitionFields draft={draft} onChange={applyChanges} />
        <SectionTitle title={t('details.tab.officials')} />
        <OfficialFields draft={draft} onChange={applyChanges} />
      </Sheet>
    </>
  );
}
