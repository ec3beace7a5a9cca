import { useState } from 'react';
import { LeftOutLines } from '@/components/team/LeftOutLines';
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
  const { control } = useEditorForm();
  const { pasted, tooMany, add } = useTypedTeams();
  const [picking, setPicking] = useState(false);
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
      <LeftOutLines pasted={pasted} />
      <Row wrap>
        <Button
          grow
          icon="add"
          label={count ? t('editor.addTeams', { count }) : t('common.add')}
          disabledReason={tooMany ? limit : count === 0 && t('editor.namesHint')}
          onPress={add}
        />
        <Button
          grow
          icon="people-outline"
          label={t('editor.savedTeams')}
          onPress={() => setPicking(true)}
        />
      </Row>
      {picking && <SavedTeamsSheet whenFull={limit} onClose={() => setPicking(false)} />}
    </>
  );
}
