import { useFormContext, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { MAX_COURTS } from '@/core/schemas/calendar';
import { tournamentSettingsSchema, type Tournament } from '@/core/schemas/tournament';
import { addCourt } from '@/core/tournament/settingsEdits';

export const editorSchema = tournamentSettingsSchema.safeExtend({
  courtCount: z.int().min(1).max(MAX_COURTS),
  /** Typed or pasted, and not yet added to the teams. */
  names: z.string(),
});

export type EditorValues = z.infer<typeof editorSchema>;

/** It holds every possible court, so that retyping their number loses no name. */
export function toValues(tournament: Tournament): EditorValues {
  let padded = tournament;
  while (padded.courts.length < MAX_COURTS) padded = addCourt(padded);
  const { schedule, ...settings } = padded;
  return { ...settings, courtCount: tournament.courts.length, names: '' };
}

export const toDraft = ({ courtCount, names, courts, ...rest }: EditorValues): Tournament => ({
  ...rest,
  courts: courts.slice(0, courtCount),
  schedule: null,
});

/** The editor's form, for each of its parts. */
export function useEditorForm() {
  const { control, setValues, clearErrors } = useFormContext<EditorValues>();
  const values = useWatch({ control, compute: (all: EditorValues) => all });

  function change(changes: Partial<EditorValues>) {
    setValues(changes, { shouldDirty: true });
    clearErrors(['startDate', 'endDate', 'timeZone']);
  }
  return { control, values, change };
}
