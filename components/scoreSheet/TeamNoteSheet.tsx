import { useState } from 'react';
import type { Desk } from '@/components/match/desk';
import { TeamChoice } from '@/components/match/sheets/TeamChoice';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { hasMadeImproperRequest } from '@/core/match/notes';
import { nextDelaySanction } from '@/core/match/sanctions';
import type { Action } from '@/core/schemas/action';
import { useWords } from '@/lib/i18n/useWords';
import { getMomentText } from './moment';

type Props = Pick<Desk, 'match' | 'press' | 'close'> & { kind: 'improperRequest' | 'protest' };

/** Records a team's improper request or reserved protest. A second improper request is a delay. */
export function TeamNoteSheet({ kind, match, press, close }: Props) {
  const { t } = useWords();
  const { state } = match;
  const [team, setTeam] = useState(state.left);
  const isDelay = kind === 'improperRequest' && hasMadeImproperRequest(state, team);
  const delayKind = nextDelaySanction(state, team);
  const action: Action = isDelay
    ? { type: 'sanction', team, payload: { kind: delayKind } }
    : { type: 'note', payload: { kind, team } };

  function recordAction() {
    close();
    return press(action);
  }

  return (
    <Sheet
      open
      onClose={close}
      title={t(`note.${kind}`)}
      subtitle={getMomentText(t, state, state.left)}
      footer={
        <Button
          variant="primary"
          label={t(isDelay ? `sanction.${delayKind}` : 'note.record')}
          onPress={recordAction}
        />
      }
    >
      <Text tone="muted">{t(`note.${kind}Hint`)}</Text>
      {isDelay && <Notice kind="warning" message={t('refusal.improperRequestRepeated')} />}
      <TeamChoice state={state} value={team} onChange={setTeam} />
    </Sheet>
  );
}
