import { createContext, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

type Teams = readonly { name: string }[];

/** The names that a shortened name stays distinct from. `shortenName` caches by the list's identity. */
export const TeamNamesContext = createContext<readonly string[]>([]);

const listNames = (teams: Teams) => teams.map(({ name }) => name).filter(Boolean);

/** Provides the names of `teams`, as a list that keeps its identity until a name changes. */
export function TeamNamesProvider({ teams, children }: { teams: Teams; children: ReactNode }) {
  const names = useShallow(listNames)(teams);
  return <TeamNamesContext value={names}>{children}</TeamNamesContext>;
}
