import { useState } from 'react';
import { Button, Chip, ChoiceList, Row, SectionTitle, Sheet } from '@/components/ui';
import { shirtNumbers } from '@/core/match/roster';
import { nextDelaySanction, nextSanction } from '@/core/match/sanctions';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import {
  DELAY_KINDS,
  MISCONDUCT_KINDS,
  STAFF_ROLES,
  type Person,
  type Sanction,
} from '@/core/schemas/playAction';
import { namedPerson } from '@/lib/i18n/playerWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { TapShield } from '../board/TapShield';
import { Cards } from '../Cards';
import type { Desk } from '../desk';
import { getDisabledReason } from '../getDisabledReason';
import { ButtonPair } from './ButtonPair';
import { finish } from './finish';
import { PlayerPicker } from './PlayerPicker';
import { TeamChoice } from './TeamChoice';

/** A delay is the whole team's. */
type Culprit = Person | 'delay';

type Props = Desk & { side: Side; player?: number };

function scaleFor(state: MatchState, side: Side, person: Culprit) {
  const steps: Sanction[] =
    person === 'delay'
      ? DELAY_KINDS.map((kind) => ({ kind }))
      : MISCONDUCT_KINDS.map((kind) => ({ kind, person }));
  const next =
    person === 'delay' ? nextDelaySanction(state, side) : nextSanction(state, side, person);
  return { steps, next };
}

/** First who, then which card, with the next step of that person's scale already chosen. */
export function SanctionSheet({ side: firstSide, player, ...desk }: Props) {
  const { t } = useWords();
  const { state } = desk.match;
  const [side, setSide] = useState(firstSide);
  const [culprit, setCulprit] = useState<Culprit | undefined>(player);
  const [heavier, setHeavier] = useState<Sanction['kind']>();
  const team = state.teams[side];
  const sheet = { open: true, onClose: desk.close, title: t('eventType.sanction') };

  if (culprit === undefined) {
    return (
      <Sheet {...sheet} subtitle={t('match.sanction.who')}>
        <TeamChoice state={state} value={side} onChange={setSide} />
        <PlayerPicker
          label={t('team.players')}
          state={state}
          side={side}
          players={shirtNumbers(team)}
          value={null}
          onChange={setCulprit}
        />
        <SectionTitle title={t('match.sanction.others')} />
        <Row wrap style={{ rowGap: 0 }}>
          <Chip
            icon="time-outline"
            label={t('match.sanction.delay')}
            onPress={() => setCulprit('delay')}
          />
          {STAFF_ROLES.map((role) => (
            <Chip key={role} label={t(`person.${role}`)} onPress={() => setCulprit(role)} />
          ))}
          <TapShield />
        </Row>
      </Sheet>
    );
  }

  const { steps, next } = scaleFor(state, side, culprit);
  const chosen = steps.find(({ kind }) => kind === (heavier ?? next));
  const giving = (payload: Sanction) => ({ type: 'sanction', team: side, payload }) as const;
  const who = culprit === 'delay' ? t('match.sanction.delay') : namedPerson(t, team, culprit);

  function startAgain() {
    setCulprit(undefined);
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
      <ChoiceList
        label={t('eventType.sanction')}
        value={chosen?.kind}
        onChange={setHeavier}
        options={steps.map((step) => {
          const disabledReason = getDisabledReason(t, state, giving(step));
          return {
            value: step.kind,
            label: t(`sanction.${step.kind}`),
            hint: disabledReason ?? t(`match.sanction.effect.${step.kind}`),
            leading: <Cards kind={step.kind} height={32} />,
            disabledReason,
          };
        })}
      />
      <TapShield />
    </Sheet>
  );
}
