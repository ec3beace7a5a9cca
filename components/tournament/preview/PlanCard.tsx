import { Icon, Row, ScoreCard, Text } from '@/components/ui';
import type { Clash } from '@/core/tournament/clashes';
import { isUnplayed } from '@/core/tournament/queries';
import { dotted } from '@/lib/i18n/text';
import { clashText, fixtureTitle, stageName, stateName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import type { FixtureCardProps } from '../fixture/FixtureCard';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';

type Props = FixtureCardProps & { clashes?: Clash[]; onPick: (fixtureId: string) => void };

export function PlanCard({ fixture, withStage, clashes, onPick }: Props) {
  const { t } = useWords();
  const { where, who } = useFixtureWords();
  const locked = useScope().tournament.schedule?.locked;
  return (
    <ScoreCard
      sides={who(fixture)}
      onPress={() => onPick(fixture.id)}
      header={
        <>
          <Text variant="caption" tone="muted" grow>
            {dotted(
              fixtureTitle(t, fixture),
              withStage && stageName(t, fixture.name),
              where(fixture),
              !isUnplayed(fixture) && stateName(t, fixture),
            )}
          </Text>
          <Icon name={locked ? 'lock-closed-outline' : 'pencil'} size={16} tone="muted" />
        </>
      }
    >
      {clashes?.map((clash, index) => (
        <Row key={index}>
          <Icon name="warning" size={16} tone="live" />
          <Text variant="caption" tone="live" grow>
            {clashText(t, clash)}
          </Text>
        </Row>
      ))}
    </ScoreCard>
  );
}
