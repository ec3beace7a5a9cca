import { Chip, Row, SectionTitle } from '@/components/ui';
import { shirtNumbers } from '@/core/match/roster';
import type { Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { STAFF_ROLES } from '@/core/schemas/details';
import type { Person } from '@/core/schemas/playAction';
import { useWords } from '@/lib/i18n/useWords';
import { PlayerPicker } from './PlayerPicker';

/** A delay is the whole team's. */
export type Offender = Person | 'delay';

type Props = {
  state: MatchState;
  side: Side;
  /** Omitted where a choice leads on at once. The chips are then buttons. */
  value?: Offender | null;
  onChange: (offender: Offender) => void;
};

export function OffenderPicker({ state, side, value, onChange }: Props) {
  const { t } = useWords();
  const getChipProps = (offender: Offender) => ({
    selected: value === undefined ? undefined : value === offender,
    onPress: () => onChange(offender),
  });
  return (
    <>
      <PlayerPicker
        label={t('team.players')}
        state={state}
        side={side}
        players={shirtNumbers(state.teams[side])}
        value={value}
        onChange={onChange}
      />
      <SectionTitle title={t('match.sanction.others')} />
      <Row wrap style={{ rowGap: 0 }}>
        <Chip icon="time-outline" label={t('match.sanction.delay')} {...getChipProps('delay')} />
        {STAFF_ROLES.map((role) => (
          <Chip key={role} label={t(`person.${role}`)} {...getChipProps(role)} />
        ))}
      </Row>
    </>
  );
}
