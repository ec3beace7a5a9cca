import { StyleSheet } from 'react-native';
import { DisputeLines } from '@/components/pass/DisputeLines';
import { Column, Icon, List, ScoreCard, Sheet, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import type { Matter } from '@/core/tournament/matters';
import { getScoreSummary } from '@/core/tournament/view/score';
import type { FixtureView } from '@/core/tournament/view/types';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { ClashLines } from '../fixture/ClashLines';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope, type FixtureStep } from '../scope';
import { Remedies } from './Remedies';

const FIXTURE_STEPS: Record<Matter['kind'], FixtureStep> = {
  disputed: 'options',
  disputedByTeam: 'options',
  clashes: 'options',
  overflow: 'postpone',
  postponed: 'postpone',
  overdue: 'options',
};

/** Lists the fixtures of `matter`. A tap on one opens the sheet that resolves it. */
export function MatterSheet({
  matter: { kind, fixtures },
  onClose,
}: {
  matter: Matter;
  onClose: () => void;
}) {
  const { t } = useWords();
  const { tournament, showOptions } = useScope();
  const { when, where, who, getRoundPath } = useFixtureWords();

  const renderItem = ({ item }: { item: FixtureView }) => (
    <ScoreCard
      sides={who(item)}
      summary={getScoreSummary(item)}
      onPress={() => {
        onClose();
        showOptions(item.id, FIXTURE_STEPS[kind]);
      }}
      header={
        <>
          <Text variant="caption" tone="muted" grow>
            {dotted(
              getFixtureTitle(t, item),
              getRoundPath(item),
              item.time && when(item),
              where(item),
            )}
          </Text>
          <Icon name="chevron-forward" size={18} tone="muted" />
        </>
      }
    >
      <ClashLines fixtureId={item.id} />
      <DisputeLines matchId={item.matchId} />
    </ScoreCard>
  );

  return (
    <Sheet open scroll={false} onClose={onClose} title={t(`dashboard.matter.${kind}`)}>
      <List
        data={fixtures}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={
          <Column style={styles.header}>
            <Text tone="muted">{t(`dashboard.matter.${kind}Hint`)}</Text>
            {kind === 'overflow' && <Remedies key={tournament.updatedAt} />}
          </Column>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.md } });
