import { useState } from 'react';
import { Chip, ChoiceSheet, TeamMark } from '@/components/ui';
import { findEntrant } from '@/core/tournament/record';
import { filterFixtures, selectDivision } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { sortByName } from '@/lib/i18n/text';
import { getFixtureTitle } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { ActiveFilterChip } from './FilterChip';

type Handlers = {
  onSelectTeam: (teamId: string | undefined) => void;
  onSelectFixture: (fixture: FixtureView) => void;
};

function SearchSheet({
  onSelectTeam,
  onSelectFixture,
  onClose,
}: Handlers & { onClose: () => void }) {
  const { t, language } = useWords();
  const { view, divisionId } = useScope();
  const { pairing, getDivisionName } = useFixtureWords();
  const { divisions, fixtures } = selectDivision(view, divisionId);
  const teams = divisions.flatMap((division) =>
    division.teams.map((team) => ({ ...team, hint: getDivisionName(division.id) })),
  );

  return (
    <ChoiceSheet<string | FixtureView>
      label={t('dashboard.search')}
      options={[
        ...sortByName(language, teams).map(({ id, name, colour, hint }) => ({
          value: id,
          label: name,
          hint,
          leading: <TeamMark colour={colour} />,
        })),
        ...filterFixtures(fixtures)
          .sort((a, b) => (a.number ?? 0) - (b.number ?? 0))
          .map((fixture) => ({
            value: fixture,
            label: getFixtureTitle(t, fixture),
            hint: pairing(fixture),
          })),
      ]}
      value={undefined}
      onChange={(value) =>
        typeof value === 'string' ? onSelectTeam(value) : onSelectFixture(value)
      }
      onClose={onClose}
    />
  );
}

/** Finds a match, or filters by a team. */
export function SearchChip({ teamId, ...handlers }: Handlers & { teamId: string | undefined }) {
  const { t } = useWords();
  const { tournament } = useScope();
  const [isOpen, setIsOpen] = useState(false);
  if (teamId) {
    const name = findEntrant(tournament, teamId)?.team.name ?? t('tournament.column.team');
    return <ActiveFilterChip name={name} onClear={() => handlers.onSelectTeam(undefined)} />;
  }
  return (
    <>
      <Chip icon="search" label={t('dashboard.search')} onPress={() => setIsOpen(true)} />
      {isOpen && <SearchSheet {...handlers} onClose={() => setIsOpen(false)} />}
    </>
  );
}
