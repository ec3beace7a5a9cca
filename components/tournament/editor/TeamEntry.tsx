import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { EntryListSheet } from '@/components/import/EntryListSheet';
import { SkippedRows } from '@/components/import/SkippedRows';
import { Button, ControlRow, FormText, Row } from '@/components/ui';
import { MAX_TEAMS } from '@/core/schemas/stage';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { AddDivisionSheet } from './divisions/AddDivisionSheet';
import { useEditorForm } from './form';
import { SavedTeamsSheet } from './SavedTeamsSheet';
import { useDraft } from './useDraft';
import { useTypedTeams } from './useTypedTeams';

/** Teams are typed, pasted, imported or picked from the saved ones. */
export function TeamEntry() {
  const { t } = useWords();
  const { control } = useEditorForm();
  const { divisions } = useDraft().draft;
  const { maxCount, readNames, addImportedEntries, addTypedTeams } = useTypedTeams();
  const [openSheet, setOpenSheet] = useState<'savedTeams' | 'entryList' | 'addDivision'>();
  const closeSheet = () => setOpenSheet(undefined);
  const names = useWatch({ control, name: 'names' });
  const { result, hasColumns, hasTooMany } = readNames(names);
  const count = result.items.length;
  const limitText = getTournamentViolationText(t, { code: 'tooManyTeams', count: MAX_TEAMS });

  return (
    <>
      <FormText
        multiline
        control={control}
        name="names"
        label={t('editor.names')}
        placeholder={t('editor.namesHint')}
        error={hasTooMany ? limitText : undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!hasColumns && <SkippedRows result={result} />}
      <Row wrap>
        {hasColumns ? (
          <Button
            grow
            icon="grid-outline"
            label={t('paste.checkColumns')}
            onPress={() => setOpenSheet('entryList')}
          />
        ) : (
          <Button
            grow
            icon="add"
            label={count ? t('editor.addTeams', { count }) : t('common.add')}
            disabledReason={hasTooMany ? limitText : count === 0 && t('editor.namesHint')}
            onPress={addTypedTeams}
          />
        )}
        <Button
          grow
          icon="people-outline"
          label={t('editor.savedTeams')}
          onPress={() => setOpenSheet('savedTeams')}
        />
      </Row>
      <ControlRow>
        <Button
          grow
          variant="quiet"
          label={t('paste.entriesTitle')}
          onPress={() => setOpenSheet('entryList')}
        />
        <Button
          grow
          variant="quiet"
          label={t('editor.division.add')}
          onPress={() => addTypedTeams() && setOpenSheet('addDivision')}
        />
      </ControlRow>
      {openSheet === 'entryList' && (
        <EntryListSheet
          initialText={names}
          existingEntries={divisions.flatMap((division) =>
            division.teams.map(({ name }) => ({ name, division: division.name })),
          )}
          maxCount={maxCount}
          onAdd={addImportedEntries}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'savedTeams' && (
        <SavedTeamsSheet limitText={maxCount <= 0 && limitText} onClose={closeSheet} />
      )}
      {openSheet === 'addDivision' && <AddDivisionSheet onClose={closeSheet} />}
    </>
  );
}
