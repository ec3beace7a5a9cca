import { findOverruledChoice, openConflict, type Conflict } from '@/core/log/conflict';
import type { MatchLog } from '@/core/schemas/event';
import { useDevice } from '@/store/useDevice';
import { changeSettings, useSettings } from '@/store/useSettings';

const MAX_DISMISSED_IDS = 50;

export interface ConflictNotice {
  conflict: Conflict;
  /** Present if the conflict is settled, against the choice that was made on this device. */
  acceptOverrule?: () => void;
}

/** Returns the open conflict of `log`, or else an overruled choice that the scorer has not accepted. */
export function useConflictNotice(log: MatchLog): ConflictNotice | null {
  const { deviceId } = useDevice();
  const dismissedIds = useSettings(({ dismissedChoiceIds }) => dismissedChoiceIds) ?? [];
  const conflict = openConflict(log);
  if (conflict) return { conflict };

  const overruled = findOverruledChoice(log, deviceId);
  if (!overruled || dismissedIds.includes(overruled.choiceId)) return null;
  const dismissedChoiceIds = [...dismissedIds, overruled.choiceId].slice(-MAX_DISMISSED_IDS);
  return {
    conflict: overruled.conflict,
    acceptOverrule: () => void changeSettings({ dismissedChoiceIds }),
  };
}
