import { router } from 'expo-router';
import { Button, EmptyState } from '@/components/ui';
import { useIsWide } from '@/lib/hooks/useIsWide';
import { useWords } from '@/lib/i18n/useWords';
import { Matters } from '../matters/Matters';
import { useScope } from '../scope';
import { ScheduleBoard } from './ScheduleBoard';
import { ScheduleList } from './ScheduleList';

export function Schedule() {
  const { t } = useWords();
  const { tournament, view } = useScope();
  // With a hall for each team, almost every cell of a grid would be empty.
  const usesBoard = useIsWide() && !tournament.season?.usesHomeHalls;

  if (view.fixtures.length > 0) return usesBoard ? <ScheduleBoard /> : <ScheduleList />;
  return (
    <>
      <Matters />
      <EmptyState icon="construct-outline" title={t('home.empty')}>
        <Button
          variant="primary"
          label={t('dashboard.editMatches')}
          onPress={() => router.navigate(`/tournament/${tournament.id}/preview`)}
        />
      </EmptyState>
    </>
  );
}
