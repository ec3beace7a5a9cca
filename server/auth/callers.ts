import type { PassTarget } from '@/core/schemas/pass';

interface OnAccount {
  /** The account whose records the caller works on. */
  ownerId: string;
  /** Its change counter as the call began. */
  latestChange: number;
  epoch: number;
}

export interface AccountCaller extends OnAccount {
  kind: 'account';
  tokenHash: string;
}

export interface PassCaller extends OnAccount {
  kind: 'pass';
  passId: string;
  tournamentId: string;
  target: PassTarget;
  expiresAt: string;
}

export type Caller = AccountCaller | PassCaller;
