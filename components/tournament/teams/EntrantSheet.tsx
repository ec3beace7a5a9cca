import { useState } from 'react';
import { View } from 'react-native';
import { confirm, Field, ListRow, ScoreCard, Sheet, Text } from '@/components/ui';
import { findNextFixture } from '@/core/tournament/view/queries';
import { reinstateTeam, replaceTeam, withdrawTeam } from '@/core/tournament/teamEdits';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { ReplaceSheet } from './ReplaceSheet';

/** A team's next match, and the ways for it to leave the tournament. */
export function EntrantSheet({ teamId, onClose }: { teamId: string; onClose: () => void }) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { when, where, who } = useFixtureWords();
  const edit = useTournamentEdit(onClose);
  const [replacing, setReplacing] = useState(false);
  const team = tournament.teams.find(({ id }) => id === teamId);
  if (!team) return null;
  if (replacing) return <ReplaceSheet team={team} onClose={onClose} />;

  const next = findNextFixture(view.fixtures, teamId);
  const trial = replaceTeam(tournament, view, teamId, { ...team, id: '' });

  const withdraw = async () =>
    (await confirm({
      title: t('entrant.withdrawTitle', { name: team.name }),
      message: t('entrant.withdrawHint'),
      confirmLabel: t('entrant.withdraw'),
      destructive: true,
    })) && edit((current) => withdrawTeam(current, teamId, new Date().toISOString()));

  return (
    <Sheet open onClose={onClose} title={team.name}>
      <Field label={t('entrant.next')} hint={next ? undefined : t('entrant.noNext')}>
        {next && (
          <ScoreCard
            sides={who(next)}
            header={
              <Text variant="caption" tone="muted">
                {dotted(when(next), where(next), getFixtureTitle(t, next))}
              </Text>
            }
          />
        )}
      </Field>
      <View>
        <ListRow
          icon="swap-horizontal"
          title={t('entrant.replace')}
          subtitle={t('entrant.replaceHint')}
          disabledReason={!trial.ok && getTournamentViolationText(t, trial.error)}
          onPress={() => setReplacing(true)}
        />
        {team.withdrawnAt ? (
          <ListRow
            icon="enter-outline"
            title={t('entrant.reinstate')}
            trailing={null}
            onPress={() => edit((...now) => reinstateTeam(...now, teamId))}
          />
        ) : (
          <ListRow
            icon="exit-outline"
            tone="live"
            title={t('entrant.withdraw')}
            subtitle={t('entrant.withdrawHint')}
            trailing={null}
            onPress={withdraw}
          />
        )}
      </View>
    </Sheet>
  );
}
