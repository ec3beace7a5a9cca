import { useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import { benchOf } from '@/core/match/eligibility';
import type { Side } from '@/core/match/sides';
import type { Action } from '@/core/schemas/action';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { getDisabledReason } from '../getDisabledReason';
import { finish } from './finish';
import { PlayerPicker } from './PlayerPicker';

type Choice = { kind: 'injury' | 'designate'; player: number };

/** It stays open after an injury, since the team may then name a new libero. */
export function LiberosSheet({ side, ...desk }: Desk & { side: Side }) {
  const { t } = useWords();
  const { state } = desk.match;
  const { liberos } = state.courts[side];
  const [choice, setChoice] = useState<Choice>();
  const actionFor = (payload: Choice): Action => ({ type: 'libero', team: side, payload });

  function record(chosen: Choice) {
    setChoice(undefined);
    return chosen.kind === 'injury'
      ? desk.press(actionFor(chosen))
      : finish(desk, actionFor(chosen));
  }

  const picker = (kind: Choice['kind'], players: readonly number[]) => (
    <PlayerPicker
      label={t(`match.libero.${kind}.title`)}
      state={state}
      side={side}
      players={players}
      value={choice?.player}
      onChange={(player) => setChoice({ kind, player })}
      whyNot={(player) => getDisabledReason(t, state, actionFor({ kind, player }))}
    />
  );

  return (
    <Sheet
      open
      onClose={desk.close}
      title={t('lineup.liberos')}
      subtitle={state.teams[side].name}
      footer={
        choice ? (
          <Button
            variant="primary"
            label={t(`match.libero.${choice.kind}.confirm`, { player: choice.player })}
            onPress={() => record(choice)}
          />
        ) : (
          <Button variant="primary" label={t('common.done')} onPress={desk.close} />
        )
      }
    >
      {liberos.length > 0 && picker('injury', liberos)}
      {picker('designate', benchOf(state, side))}
    </Sheet>
  );
}
