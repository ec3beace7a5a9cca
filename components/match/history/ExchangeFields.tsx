import { SwitchRow } from '@/components/ui';
import { placesOf } from '@/core/match/court';
import { benchOf } from '@/core/match/eligibility';
import { liberoPartners } from '@/core/match/libero';
import { legalSubstitutes } from '@/core/match/substitution';
import { useWords } from '@/lib/i18n/useWords';
import { PlayerPicker } from '../sheets/PlayerPicker';
import type { DraftFieldsProps } from './actionDraft';

/** The two players of a substitution or a libero replacement. */
export function ExchangeFields({ state, draft, onChange }: DraftFieldsProps) {
  const { t } = useWords();
  const { team, playerOut, exceptional = false } = draft;
  const isLibero = draft.type === 'libero';
  const onCourt = placesOf(state, team).map(({ player, regular }) => (isLibero ? player : regular));
  const partners =
    playerOut === undefined ? state.courts[team].liberos : liberoPartners(state, team, playerOut);
  const canBeExceptional =
    !isLibero &&
    playerOut !== undefined &&
    (exceptional || legalSubstitutes(state, team, playerOut).length === 0);

  return (
    <>
      <PlayerPicker
        label={t('match.sub.off')}
        state={state}
        side={team}
        players={onCourt}
        value={playerOut}
        onChange={(player) => onChange({ ...draft, playerOut: player })}
      />
      {canBeExceptional && (
        <SwitchRow
          icon="medkit-outline"
          label={t('match.sub.exceptional')}
          value={exceptional}
          onChange={(value) => onChange({ ...draft, exceptional: value })}
        />
      )}
      <PlayerPicker
        label={t('match.sub.on')}
        state={state}
        side={team}
        players={isLibero ? partners : benchOf(state, team)}
        value={draft.playerIn}
        onChange={(player) => onChange({ ...draft, playerIn: player })}
      />
    </>
  );
}
