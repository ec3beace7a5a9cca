import { useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import type { Side } from '@/core/match/sides';
import { listAddPlayerActions, withTypedPlayers } from '@/core/match/typedPlayers';
import type { Action } from '@/core/schemas/action';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { getDisabledReason } from '../getDisabledReason';
import { finish } from './finish';
import { IncomingPlayerPicker } from './IncomingPlayerPicker';

/** Brings a latecomer on for a short-handed team. */
export function EmptyPositionSheet({ side, ...context }: Desk & { side: Side }) {
  const { t } = useWords();
  const { state } = context.match;
  const [selected, setSelected] = useState<number>();

  const createAction = (player: number): Action => ({
    type: 'shortHanded',
    team: side,
    payload: { kind: 'enter', player },
  });
  const getEntryError = (player: number) =>
    getDisabledReason(t, withTypedPlayers(state, side, [player]), createAction(player));
  const saveEntry = (player: number) =>
    finish(context, [
      ...listAddPlayerActions(state, withTypedPlayers(state, side, [player])),
      createAction(player),
    ]);

  return (
    <Sheet
      open
      onClose={context.close}
      title={t('match.shortHanded.title')}
      subtitle={state.teams[side].name}
      footer={
        <Button
          variant="primary"
          label={t('match.shortHanded.confirm')}
          disabledReason={
            selected === undefined ? t('match.shortHanded.pick') : getEntryError(selected)
          }
          onPress={() => selected !== undefined && saveEntry(selected)}
        />
      }
    >
      <IncomingPlayerPicker
        state={state}
        side={side}
        value={selected}
        onChange={setSelected}
        getDisabledReason={getEntryError}
      />
    </Sheet>
  );
}
