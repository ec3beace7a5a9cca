import { router } from 'expo-router';
import { useState } from 'react';
import { SideChoice } from '@/components/lineup/SideChoice';
import { Button, Sheet } from '@/components/ui';
import { PRESETS } from '@/core/match/presets';
import { bySide, type Side } from '@/core/match/sides';
import type { MatchFormat } from '@/core/schemas/format';
import { useWords } from '@/lib/i18n/useWords';
import { useLastFormat } from '@/store/scorerHooks';
import { useStores } from '@/store/StoresProvider';
import { FormatEditor } from './FormatEditor';
import { enteredMatch, typedTeam } from './setupForm';
import { startOf, useMatchStart } from './useMatchStart';

export function QuickMatchSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useWords();
  const { newId } = useStores();
  const startMatch = useMatchStart();
  const lastFormat = useLastFormat();
  const [chosenFormat, setChosenFormat] = useState<MatchFormat | null>(null);
  const [firstServer, setFirstServer] = useState<Side>('A');
  const format = chosenFormat ?? lastFormat ?? PRESETS.indoor;

  async function start() {
    const teams = bySide((side) => typedTeam(side, newId()));
    const id = await startMatch({}, startOf(enteredMatch(t, format, teams), { firstServer }));
    if (!id) return;
    onClose();
    setChosenFormat(null);
    router.push(`/match/${id}`);
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('setup.quickMatch')}
      subtitle={t('setup.quickHint')}
      footer={<Button variant="primary" icon="flash" label={t('setup.start')} onPress={start} />}
    >
      <FormatEditor value={format} onChange={setChosenFormat} />
      <SideChoice
        label={t('toss.firstServe')}
        teams={bySide((side) => ({ name: t(`setup.team${side}`) }))}
        value={firstServer}
        onChange={setFirstServer}
      />
    </Sheet>
  );
}
