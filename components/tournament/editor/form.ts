import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import * as z from 'zod';
import { useFieldBinding } from '@/components/ui';
import { dateSchema, MAX_COURTS } from '@/core/schemas/calendar';
import { stageSettingsSchema } from '@/core/schemas/stage';
import { tournamentSchema, type Tournament } from '@/core/schemas/tournament';
import { getDateRange } from '@/core/tournament/draft/calendar';
import { getMainSettings } from '@/core/tournament/draft/mainSettings';
import { listOpenCourts } from '@/core/tournament/record';
import type { TournamentResult } from '@/core/tournament/violation';
import { useDraft } from './useDraft';

/** The inputs that can hold an invalid value. The draft itself is always valid. */
export const editorSchema = tournamentSchema
  .pick({ name: true, timeZone: true })
  .extend({
    courtCount: z.int().min(1).max(MAX_COURTS),
    matchMinutes: stageSettingsSchema.shape.matchMinutes,
    firstDate: dateSchema,
    lastDate: dateSchema,
    /** Typed or pasted, and not yet added to the teams. */
    names: z.string(),
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    params: { text: 'editor.endsBeforeStart' },
  });

export type EditorValues = z.infer<typeof editorSchema>;

/** The form fields that show a value of the draft. */
export const DRAFT_FIELDS = [
  'timeZone',
  'courtCount',
  'matchMinutes',
  'firstDate',
  'lastDate',
] as const;

type DraftField = (typeof DRAFT_FIELDS)[number];

export const getDraftValues = (draft: Tournament): Pick<EditorValues, DraftField> => ({
  timeZone: draft.timeZone,
  courtCount: listOpenCourts(draft).length,
  matchMinutes: getMainSettings(draft).matchMinutes,
  ...getDateRange(draft),
});

export const useEditorForm = () => useFormContext<EditorValues>();

/**
 * Binds an input to the field `name`, and passes each valid value to `update`. Consecutive values
 * are applied to the same draft, so typing 12 courts over 8 loses no court at 1.
 */
export function useDraftField<Name extends DraftField>(
  name: Name,
  update: (draft: Tournament, value: EditorValues[Name]) => TournamentResult<Tournament>,
) {
  const { control, trigger, getValues, setValues } = useEditorForm();
  const { getDraft, updateDraft } = useDraft();
  const { value, error, onChange } = useFieldBinding({ control, name });
  const lastUpdate = useRef<{ before: Tournament; after: Tournament }>(null);

  async function changeValue(typedValue: EditorValues[Name] | null) {
    onChange(typedValue);
    if (!(await trigger(name))) return;
    const before =
      lastUpdate.current?.after === getDraft() ? lastUpdate.current.before : getDraft();
    if (!updateDraft(() => update(before, getValues()[name])))
      setValues(getDraftValues(getDraft()));
    lastUpdate.current = { before, after: getDraft() };
  }

  return { value: value as EditorValues[Name], error, onChange: changeValue };
}
