import { useState } from 'react';
import type { MatchState } from '@/core/match/state';
import { NO_OPENING_EDITS } from '@/core/schemas/openingEdits';
import type { SetOpening } from '@/core/schemas/setup';
import { useWords } from '@/lib/i18n/useWords';
import { createOpeningDraft } from './openingDraft';

/** Holds the unsaved correction of `recordedOpening`. */
export function useOpeningDraft(matchState: MatchState, recordedOpening: SetOpening | undefined) {
  const { t } = useWords();
  const [edits, onChange] = useState(NO_OPENING_EDITS);
  return createOpeningDraft(t, { matchState, edits, onChange, recordedOpening });
}
