import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { createStore } from 'zustand';
import type { Tournament } from '@/core/schemas/tournament';
import { toDraft } from '@/core/tournament/commands/draw';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { EditorSteps } from './EditorSteps';
import { DRAFT_FIELDS, editorSchema, getDraftValues } from './form';
import { DraftContext, type DraftState } from './useDraft';

export function TournamentEditor({ tournament }: { tournament: Tournament }) {
  const [store] = useState(() =>
    createStore<DraftState>(() => ({ opened: tournament, draft: toDraft(tournament) })),
  );
  const form = useSchemaForm(editorSchema, {
    ...getDraftValues(tournament),
    name: tournament.name,
    names: '',
  });
  const { setValue } = form;

  // One edit can change another field's value, as the discipline does with the match length.
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const values = getDraftValues(state.draft);
        const previousValues = getDraftValues(previousState.draft);
        for (const name of DRAFT_FIELDS.filter((each) => values[each] !== previousValues[each])) {
          setValue(name, values[name], { shouldValidate: true });
        }
      }),
    [store, setValue],
  );

  return (
    <DraftContext value={store}>
      <FormProvider {...form}>
        <EditorSteps />
      </FormProvider>
    </DraftContext>
  );
}
