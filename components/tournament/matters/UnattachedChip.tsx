import { useState } from 'react';
import { Button, Chip, confirm, ScoreCard, Sheet, Text } from '@/components/ui';
import { setsText } from '@/core/match/sides';
import type { UnattachedMatch } from '@/core/tournament/view/unattachedMatches';
import { formatDateTime } from '@/lib/i18n/format';
import { dotted, pairingText } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';

function UnattachedCard({ matchId, summary, fixtures }: UnattachedMatch) {
  const { t, language } = useWords();
  const { id, timeZone } = useScope().tournament;
  const { getRoundPath } = useFixtureWords();
  const { applyEdits } = useTournamentEdit(id);

  async function dismissMatch() {
    const isConfirmed = await confirm({
      title: t('dashboard.matter.dismiss'),
      message: t('dashboard.matter.dismissMessage', { teams: pairingText(summary.teams) }),
      confirmLabel: t('common.continue'),
      destructive: true,
    });
    if (isConfirmed) await applyEdits([{ type: 'dismissMatch', matchId }]);
  }

  return (
    <>
      <ScoreCard
        summary={summary}
        header={
          <Text variant="caption" tone="muted">
            {dotted(
              formatDateTime(language, summary.startedAt, timeZone),
              summary.kind === 'match' && setsText(summary.sets),
            )}
          </Text>
        }
      />
      {fixtures.map((fixture) => (
        <Button
          key={fixture.id}
          icon="link"
          label={dotted(
            t('dashboard.matter.attach', { number: fixture.number ?? 0 }),
            getRoundPath(fixture),
          )}
          onPress={() => applyEdits([{ type: 'attachMatch', matchId, fixtureId: fixture.id }])}
        />
      ))}
      <Button variant="danger" label={t('dashboard.matter.dismiss')} onPress={dismissMatch} />
    </>
  );
}

/** Opens the matches whose fixtures have gone, to attach or dismiss them. */
export function UnattachedChip({ matches }: { matches: UnattachedMatch[] }) {
  const { t } = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('dashboard.matter.unattached');
  return (
    <>
      <Chip
        icon="warning-outline"
        label={dotted(title, String(matches.length))}
        onPress={() => setIsOpen(true)}
      />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Text tone="muted">{t('dashboard.matter.unattachedHint')}</Text>
        {matches.map((match) => (
          <UnattachedCard key={match.matchId} {...match} />
        ))}
      </Sheet>
    </>
  );
}
