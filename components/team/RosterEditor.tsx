import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Button, Column, FieldError, Row, SectionTitle, Text } from '@/components/ui';
import { MAX_ROSTER, type Player } from '@/core/schemas/team';
import { lowestFreeNumber, type EditedTeam } from '@/core/team/editedTeam';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { PasteRosterSheet } from './PasteRosterSheet';
import { PlayerRow } from './PlayerRow';

export function RosterEditor() {
  const { t } = useWords();
  const { newId } = useStores();
  const { control, getValues } = useFormContext<EditedTeam>();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'players' });
  const [pastingInto, setPastingInto] = useState<Player[]>();
  const [isAddingLicences, setIsAddingLicences] = useState(false);
  const showLicences = isAddingLicences || fields.some(({ licence }) => licence);
  const full = t('paste.reasons.rosterFull', { limit: MAX_ROSTER });

  function add() {
    const number = lowestFreeNumber(getValues('players'));
    append(
      { id: newId(), number, name: '', role: 'player' },
      { focusName: `players.${fields.length}.number` },
    );
  }

  return (
    <Column gap="sm">
      <SectionTitle title={t('team.players')}>
        <Text variant="caption" tone="muted" tabular>
          {fields.length} / {MAX_ROSTER}
        </Text>
      </SectionTitle>
      {fields.length > MAX_ROSTER && <FieldError message={full} />}
      {fields.length === 0 && <Text tone="muted">{t('team.noPlayers')}</Text>}
      {fields.map(({ id }, index) => (
        <PlayerRow key={id} index={index} showLicence={showLicences} onRemove={remove} />
      ))}
      <Row wrap>
        <Button
          grow
          icon="add"
          label={t('team.addPlayer')}
          disabledReason={fields.length >= MAX_ROSTER && full}
          onPress={add}
        />
        <Button
          grow
          icon="clipboard-outline"
          label={t('paste.title')}
          onPress={() => setPastingInto(getValues('players'))}
        />
      </Row>
      {fields.length > 0 && !showLicences && (
        <Button
          variant="quiet"
          label={t('team.addLicences')}
          onPress={() => setIsAddingLicences(true)}
        />
      )}
      {pastingInto && (
        <PasteRosterSheet
          roster={pastingInto}
          onChange={replace}
          onClose={() => setPastingInto(undefined)}
        />
      )}
    </Column>
  );
}
