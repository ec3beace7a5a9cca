import { dequal } from 'dequal';
import { NO_PLAY, publicPlay, type TeamNameLookup } from '@/core/public/play';
import type { Play } from '@/core/public/types';
import type { MatchLog } from '@/core/schemas/event';
import type { StoredMatch } from '../db/storedMatch';

const UPLOADS_COMPARED = 10;

/** The match whose play a view shows. */
export interface ShownMatch {
  id?: string;
  log: MatchLog;
  logSize: number;
  play: Play;
  /** For each recent upload of the scoring device: when it arrived, less when it says it was made. */
  delays: number[];
}

export const NO_MATCH: ShownMatch = { log: [], logSize: 0, play: NO_PLAY, delays: [] };

function delaysAfter(before: ShownMatch, { log, storedAt }: StoredMatch): number[] {
  const last = log.at(-1);
  if (!last || !storedAt) return [];
  const earlier = before.log.at(-1)?.deviceId === last.deviceId ? before.delays : [];
  return [...earlier, Date.parse(storedAt) - Date.parse(last.createdAt)].slice(-UPLOADS_COMPARED);
}

/** Lines that have not changed stay the same objects: a patch passes them by, and no copy is kept. */
function reusingLines({ history: earlier }: Play, play: Play): Play {
  const history = play.history.map((line, index) => {
    const known = earlier[index];
    return known && dequal(known, line) ? known : line;
  });
  return { ...play, history };
}

export function showMatch(
  before: ShownMatch,
  match: StoredMatch,
  showNames: boolean,
  getTeamName: TeamNameLookup,
): ShownMatch {
  const { record, log } = match;
  const delays = delaysAfter(before, match);
  // The scorer's clock may be wrong and an upload late: the quickest tells how far the clocks differ.
  const serverTime = (createdAt: string) => Date.parse(createdAt) + Math.min(...delays);
  const play = reusingLines(before.play, publicPlay(log, showNames, serverTime, getTeamName));
  return { id: record.id, log, logSize: match.size, delays, play };
}
