import { router, useLocalSearchParams } from 'expo-router';
import { useScope } from '@/components/tournament/scope';
import { Button, Notice } from '@/components/ui';
import type { Pass } from '@/core/schemas/pass';
import { isInactiveTarget } from '@/core/tournament/passTargets';
import { useWords } from '@/lib/i18n/useWords';
import { PassStatus } from './PassStatus';

/** What has changed under the holder of `pass`: the pass itself, its court, or the open match. */
export function PassNotices({ pass }: { pass: Pass }) {
  const { t } = useWords();
  const { tournament } = useScope();
  const { notice } = useLocalSearchParams<{ notice?: string }>();
  return (
    <>
      <PassStatus pass={pass} warningsOnly />
      {notice === 'cleared' && (
        <Notice kind="warning" message={t('pass.cleared')}>
          <Button
            label={t('sync.dismiss')}
            onPress={() => router.setParams({ notice: undefined })}
          />
        </Notice>
      )}
      {pass.kind === 'court' && isInactiveTarget(tournament, pass) && (
        <Notice message={t('pass.courtClosed')} />
      )}
    </>
  );
}
