import { useState } from 'react';
import { Button, Notice, Sheet, SwitchRow } from '@/components/ui';
import { placesOf } from '@/core/match/court';
import { awaitedReplacement } from '@/core/match/eligibility';
import type { Side } from '@/core/match/sides';
import { checkSubstitutionLimit, legalSubstitutes } from '@/core/match/substitution';
import { listAddPlayerActions, withTypedPlayers } from '@/core/match/typedPlayers';
import type { ActionOf } from '@/core/schemas/action';
import { entryText } from '@/lib/i18n/matchWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { UndoButton } from '../UndoButton';
import { getDisabledReason } from '../getDisabledReason';
import { ButtonPair } from './ButtonPair';
import { finish } from './finish';
import { IncomingPlayerPicker } from './IncomingPlayerPicker';
import { PlayerPicker } from './PlayerPicker';

type Props = Desk & { side: Side; player?: number };
type Picked = { off?: number; on?: number; exceptional?: boolean };

/** Also the forced replacement of a player who was sent off, who is then already chosen. */
export function SubstitutionSheet({ side, player, ...desk }: Props) {
  const { t } = useWords();
  const { state: recordedState, log } = desk.match;
  const [picked, setPicked] = useState<Picked>({ off: player });
  const [made, setMade] = useState<string[]>([]);
  const state = withTypedPlayers(recordedState, side, picked.on === undefined ? [] : [picked.on]);
  const addPlayerActions = listAddPlayerActions(recordedState, state);

  const awaited = awaitedReplacement(state);
  const sentOff = awaited?.team === side ? awaited.player : undefined;
  const mustReplace = sentOff === undefined ? null : t('refusal.replaceFirst', { player: sentOff });
  const playerOut = sentOff ?? picked.off;
  const noneIsLegal =
    playerOut !== undefined && legalSubstitutes(state, side, playerOut).length === 0;
  const exceptional = noneIsLegal && (picked.exceptional ?? !!mustReplace);

  function substitutionBy(playerIn?: number): ActionOf<'substitution'> | null {
    if (playerOut === undefined || playerIn === undefined) return null;
    const payload = { playerIn, playerOut, ...(exceptional && { exceptional }) };
    return { type: 'substitution', team: side, payload };
  }

  function whyNotOn(playerIn?: number) {
    const substitution = substitutionBy(playerIn);
    return substitution && getDisabledReason(t, state, substitution);
  }

  const action = substitutionBy(picked.on);
  const disabledReason = action ? whyNotOn(picked.on) : t('match.sub.pickBoth');

  async function saveAndStay() {
    setPicked({});
    if (action && (await desk.press([...addPlayerActions, action]))) {
      setMade([...made, entryText(t, state.teams, { action, event: state })]);
    }
  }

  const used = {
    used: state.courts[side].substitutions.length,
    limit: state.format.subsPerSet ?? 0,
  };
  return (
    <Sheet
      open
      onClose={desk.close}
      title={t('eventType.substitution')}
      subtitle={dotted(t('match.used', used), state.teams[side].name)}
      footer={
        <ButtonPair>
          {mustReplace ? (
            <UndoButton log={log} onPress={() => finish(desk, { type: 'undo' })} grow />
          ) : (
            <Button
              label={t('match.sub.another')}
              disabledReason={disabledReason}
              onPress={saveAndStay}
              grow
            />
          )}
          <Button
            variant="primary"
            label={t('match.sub.confirm')}
            disabledReason={disabledReason}
            onPress={() => action && finish(desk, [...addPlayerActions, action])}
            grow
          />
        </ButtonPair>
      }
    >
      {made.length > 0 && <Notice kind="success" message={made.join('\n')} />}
      {mustReplace && <Notice kind="warning" message={mustReplace} />}
      {!mustReplace && checkSubstitutionLimit(state, side) && (
        <Notice kind="warning" message={t('match.sub.limitReached')} />
      )}
      <PlayerPicker
        label={t('match.sub.off')}
        state={state}
        side={side}
        players={
          sentOff === undefined ? placesOf(state, side).map(({ regular }) => regular) : [sentOff]
        }
        value={playerOut}
        onChange={(off) => setPicked({ on: picked.on, off })}
      />
      {noneIsLegal && (
        <SwitchRow
          icon="medkit-outline"
          label={t('match.sub.exceptional')}
          hint={t('match.sub.exceptionalHint', { player: playerOut })}
          value={exceptional}
          onChange={(value) => setPicked({ ...picked, exceptional: value })}
        />
      )}
      <IncomingPlayerPicker
        state={recordedState}
        side={side}
        value={picked.on}
        onChange={(on) => setPicked({ ...picked, on })}
        getDisabledReason={whyNotOn}
      />
    </Sheet>
  );
}
