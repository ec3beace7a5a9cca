import { ChoiceList } from '@/components/ui';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { DELAY_KINDS, MISCONDUCT_KINDS, type Sanction } from '@/core/schemas/playAction';
import { useWords } from '@/lib/i18n/useWords';
import { Cards } from '../Cards';
import { getDisabledReason } from '../getDisabledReason';
import type { Offender } from './OffenderPicker';

type Props = {
  state: MatchState;
  side: Side;
  offender: Offender;
  value: Sanction | undefined;
  onChange: (sanction: Sanction) => void;
};

export const listSanctions = (person: Offender): Sanction[] =>
  person === 'delay'
    ? DELAY_KINDS.map((kind) => ({ kind }))
    : MISCONDUCT_KINDS.map((kind) => ({ kind, person }));

/** The scale of sanctions for `offender`, with those disabled that the rules do not allow. */
export function SanctionChoice({ state, side, offender, value, onChange }: Props) {
  const { t } = useWords();
  const sanctions = listSanctions(offender);
  return (
    <ChoiceList
      label={t('eventType.sanction')}
      value={sanctions.find(({ kind }) => kind === value?.kind)}
      onChange={onChange}
      options={sanctions.map((payload) => {
        const disabledReason = getDisabledReason(t, state, {
          type: 'sanction',
          team: side,
          payload,
        });
        return {
          value: payload,
          label: t(`sanction.${payload.kind}`),
          hint: disabledReason ?? t(`match.sanction.effect.${payload.kind}`),
          leading: <Cards kind={payload.kind} height={32} />,
          disabledReason,
        };
      })}
    />
  );
}
