import { Field, Segmented, TeamNamesProvider } from '@/components/ui';
import { SIDES, type Side } from '@/core/match/sides';
import type { Names } from '@/lib/i18n/matchWords';

type Props = { label: string; teams: Names; value: Side; onChange: (side: Side) => void };

export function SideChoice({ teams, ...choice }: Props) {
  const options = SIDES.map((side) => ({ value: side, label: teams[side].name }));
  return (
    <Field label={choice.label}>
      <TeamNamesProvider teams={[teams.A, teams.B]}>
        <Segmented {...choice} options={options} />
      </TeamNamesProvider>
    </Field>
  );
}
