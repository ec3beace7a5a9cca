import { useState } from 'react';
import { Button, Notice, Sheet } from '@/components/ui';
import { decide } from '@/core/match/decide';
import { nextDelaySanction, nextSanction } from '@/core/match/sanctions';
import type { Side } from '@/core/match/sides';
import type { Sanction } from '@/core/schemas/playAction';
import { namedPerson } from '@/lib/i18n/playerWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';
import { ButtonPair } from './ButtonPair';
import { finish } from './finish';
import { OffenderPicker, type Offender } from './OffenderPicker';
import { listSanctions, SanctionChoice } from './SanctionChoice';
import { TeamChoice } from './TeamChoice';

type Props = Desk & { side: Side; player?: number };

/** First who, then which card, with the next step of that person's scale already chosen. */
export function SanctionSheet({ side: firstSide, player, ...desk }: Props) {
  const { t } = useWords();
  const { state } = desk.match;
  const [side, setSide] = useState(firstSide);
  const [offender, setOffender] = useState<Offender | undefined>(player);
  const [heavier, setHeavier] = useState<Sanction['kind']>();
  const team = state.teams[side];
  const sheet = { open: true, onClose: desk.close, title: t('eventType.sanction') };

  if (offender === undefined) {
    return (
      <Sheet {...sheet} subtitle={t('match.sanction.who')}>
        <TeamChoice state={state} value={side} onChange={setSide} />
        <OffenderPicker state={state} side={side} onChange={setOffender} />
      </Sheet>
    );
  }

  const next =
    offender === 'delay' ? nextDelaySanction(state, side) : nextSanction(state, side, offender);
  const chosen = listSanctions(offender).find(({ kind }) => kind === (heavier ?? next));
  const giving = (payload: Sanction) => ({ type: 'sanction', team: side, payload }) as const;
  const who = offender === 'delay' ? t('match.sanction.delay') : namedPerson(t, team, offender);
  const preview = chosen && decide(state, giving(chosen));
  const leavesTeamIncomplete =
    preview?.ok && preview.value.effects.some(({ kind }) => kind === 'incomplete');

  function startAgain() {
    setOffender(undefined);
    setHeavier(undefined);
  }

  return (
    <Sheet
      {...sheet}
      subtitle={dotted(who, team.name)}
      footer={
        <ButtonPair>
          <Button icon="chevron-back" label={t('common.back')} onPress={startAgain} grow />
          <Button
            grow
            variant="primary"
            label={t('match.sanction.record')}
            disabledReason={!chosen && t('refusal.sanctionTooLight')}
            onPress={() => chosen && finish(desk, giving(chosen))}
          />
        </ButtonPair>
      }
    >
      <SanctionChoice
        state={state}
        side={side}
        offender={offender}
        value={chosen}
        onChange={({ kind }) => setHeavier(kind)}
      />
      {leavesTeamIncomplete && (
        <Notice kind="warning" message={t('match.sanction.leavesIncomplete')}>
          {state.format.subsPerSet !== null && (
            <Button
              label={t('match.latePlayer.title')}
              onPress={() => desk.open({ kind: 'latePlayer' })}
            />
          )}
        </Notice>
      )}
    </Sheet>
  );
}
