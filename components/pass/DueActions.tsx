import { useFixtureNavigation } from '@/components/tournament/fixture/useFixtureNavigation';
import { useScope } from '@/components/tournament/scope';
import { Button, Row } from '@/components/ui';
import type { PassKind } from '@/core/schemas/pass';
import { isInPlay } from '@/core/tournament/view/queries';
import type { FixtureView } from '@/core/tournament/view/types';
import { useWords } from '@/lib/i18n/useWords';

/** A court scores the match that is due, the desk types it in, and a captain does either. */
export function DueActions({ fixture, passKind }: { fixture: FixtureView; passKind: PassKind }) {
  const { t } = useWords();
  const { showOptions } = useScope();
  const { handlePress } = useFixtureNavigation(fixture);
  const typeResult = () => showOptions(fixture.id, 'result');

  if (passKind === 'desk') {
    return (
      <Button
        variant="primary"
        icon="keypad-outline"
        label={t('pass.typeNext')}
        onPress={typeResult}
      />
    );
  }
  if (passKind === 'court' || isInPlay(fixture)) {
    const label = t(isInPlay(fixture) ? 'pass.resume' : 'pass.startNext');
    return <Button variant="primary" icon="play" label={label} onPress={handlePress} />;
  }
  return (
    <Row wrap>
      <Button grow label={t('fixture.score')} onPress={handlePress} />
      <Button grow variant="primary" label={t('fixture.type')} onPress={typeResult} />
    </Row>
  );
}
