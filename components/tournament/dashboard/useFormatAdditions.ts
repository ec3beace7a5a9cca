import type { Division } from '@/core/schemas/tournament';
import { listFormatAdditions } from '@/core/tournament/formatAdditions';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

/** The matches that can be added to the division `divisionId`, or to every division if it is null. */
export function useFormatAdditions(divisionId: Division['id'] | null) {
  const { t } = useWords();
  const { tournament } = useScope();
  const { getDivisionName } = useFixtureWords();
  const { confirmEdits } = useTournamentEdit(tournament.id);

  return tournament.divisions
    .filter(({ id }) => !divisionId || id === divisionId)
    .flatMap((division) =>
      listFormatAdditions(division).map(({ kind, edit }) => {
        const title = t(`dashboard.add.${kind}`);
        const divisionName = getDivisionName(division.id);
        const confirmAddition = () =>
          confirmEdits([edit], { title, message: divisionName, confirmLabel: t('common.add') });
        return { key: `${division.id}/${kind}`, kind, title, divisionName, confirmAddition };
      }),
    );
}
