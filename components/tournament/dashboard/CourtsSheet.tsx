import { View } from 'react-native';
import { Divider, ListRow, Sheet, SwitchRow } from '@/components/ui';
import type { Court } from '@/core/schemas/tournament';
import { dotted } from '@/lib/i18n/text';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { CloseGapsRow } from './CloseGapsRow';
import { isUpcoming } from './useUpcomingDate';

/** A switch for each court: on while it is open. */
export function CourtsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { newId } = useStores();
  const { tournament, view } = useScope();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const upcoming = view.fixtures.filter(isUpcoming);

  function toggleCourt(court: Court) {
    const action = court.isClosed ? 'reopen' : 'close';
    return confirmEdits([{ type: `${action}Court`, courtId: court.id }], {
      title: t(`dashboard.court.${action}Title`, { court: getCourtLabel(t, court) }),
      confirmLabel: t(`dashboard.court.${action}`),
    });
  }

  const addCourt = () =>
    confirmEdits([{ type: 'addCourt', court: { id: newId(), name: '', address: '' } }], {
      title: t('dashboard.court.add'),
      confirmLabel: t('common.add'),
    });

  function getCourtHint({ number, isClosed }: Court) {
    if (isClosed) return t('dashboard.court.closed');
    const count = upcoming.filter(({ court }) => court === number).length;
    return dotted(t('dashboard.toPlay'), t('preview.matchCount', { count }));
  }

  return (
    <Sheet open onClose={onClose} title={t('dashboard.court.title')}>
      <View>
        {tournament.courts.map((court) => (
          <SwitchRow
            key={court.id}
            label={getCourtLabel(t, court)}
            hint={getCourtHint(court)}
            value={!court.isClosed}
            onChange={() => toggleCourt(court)}
          />
        ))}
      </View>
      <Divider />
      <View>
        <ListRow icon="add" title={t('dashboard.court.add')} trailing={null} onPress={addCourt} />
        <CloseGapsRow onApplied={onClose} />
      </View>
    </Sheet>
  );
}
