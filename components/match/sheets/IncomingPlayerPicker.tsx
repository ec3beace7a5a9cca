import { useState } from 'react';
import { Button, NumberField } from '@/components/ui';
import { benchOf } from '@/core/match/eligibility';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { shirtNumberSchema } from '@/core/schemas/team';
import { useWords } from '@/lib/i18n/useWords';
import { PlayerPicker } from './PlayerPicker';

type Props = {
  state: MatchState;
  side: Side;
  value: number | undefined;
  onChange: (player: number | undefined) => void;
  getDisabledReason: (player: number) => string | null;
};

/** Picks a player from the bench, or takes a typed number that need not be on the roster. */
export function IncomingPlayerPicker({ state, side, value, onChange, getDisabledReason }: Props) {
  const { t } = useWords();
  const bench = benchOf(state, side);
  const [isTyping, setTyping] = useState(false);
  const hasBench = bench.length > 0;
  return (
    <>
      {hasBench && (
        <PlayerPicker
          label={t('match.sub.on')}
          state={state}
          side={side}
          players={bench}
          value={value}
          onChange={onChange}
          whyNot={getDisabledReason}
        />
      )}
      {isTyping || !hasBench ? (
        <NumberField
          label={t(hasBench ? 'match.sub.otherNumber' : 'match.sub.on')}
          placeholder={t('match.latePlayer.number')}
          autoFocus={isTyping}
          maxLength={2}
          value={value ?? null}
          error={(value !== undefined && getDisabledReason(value)) || undefined}
          onChange={(typed) => onChange(shirtNumberSchema.safeParse(typed).data)}
        />
      ) : (
        <Button
          variant="quiet"
          icon="keypad-outline"
          label={t('match.sub.otherNumber')}
          onPress={() => setTyping(true)}
        />
      )}
    </>
  );
}
