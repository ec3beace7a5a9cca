import { ListRow } from '@/components/ui';
import type { SwissStatus } from '@/core/tournament/stages/swissRounds';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { useFormatAdditions } from './useFormatAdditions';
import { useSwissStatuses } from './useSwissStatuses';

/** The menu rows that add matches to a division, or take its last Swiss pairing back. */
export function FormatRows({ onApplied }: { onApplied: () => void }) {
  const { t } = useWords();
  const { tournament, divisionId } = useScope();
  const { getDivisionName } = useFixtureWords();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const additions = useFormatAdditions(divisionId);
  const unpairable = useSwissStatuses().filter(
    ({ canUnpair, roundToPair }) => canUnpair && !roundToPair,
  );

  const confirmUnpairing = ({ stageId, lastPairedRound: round }: SwissStatus) =>
    confirmEdits([{ type: 'unpairRound', stageId, round }], {
      title: t('dashboard.unpair'),
      message: t('dashboard.unpairMessage'),
      confirmLabel: t('common.continue'),
      destructive: true,
    });

  async function runEdit(confirmation: Promise<boolean>) {
    if (await confirmation) onApplied();
  }

  return (
    <>
      {additions.map(({ key, title, divisionName, confirmAddition }) => (
        <ListRow
          key={key}
          icon="add-circle-outline"
          title={title}
          subtitle={divisionName}
          trailing={null}
          onPress={() => runEdit(confirmAddition())}
        />
      ))}
      {unpairable.map((status) => (
        <ListRow
          key={status.stageId}
          icon="arrow-undo-outline"
          title={t('dashboard.unpair')}
          subtitle={getDivisionName(status.division.id)}
          trailing={null}
          onPress={() => runEdit(confirmUnpairing(status))}
        />
      ))}
    </>
  );
}
