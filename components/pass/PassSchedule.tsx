import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PendingBadge } from '@/components/account/PendingBadge';
import { ZoneNote } from '@/components/tournament/dashboard/ZoneNote';
import { FixtureList } from '@/components/tournament/fixture/FixtureList';
import { useScope } from '@/components/tournament/scope';
import { Column, EmptyState, IconButton, Screen } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Pass } from '@/core/schemas/pass';
import { filterFixtures, isSettled, selectDivision } from '@/core/tournament/view/queries';
import { findDueFixture, sortForPass } from '@/core/tournament/view/startOrder';
import { getTargetDivisionName, getTargetName } from '@/lib/i18n/passWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { DeskTools, type DeskFilter } from './DeskTools';
import { DueActions } from './DueActions';
import { FinalRankings } from './FinalRankings';
import { PassMenu } from './PassMenu';
import { PassNotices } from './PassNotices';

/** The matches that `pass` covers: those to play, then the results. The footer has the one that is due. */
export function PassSchedule({ pass }: { pass: Pass }) {
  const { t } = useWords();
  const { tournament, view, divisionId, canScore } = useScope();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [filter, setFilter] = useState<DeskFilter>({});
  const covered = selectDivision(view, divisionId).fixtures.filter(canScore);
  const fixtures = filterFixtures(covered, filter);
  const due = findDueFixture(fixtures, pass);

  return (
    <Screen
      title={getTargetName(t, tournament, pass) || t(`pass.kind.${pass.kind}`)}
      subtitle={dotted(tournament.name, getTargetDivisionName(tournament, pass))}
      scroll={false}
      footer={due && <DueActions fixture={due} passKind={pass.kind} />}
      actions={
        <>
          <PendingBadge compact />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
    >
      <FixtureList
        fixtures={sortForPass(fixtures, pass)}
        header={
          <Column gap="sm" style={styles.header}>
            <PassNotices pass={pass} />
            {pass.kind === 'desk' && <DeskTools filter={filter} onChange={setFilter} />}
            <ZoneNote />
            {fixtures.every(isSettled) && <FinalRankings fixtures={fixtures} />}
          </Column>
        }
        empty={
          covered.length > 0 ? (
            <EmptyState icon="funnel-outline" title={t('common.nothingFound')} />
          ) : (
            <EmptyState title={t('pass.noMatches')} message={t('pass.emptyHint')} />
          )
        }
      />
      {isMenuOpen && <PassMenu pass={pass} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
