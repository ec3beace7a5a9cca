import type { ReactNode } from 'react';
import { ConflictBanner } from '@/components/account/ConflictBanner';
import { useConflictNotice } from '@/components/account/useConflictNotice';
import { useMatchLog } from '@/store/matchHooks';

type Props = {
  id: string;
  /** Rendered below the banner. */
  children?: ReactNode;
  /** Replaces `children` while the banner is shown, in a window that is too low for both. */
  compactContent?: ReactNode;
};

export function BoardConflictBanner({ id, children, compactContent }: Props) {
  const { log = [] } = useMatchLog(id);
  const isShown = useConflictNotice(log) !== null;
  return (
    <>
      {isShown && <ConflictBanner id={id} log={log} />}
      {isShown && compactContent ? compactContent : children}
    </>
  );
}
