import {
  Button,
  Card,
  IconButton,
  Notice,
  Row,
  SectionTitle,
  TeamMark,
  Text,
} from '@/components/ui';
import type { MatchViolation } from '@/core/log/violation';
import { scoreText, type Side } from '@/core/match/sides';
import type { MatchState } from '@/core/match/state';
import { useWords } from '@/lib/i18n/useWords';
import { leftToRight } from '../board/shown';

type Props = {
  state: MatchState;
  /** The `setUnfinished` violation, or null once `value` finishes the set. */
  unfinishedSet: MatchViolation | null;
  value: Side[];
  onChange: (winners: Side[]) => void;
};

/** Asks for the winner of one rally at a time, until the corrected set is finished. */
export function MissingRallies({ state, unfinishedSet, value, onChange }: Props) {
  const { t } = useWords();
  const { teams, left } = state;
  const { set, score } = unfinishedSet ?? {};
  return (
    <>
      <SectionTitle title={t('match.missingRallies.title')} />
      {set !== undefined && score && (
        <Notice
          kind="warning"
          message={t('match.missingRallies.prompt', { set, score: scoreText(score, left) })}
        >
          <Row wrap>
            {leftToRight(state).map((side) => (
              <Button
                key={side}
                grow
                label={teams[side].name}
                onPress={() => onChange([...value, side])}
              />
            ))}
          </Row>
        </Notice>
      )}
      {value.length > 0 && (
        <Card>
          {value.map((side, index) => (
            <Row key={index}>
              <TeamMark colour={teams[side].colour} />
              <Text grow>{t('event.point', { team: teams[side].name })}</Text>
              {index === value.length - 1 && (
                <IconButton
                  icon="backspace-outline"
                  label={t('match.missingRallies.removeLast')}
                  onPress={() => onChange(value.slice(0, -1))}
                />
              )}
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}
