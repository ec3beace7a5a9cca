import { useState } from 'react';
import { PRESETS } from '@/core/match/presets';
import { bySide } from '@/core/match/sides';
import { useLastFormat } from '@/store/scorerHooks';
import { useStores } from '@/store/StoresProvider';
import { typedTeam } from './setupForm';
import { SetupScreen } from './SetupScreen';

export function BlankSetup() {
  const { newId } = useStores();
  const format = useLastFormat() ?? PRESETS.indoor;
  const [teams] = useState(() => bySide((side) => typedTeam(side, newId())));
  return <SetupScreen initial={{ format, teams, court: '', referee: '' }} />;
}
