import { useState } from 'react';
import { Card, Icon, ListRow, SectionTitle, Select } from '@/components/ui';
import { courtPath, matchPath, venuePath, type Screen } from '@/core/public/addresses';
import type { Court } from '@/core/schemas/tournament';
import { getCourtLabel } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';
import { copyLink } from './copyLink';

const ICONS = { tv: 'tv-outline', overlay: 'videocam-outline', venue: 'grid-outline' } as const;

/** The links for TVs and streams: of a match or, given its courts, of a tournament. */
export function ScreenLinks({ slug, courts }: { slug: string; courts?: Court[] }) {
  const { t } = useWords();
  const { serverUrl } = useStores();
  const [court, setCourt] = useState(courts?.[0]?.number ?? 1);
  const pathOf = (screen: Screen) =>
    courts ? courtPath(slug, court, screen) : matchPath(slug, screen);

  function row(screen: keyof typeof ICONS, path: string) {
    const name = t(`publish.screen.${screen}`);
    return (
      <ListRow
        icon={ICONS[screen]}
        title={name}
        aria-label={t('publish.copyNamed', { name })}
        trailing={<Icon name="copy-outline" tone="accent" />}
        onPress={() => copyLink(t, `${serverUrl}${path}`)}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('publish.screens')} />
      <Card>
        {courts && row('venue', venuePath(slug))}
        {courts && (
          <Select
            label={t('publish.court')}
            options={courts.map((each) => ({ value: each.number, label: getCourtLabel(t, each) }))}
            value={court}
            onChange={setCourt}
          />
        )}
        {row('tv', pathOf('tv'))}
        {row('overlay', pathOf('overlay'))}
      </Card>
    </>
  );
}
