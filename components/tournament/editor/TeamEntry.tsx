import { useState } from 'react';
import { EntryListSheet } from '@/components/import/EntryListSheet';
import { SkippedRows } from '@/components/import/SkippedRows';
import { Button, FormText, Row } from '@/components/ui';
import { MAX_TEAMS } from '@/core/schemas/stage';
import { getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useEditorForm } from './form';
import { SavedTeamsSheet } from './SavedTeamsSheet';
import { useTypedTeams } from './useTypedTeams';

/** Teams are typed, pasted or picked from the saved ones. */
export function TeamEntry() {
  const { t } = useWords();
  const { control, values } = useEditorForm();
  const { pasted, hasColumns, tooMany, add, addEntries } = useTypedTeams();
  const [picking, setPicking] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const count = pasted.items.length;
  const limit = getTournamentViolationText(t, { code: 'tooManyTeams', count: MAX_TEAMS });

  return (
    <>
      <FormText
        multiline
        control={control}
        name="names"
        label={t('editor.names')}
        placeholder={t('editor.namesHint')}
        error={tooMany ? limit : undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!hasColumns && <SkippedRows result={pasted} />}
      <Row wrap>
        {hasColumns ? (
          <Button
            grow
            icon="grid-outline"
            label={t('paste.checkColumns')}
            onPress={() => setIsImporting(true)}
          />
        ) : (
          <Button
            grow
            icon="add"
            label={count ? t('editor.addTeams', { count }) : t('common.add')}
            disabledReason={tooMany ? limit : count === 0 && t('editor.namesHint')}
            onPress={add}
          />
        )}
        <Button
          grow
          icon="people-outline"
          label={t('editor.savedTeams')}
          onPress={() => setPicking(true)}
        />
        {!hasColumns && (
          <Button
            grow
            icon="document-text-outline"
            label={t('paste.entriesTitle')}
            onPress={() => setIsImporting(true)}
          />
        )}
      </Row>
      {isImporting && (
        <EntryListSheet
          ignoreDivisions
          initialText={values.names}
          existingEntries={values.teams}
          maxCount={MAX_TEAMS - values.teams.length}
          onAdd={addEntries}
          onClose={() => setIsImporting(false)}
        />
      )}
      {picking && <SavedTeamsSheet whenFull={limit} onClose={() => setPicking(false)} />}
    </>
  );
}
