import { useTransition } from 'react';
import { attempt, Loading, Notice, SwitchRow } from '@/components/ui';
import { matchPath, tournamentPath } from '@/core/public/addresses';
import type { Publishable } from '@/lib/api/syncApi';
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
  const [busy, run] = useTransition();
  const isMatch = entity === 'match';
  const match = useMatchItem(isMatch ? id : null);
  const tournament = useTournamentItem(isMatch ? match?.record.tournamentId : id);
  const {
    published = false,
    showNames = false,
    slug,
  } = (isMatch ? match : tournament)?.publication ?? {};

  const change = (wanted: { published: boolean; showNames: boolean }) =>
    run(async () => {
      await attempt(
        t,
        wanted.published
          ? publishing.publish(entity, id, wanted)
          : publishing.unpublish(entity, id),
      );
    });

  return (
    <>
      {!!offline && <Notice kind="warning" icon="cloud-offline" message={offline} />}
      {isMatch && tournament?.publication.published && (
        <Notice message={t('publish.throughTournament')} />
      )}
      <SwitchRow
        label={t('publish.switch')}
        hint={t(`publish.hint.${entity}`)}
        value={published}
        disabledReason={offline}
        onChange={(on) => change({ published: on, showNames })}
      />
      {busy && !published && <Loading />}
      {published && !!slug && (
        <>
          <SharedLink link={`${serverUrl}${isMatch ? matchPath(slug) : tournamentPath(slug)}`} />
          <SwitchRow
            label={t('publish.showNames')}
            hint={t('publish.showNamesHint')}
            value={showNames}
            disabledReason={offline}
            onChange={(on) => change({ published, showNames: on })}
          />
          <ScreenLinks slug={slug} courts={isMatch ? undefined : tournament?.record.courts} />
        </>
      )}
    </>
  );
}
