import { useState } from 'react';
import { View } from 'react-native';
import { Field, ListRow, ScoreCard, Sheet, Text } from '@/components/ui';
import { checkHasNotPlayed } from '@/core/tournament/commands/entries';
import { findEntrant } from '@/core/tournament/record';
import { listEntryGroups, listRankedStages } from '@/core/tournament/view/entrants';
import { findNextFixture } from '@/core/tournament/view/queries';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getTournamentViolationText } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';
import { useTournamentEdit } from '../useTournamentEdit';
import { DeductionSheet } from './DeductionSheet';
import { MoveSheet } from './MoveSheet';
import { RenameSheet } from './RenameSheet';
import { ReplaceSheet } from './ReplaceSheet';
import { SchedulingRows } from './SchedulingRows';
import { SwapSheet } from './SwapSheet';
import { WithdrawalRows } from './WithdrawalRows';

const ACTION_SHEETS = {
  rename: RenameSheet,
  swap: SwapSheet,
  move: MoveSheet,
  replace: ReplaceSheet,
  deduct: DeductionSheet,
};

/** A team's next match, and every change that can be made to the team once it is drawn. */
export function EntrantSheet({ teamId, onClose }: { teamId: string; onClose: () => void }) {
  const { t } = useWords();
  const { tournament, view } = useScope();
  const { when, where, who } = useFixtureWords();
  const { confirmEdits } = useTournamentEdit(tournament.id);
  const [action, setAction] = useState<keyof typeof ACTION_SHEETS>();
  const entrant = findEntrant(tournament, teamId);
  if (!entrant) return null;
  if (action) {
    const ActionSheet = ACTION_SHEETS[action];
    return <ActionSheet {...entrant} onClose={onClose} />;
  }

  const { division, team } = entrant;
  const next = findNextFixture(view.fixtures, team.id);
  const violation = checkHasNotPlayed(view, team);
  const hasPlayedReason = violation && getTournamentViolationText(t, violation);
  const getRowProps = (name: keyof typeof ACTION_SHEETS) => ({
    title: t(`entrant.${name}`),
    onPress: () => setAction(name),
  });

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
        <ListRow {...getRowProps('rename')} icon="create-outline" />
        <SchedulingRows
          tournament={tournament}
          team={team}
          onSave={(edits) =>
            confirmEdits(edits, { title: t('editor.saveTitle'), confirmLabel: t('common.save') })
          }
        />
        <ListRow {...getRowProps('swap')} icon="swap-vertical" disabledReason={hasPlayedReason} />
        {listEntryGroups(view, division).length > 0 && (
          <ListRow
            {...getRowProps('move')}
            icon="arrow-redo-outline"
            disabledReason={hasPlayedReason}
          />
        )}
        <ListRow
          {...getRowProps('replace')}
          icon="person-add-outline"
          disabledReason={hasPlayedReason}
        />
        {listRankedStages(view, division, team.id).length > 0 && (
          <ListRow {...getRowProps('deduct')} icon="remove-circle-outline" />
        )}
        <WithdrawalRows team={team} onClose={onClose} />
      </View>
    </Sheet>
  );
}
