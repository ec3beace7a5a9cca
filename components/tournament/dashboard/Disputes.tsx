import { Chip, Notice, Row } from '@/components/ui';
import { isDisputed } from '@/core/tournament/view/queries';
import { dotted } from '@/lib/i18n/text';
import { getFixtureTitle, getStateName } from '@/lib/i18n/tournamentWords';
import { useWords } from '@/lib/i18n/useWords';
import { useScope } from '../scope';

/** The matches that advance nobody until the organizer decides. */
export function Disputes() {
  const { t } = useWords();
  const { view, showOptions } = useScope();
  const disputed = view.fixtures.filter(isDisputed);
  if (disputed.length === 0) return null;
  return (
    <Notice kind="warning" message={t('dashboard.disputes', { count: disputed.length })}>
      <Row wrap>
        {disputed.map((fixture) => (
          <Chip
            key={fixture.id}
            label={dotted(getStateName(t, fixture), getFixtureTitle(t, fixture))}
            onPress={() => showOptions(fixture.id)}
          />
        ))}
      </Row>
    </Notice>
  );
}
