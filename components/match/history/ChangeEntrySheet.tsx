import { dequal } from 'dequal';
import { useState, type ReactNode } from 'react';
import { createChange, getStatesAround } from '@/core/match/corrections/edits';
import { shirtNumbers } from '@/core/match/roster';
import type { Action, ActionOf } from '@/core/schemas/action';
import type { EditableAction } from '@/core/schemas/correction';
import { entryText } from '@/lib/i18n/matchWords';
import { useWords } from '@/lib/i18n/useWords';
import { ChangeSheet } from '../sheets/ChangeSheet';
import { PlayerPicker } from '../sheets/PlayerPicker';
import { buildAction, type ActionDraft } from './actionDraft';
import { ActionFields } from './ActionFields';
import { getMomentText, type EntryEditProps } from './entryEdit';

type Props = EntryEditProps & {
  /** What replaces the entry's action. Null while an input is missing. */
  action: EditableAction | null;
  children?: ReactNode;
};

export function ChangeEntrySheet({ desk, entry, action, onBack, children }: Props) {
  const { t } = useWords();
  const { state } = desk.match;
  const changedAction = dequal(action, entry.action) ? null : action;
  return (
    <ChangeSheet
      desk={desk}
      title={t('match.correct.title')}
      action={changedAction && { type: 'correction', payload: createChange(entry, changedAction) }}
      entryChange={
        changedAction && {
          label: getMomentText(t, state, entry),
          before: entryText(t, state.teams, entry),
          after: entryText(t, state.teams, { ...entry, action: changedAction }),
        }
      }
      onBack={onBack}
    >
      {children}
    </ChangeSheet>
  );
}

/** For a substitution, a libero replacement or a sanction. */
export function ChangeDetailsSheet({
  initialDraft,
  ...props
}: EntryEditProps & { initialDraft: ActionDraft }) {
  const [draft, setDraft] = useState(initialDraft);
  const state = getStatesAround(props.desk.match, props.entry).before;
  return (
    <ChangeEntrySheet {...props} action={buildAction(draft)}>
      <ActionFields state={state} draft={draft} onChange={setDraft} />
    </ChangeEntrySheet>
  );
}

type OnePlayerAction = ActionOf<'libero' | 'shortHanded'> & { payload: { player: number } };

export const isOnePlayerAction = (action: Action): action is OnePlayerAction =>
  (action.type === 'libero' || action.type === 'shortHanded') && 'player' in action.payload;

const replacePlayer = <A extends OnePlayerAction>(action: A, player: number): A => ({
  ...action,
  payload: { ...action.payload, player },
});

/** For an injured or a new libero, and a player who fills or leaves a position. */
export function ChangePlayerSheet({
  initialAction,
  ...props
}: EntryEditProps & { initialAction: OnePlayerAction }) {
  const { t } = useWords();
  const [player, setPlayer] = useState(initialAction.payload.player);
  const { before } = getStatesAround(props.desk.match, props.entry);
  return (
    <ChangeEntrySheet {...props} action={replacePlayer(initialAction, player)}>
      <PlayerPicker
        label={t('team.players')}
        state={before}
        side={initialAction.team}
        players={shirtNumbers(before.teams[initialAction.team])}
        value={player}
        onChange={setPlayer}
      />
    </ChangeEntrySheet>
  );
}
