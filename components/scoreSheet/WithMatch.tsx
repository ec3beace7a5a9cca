import type { ReactNode } from 'react';
import { WithLog } from '@/components/match/WithLog';
import { NotFound } from '@/components/ui';
import { replay, type Match } from '@/core/match/replay';
import type { MatchRecord } from '@/core/schemas/match';
import { useMatchItem } from '@/store/matchHooks';

export type MatchProps = { match: Match; record: MatchRecord };

type Props = { id: string; children: (props: MatchProps) => ReactNode };

/** Renders `children` once the match `id` and its record are loaded. */
export function WithMatch({ id, children }: Props) {
  const record = useMatchItem(id)?.record;
  return (
    <WithLog id={id}>
      {(log) => {
        const { match } = replay(log);
        return match && record ? children({ match, record }) : <NotFound />;
      }}
    </WithLog>
  );
}
