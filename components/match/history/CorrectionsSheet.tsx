import { ListRow, Sheet } from '@/components/ui';
import { getLastStartedSet } from '@/core/match/state';
import { useWords } from '@/lib/i18n/useWords';
import type { Desk } from '../desk';

export function CorrectionsSheet({ match: { state }, open, close }: Desk) {
  const { t } = useWords();
  const set = getLastStartedSet(state);
  const unplayed = !state.openings[set] && t('match.correct.unplayed');
  return (
    <Sheet open onClose={close} title={t('match.correct.title')} subtitle={t('match.correct.hint')}>
      <ListRow
        icon="list"
        title={t('match.entry.title')}
        subtitle={t('match.entry.hint')}
        disabledReason={unplayed}
        onPress={() => open({ kind: 'history' })}
      />
      <ListRow
        icon="people-outline"
        title={t('match.opening.title')}
        subtitle={t('match.opening.hint')}
        disabledReason={unplayed}
        onPress={() => open({ kind: 'opening', set })}
      />
      {!state.format.scoreOnly && (
        <>
          <ListRow
            icon="refresh"
            title={t('match.fault.title')}
            subtitle={t('match.fault.hint')}
            disabledReason={unplayed}
            onPress={() => open({ kind: 'rotationFault' })}
          />
          <ListRow
            icon="person-add-outline"
            title={t('match.latePlayer.title')}
            subtitle={t('match.latePlayer.hint')}
            onPress={() => open({ kind: 'latePlayer' })}
          />
        </>
      )}
    </Sheet>
  );
}
