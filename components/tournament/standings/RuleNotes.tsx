import { Column, Text } from '@/components/ui';
import { groupBy } from '@/core/tournament/lists';
import { STAGE_MODULES } from '@/core/tournament/stages';
import { getRankingRuleText, getStageTitle } from '@/lib/i18n/editorWords';
import { dotted } from '@/lib/i18n/text';
import { useWords } from '@/lib/i18n/useWords';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';

/** The ranking rule of the shown tables. If there are several, each names its stages. */
export function RuleNotes() {
  const { t } = useWords();
  const { tournament, divisionId } = useScope();
  const { getDivisionName } = useFixtureWords();
  const rules = tournament.divisions
    .filter(({ id }) => !divisionId || id === divisionId)
    .flatMap(({ id, stages }) =>
      stages
        .filter(({ kind }) => STAGE_MODULES[kind].usesRankingRule)
        .map((stage) => ({
          name: dotted(getDivisionName(id), getStageTitle(t, stage)),
          text: getRankingRuleText(t, stage.rankingRule),
        })),
    );
  const stagesByText = groupBy(rules, ({ text }) => text);

  return (
    <Column gap="xs">
      {[...stagesByText].map(([text, stages]) => (
        <Text key={text} variant="caption" tone="muted">
          {stagesByText.size > 1 ? `${stages.map(({ name }) => name).join(', ')}: ${text}` : text}
        </Text>
      ))}
    </Column>
  );
}
