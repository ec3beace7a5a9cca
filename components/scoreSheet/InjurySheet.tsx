import { useState } from 'react';
import type { Desk } from '@/components/match/desk';
import { getDisabledReason } from '@/components/match/getDisabledReason';
import { finish } from '@/components/match/sheets/finish';
import { PlayerPicker } from '@/components/match/sheets/PlayerPicker';
import { TeamChoice } from '@/components/match/sheets/TeamChoice';
import { Button, Segmented, Sheet, Text } from '@/components/ui';
import { placesOf } from '@/core/match/court';
import { getInjurySeconds, listInjuryKinds } from '@/core/match/notes';
import type { Side } from '@/core/match/sides';
import type { Action } from '@/core/schemas/action';
import type { InjuryKind } from '@/core/schemas/scoreSheet';
import { clockText } from '@/lib/i18n/clockText';
import { useWords } from '@/lib/i18n/useWords';

/** Starts an injured player's countdown, which then runs in the scoreboard's status line. */
export function InjurySheet(desk: Desk) {
  const { t } = useWords();
  const { state } = desk.match;
  const { format } = state;
  const [kind, setKind] = useState<InjuryKind>('recovery');
  const [team, setTeam] = useState(state.left);
  const [injured, setInjured] = useState<number | null>(null);
  const options = listInjuryKinds(format).map((value) => ({ value, label: t(`note.${value}`) }));
  const createAction = (player: number): Action => ({
    type: 'note',
    payload: { kind, team, player },
  });

  function changeTeam(side: Side) {
    setTeam(side);
    setInjured(null);
  }

  return (
    <Sheet
      open
      onClose={desk.close}
      title={t('note.injury')}
      footer={
        <Button
          variant="primary"
          icon="timer-outline"
          label={t('note.startCountdown', { time: clockText(getInjurySeconds(format)) })}
          disabledReason={
            injured === null
              ? t('note.choosePlayer')
              : getDisabledReason(t, state, createAction(injured))
          }
          onPress={() => injured !== null && finish(desk, createAction(injured))}
        />
      }
    >
      <Text tone="muted">
        {t(format.discipline === 'indoor' ? 'note.indoorInjuryHint' : 'note.beachInjuryHint')}
      </Text>
      {options.length > 1 && (
        <Segmented label={t('note.injury')} options={options} value={kind} onChange={setKind} />
      )}
      <TeamChoice state={state} value={team} onChange={changeTeam} />
      <PlayerPicker
        label={t('stats.player')}
        state={state}
        side={team}
        players={placesOf(state, team).map(({ player }) => player)}
        value={injured}
        onChange={setInjured}
        whyNot={(player) => getDisabledReason(t, state, createAction(player))}
      />
    </Sheet>
  );
}
