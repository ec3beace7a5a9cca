import { createContext, use } from 'react';
import { NIL_ALL, type Side } from '@/core/match/sides';

/** The score as last saved, which can be a frame ahead of the rest of the scoreboard. */
export const FreshScore = createContext(NIL_ALL);

export const FreshPoints = ({ side }: { side: Side }) => use(FreshScore)[side];
