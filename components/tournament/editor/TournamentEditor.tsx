import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Tournament } from '@/core/schemas/tournament';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { EditorSteps } from './EditorSteps';
import { editorSchema, toValues } from './form';

export function TournamentEditor({ tournament }: { tournament: Tournament }) {
  // Held as it was opened, so that a sync cannot change the form under the user.
  const [opened] = useState(tournament);
  const form = useSchemaForm(editorSchema, toValues(opened));
  return (
    <FormProvider {...form}>
      <EditorSteps opened={opened} />
    </FormProvider>
  );
}
