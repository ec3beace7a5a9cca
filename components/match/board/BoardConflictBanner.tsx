import type { ReactNode } from 'react';
import { ConflictBanner } from '@/components/account/ConflictBanner';
import { useConflictNotice } from '@/components/account/useConflictNotice';
import { findOverruledChoice, openConflict } from '@/core/log/conflict';
import type { MatchLog } from '@/core/schemas/event';
import { useMatchLogIf } from '@/store/matchHooks';
import { useDevice } from '@/store/useDevice';

type Props = {
  id: string;
  /** Rendered below the banner. */
  children?: ReactNode;
  /** Replaces `children` while the banner is shown, in a window that is too low for both. */
  compactContent?: ReactNode;
};

export function BoardConflictBanner({ id, children, compactContent }: Props) {
  const { deviceId } = useDevice();
  const hasConflict = (log: MatchLog) =>
    !!(openConflict(log) ?? findOverruledChoice(log, deviceId));
  const log = useMatchLogIf(id, hasConflict) ?? [];
  const isShown = useConflictNotice(log) !== null;
  return (
    <>
      {isShown && <ConflictBanner id={id} log={log} />}
      {isShown && compactContent ? compactContent : children}
    </>
  );
}
