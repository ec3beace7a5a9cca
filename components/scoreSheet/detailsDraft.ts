import type { SheetDetails } from '@/core/schemas/scoreSheet';
import type { MatchProps } from './WithMatch';

/** The props of each tab of the details screen. */
export type DraftProps = MatchProps & {
  draft: SheetDetails;
  /** Merges `changes` into the draft. An empty string clears a value. */
  onChange: (changes: SheetDetails) => void;
};
