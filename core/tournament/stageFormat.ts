import type { MatchFormat } from '@/core/schemas/format';
import type { Fixture, Tournament } from '@/core/schemas/tournament';
import { FORMATS } from './formats';

export function matchFormatFor(
  { matchFormat, laterMatchFormat, schedule }: Tournament,
  { group, places }: Pick<Fixture, 'group' | 'places'>,
): MatchFormat {
  const laterStage = schedule && FORMATS[schedule.format].laterStage;
  if (!laterMatchFormat || !laterStage || !places || group !== undefined) return matchFormat;
  const amongLastFour = places[1] <= 4;
  return laterStage !== 'lastRounds' || amongLastFour ? laterMatchFormat : matchFormat;
}
