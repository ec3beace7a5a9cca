import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsByPass, useTournamentItem } from '@/store/tournamentHooks';
import { TournamentScope } from './TournamentScope';

/** A screen of the tournament in the address. It needs a schedule, and is not for a court pass. */
export function OrganizerRoute({ children }: { children: ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isDraft = useTournamentItem(id)?.record.isDrawn === false;
  if (useIsByPass(id)) return <Redirect href="/pass" />;
  if (isDraft) return <Redirect href={`/tournament/${id}/edit`} />;
  return <TournamentScope id={id}>{children}</TournamentScope>;
}
