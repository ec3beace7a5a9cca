import { attempt } from '@/components/ui';
import type { LogAction } from '@/core/log/applyAction';
import { buzz } from '@/lib/haptics';
import { useWords } from '@/lib/i18n/useWords';
import { useStores } from '@/store/StoresProvider';

/** Resolves to whether the press was saved. If it was not, the scorer has been told why. */
export type SendPress = (pressed: LogAction | LogAction[]) => Promise<boolean>;

export function usePress(matchId: string): SendPress {
  const { t } = useWords();
  const { matches } = useStores();
  return async (pressed) => {
    const saved = await attempt(t, matches.press(matchId, pressed));
    if (!saved) buzz('failed');
    else buzz(!Array.isArray(pressed) && pressed.type === 'undo' ? 'undone' : 'recorded');
    return saved;
  };
}
