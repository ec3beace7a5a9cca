import type { SheetDetails } from '@/core/schemas/scoreSheet';

/** The props of each group of detail fields. */
export type DraftProps = {
  draft: SheetDetails;
  /** Merges `changes` into the draft. An empty string clears a value. */
  onChange: (changes: SheetDetails) => void;
};
