import { dequal } from 'dequal';
import { Select, SwitchRow, TeamMark, type Option } from '@/components/ui';
import type { Source } from '@/core/schemas/fixture';
import type { TeamView } from '@/core/tournament/view/types';
import { getSideName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import type { Plan } from './plan';

const OUTCOMES = ['winner', 'loser'] as const;

type Props = { plan: Plan; teams: TeamView[]; onChange: (changes: Partial<Plan>) => void };

/** Who meets in a fixture made by hand. */
export function CustomSides({
  plan: { fixtureId, stageId, sides, isFinal },
  teams,
  onChange,
}: Props) {
  const { t } = useWords();
  const { view } = useScope();
  const { pairing } = useFixtureWords();

  const teamOptions = teams.map<Option<Source>>((team) => ({
    value: { kind: 'team', teamId: team.id },
    label: team.name,
    leading: <TeamMark colour={team.colour} />,
  }));
  const outcomes = view.fixtures
    .filter((fixture) => fixture.stageId === stageId && fixture.id !== fixtureId)
    .flatMap((fixture) =>
      OUTCOMES.map<Option<Source>>((kind) => ({
        value: { kind, fixtureId: fixture.id },
        label: getSideName(t, { kind, fixtureId: fixture.id, number: fixture.number ?? 0 }),
        hint: pairing(fixture),
        leading: <TeamMark />,
      })),
    );
  const options = [...teamOptions, ...outcomes];

  return (
    <>
      {sides.map((side, index) => (
        <Select
          key={index}
          label={t(index === 0 ? 'preview.firstSide' : 'preview.secondSide')}
          options={options}
          value={options.find(({ value }) => dequal(value, side))?.value}
          onChange={(chosen) =>
            onChange({ sides: sides.map((other, at) => (at === index ? chosen : other)) })
          }
        />
      ))}
      <SwitchRow
        label={t('preview.isFinal')}
        hint={t('preview.isFinalHint')}
        value={isFinal}
        onChange={(value) => onChange({ isFinal: value })}
      />
    </>
  );
}
