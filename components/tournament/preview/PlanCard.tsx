import { Icon, Row, ScoreCard, Text } from '@/components/ui';
import type { Clash } from '@/core/tournament/timetable/clashes';
import { isUnplayed } from '@/core/tournament/view/queries';
import { dotted } from '@/lib/i18n/text';
import {
  getClashText,
  getFixtureTitle,
  getRoundName,
  getStateName,
} from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import type { FixtureCardProps } from '../fixture/FixtureCard';
import { useFixtureWords } from '../fixture/useFixtureWords';
import { useScope } from '../scope';

type Props = FixtureCardProps & { clashes?: Clash[]; onPick: (fixtureId: string) => void };

export function PlanCard({ fixture, withStage, clashes, onPick }: Props) {
  const { t } = useWords();
  const { where, who } = useFixtureWords();
  const locked = useScope().tournament.isLocked;
  return (
    <ScoreCard
      sides={who(fixture)}
      onPress={() => onPick(fixture.id)}
      header={
        <>
          <Text variant="caption" tone="muted" grow>
            {dotted(
              getFixtureTitle(t, fixture),
              withStage && getRoundName(t, fixture.name),
              where(fixture),
              !isUnplayed(fixture) && getStateName(t, fixture),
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
            {getClashText(t, clash)}
          </Text>
        </Row>
      ))}
    </ScoreCard>
  );
}
