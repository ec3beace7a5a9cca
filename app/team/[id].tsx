import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Deferred } from '@/components/shell/Deferred';
import { NotFound } from '@/components/ui';
import { useSavedTeam } from '@/store/teamHooks';

export default function TeamRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Held as it was opened, so that a sync cannot take the form away from under the user.
  const [team] = useState(useSavedTeam(id));
  return team || id === 'new' ? (
    <Deferred>{({ TeamEditor }) => <TeamEditor team={team} />}</Deferred>
  ) : (
    <NotFound />
  );
}
