import { useStore } from 'zustand';
import { attempt, Notice, SwitchRow } from '@/components/ui';
import { matchPath, tournamentPath } from '@/core/public/addresses';
import type { Publishable } from '@/lib/api/syncApi';
import { listOpenCourts } from '@/core/tournament/record';
import { useWords } from '@/lib/i18n/useWords';
import { useMatchItem } from '@/store/matchHooks';
import { useStores } from '@/store/StoresProvider';
import { useIsOnline } from '@/store/syncHooks';
import { useTournamentItem } from '@/store/tournamentHooks';
import { ScreenLinks } from './ScreenLinks';
import { SharedLink } from './SharedLink';

export function PublishControls({ entity, id }: { entity: Publishable; id: string }) {
  const { t } = useWords();
  const { publishing, serverUrl } = useStores();
  const offline = !useIsOnline() && t('publish.offline');
  const pendingChange = useStore(publishing.state, (pendingChanges) => pendingChanges[id]);
  const progress = pendingChange && t(`publish.progress.${pendingChange}`);
  const isMatch = entity === 'match';
  const match = useMatchItem(isMatch ? id : null);
  const tournament = useTournamentItem(isMatch ? match?.record.tournamentId : id);
  const {
    published = false,
    showNames = false,
    slug,
    closedByRestore,
  } = (isMatch ? match : tournament)?.publication ?? {};

  const setPublished = (isOn: boolean) =>
    attempt(
      t,
      isOn ? publishing.publish(entity, id, { showNames }) : publishing.unpublish(entity, id),
    );
  const setShowNames = (isOn: boolean) =>
    attempt(t, publishing.publish(entity, id, { showNames: isOn }));

  return (
    <>
      {!!offline && <Notice kind="warning" icon="cloud-offline" message={offline} />}
      {closedByRestore && <Notice kind="warning" message={t('publish.closedByRestore')} />}
      {isMatch && tournament?.publication.published && (
        <Notice message={t('publish.throughTournament')} />
      )}
      <SwitchRow
        label={t('publish.switch')}
        hint={t(`publish.hint.${entity}`)}
        value={published}
        busy={pendingChange === 'opening' || pendingChange === 'closing'}
        disabledReason={offline || progress}
        onChange={setPublished}
      />
      {!!progress && pendingChange !== 'updating' && <Notice message={progress} />}
      {published && pendingChange !== 'closing' && !!slug && (
        <>
          <SharedLink link={`${serverUrl}${isMatch ? matchPath(slug) : tournamentPath(slug)}`} />
          <SwitchRow
            label={t('publish.showNames')}
            hint={t('publish.showNamesHint')}
            value={showNames}
            busy={pendingChange === 'updating'}
            disabledReason={offline || progress}
            onChange={setShowNames}
          />
          <ScreenLinks
            slug={slug}
            courts={isMatch || !tournament ? undefined : listOpenCourts(tournament.record)}
          />
        </>
      )}
    </>
  );
}
