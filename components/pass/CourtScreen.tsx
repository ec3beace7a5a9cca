import { useState } from 'react';
import { PendingBadge } from '@/components/account/PendingBadge';
import { FixtureList } from '@/components/tournament/fixture/FixtureList';
import { useFixtureNavigation } from '@/components/tournament/fixture/useFixtureNavigation';
import { useScope } from '@/components/tournament/scope';
import { Button, EmptyState, IconButton, Screen } from '@/components/ui';
import type { CourtPass } from '@/core/schemas/account';
import {
  getCourtStatus,
  isInPlay,
  isSettled,
  filterFixtures,
} from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { CourtMenu } from './CourtMenu';
import { FinalRanking } from './FinalRanking';
import { PassStatus } from './PassStatus';

/** A volunteer's court: what is left to play, then the results, and a button for the match that is due. */
export function CourtScreen({ pass }: { pass: CourtPass }) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const [menuOpen, setMenuOpen] = useState(false);
  const court = tournament.courts.find(({ number }) => number === pass.court) ?? {
    number: pass.court,
    name: '',
  };
  const { live, next } = getCourtStatus(view.fixtures, court.number);
  const due = live ?? next;
  const fixtures = filterFixtures(view.fixtures, { court: court.number });
  const toPlay = fixtures.filter((fixture) => !isSettled(fixture));

  return (
    <Screen
      title={getCourtLabel(t, court)}
      subtitle={tournament.name}
      scroll={false}
      footer={due && <DueButton fixture={due} />}
      actions={
        <>
          <PendingBadge compact />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setMenuOpen(true)}
          />
        </>
      }
    >
      <PassStatus onlyTrouble />
      <FixtureList
        fixtures={[...toPlay, ...fixtures.filter(isSettled).reverse()]}
        header={<FinalRanking />}
        empty={<EmptyState title={t('pass.empty')} message={t('pass.emptyHint')} />}
      />
      {menuOpen && <CourtMenu secret={pass.secret} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}

function DueButton({ fixture }: { fixture: FixtureView }) {
  const { t } = useWords();
  const { handlePress } = useFixtureNavigation(fixture);
  const label = t(isInPlay(fixture) ? 'pass.resume' : 'pass.startNext');
  return <Button variant="primary" icon="play" label={label} onPress={handlePress} />;
}
