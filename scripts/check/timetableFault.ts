import * as z from 'zod';
import type { Fixture } from '@/core/schemas/fixture';
import { divisionSchema, type Tournament } from '@/core/schemas/tournament';
import { listFixtures, listStages } from '@/core/tournament/record';
import { addDraftDivision, createDraft, drawDraft } from '@/test/support/tournaments';

const divisionCaseSchema = divisionSchema
  .pick({ format: true, options: true })
  .extend({ teams: z.int().min(2) });

export const timetableCaseSchema = z.object({
  courts: z.int().min(1),
  divisions: z.tuple([divisionCaseSchema], divisionCaseSchema),
  matches: z.int(),
  slots: z.int(),
});

type TimetableCase = z.infer<typeof timetableCaseSchema>;

const MATCH_MINUTES = 5;

/** Plans the case in one play window of 288 slots. */
export function planCase({
  courts,
  divisions: [first, ...others],
}: Omit<TimetableCase, 'matches' | 'slots'>) {
  const settings = {
    courts,
    dayCount: 1,
    firstStart: '00:00',
    lastStart: '23:59',
    stage: { matchMinutes: MATCH_MINUTES },
  };
  const draft = others.reduce(
    (current, { format, teams, options }, index) =>
      addDraftDivision(current, `D${index + 2}-`, { format, teamCount: teams, options }),
    createDraft(first.format, first.teams, { ...settings, options: first.options }),
  );
  return drawDraft(draft).tournament;
}

const isMatch = ({ sides }: Fixture) => sides.every(({ kind }) => kind !== 'bye');

/**
 * The first rule that the timetable breaks, or null. It reads only the stored fixtures, and shares
 * no code with the planner or with `findClashes`.
 */
export function findBrokenRule(tournament: Tournament): string | null {
  const fixtures = listStages(tournament).flatMap(
    ({ id: stageId, fixtures: stageFixtures, matchMinutes }) =>
      stageFixtures.map((fixture) => {
        const start = Date.parse(fixture.time ?? '');
        return { ...fixture, stageId, start, end: start + matchMinutes * 60_000 };
      }),
  );
  type Placed = (typeof fixtures)[number];
  const feeds = (source: Placed, { sides, stageId, round }: Placed) =>
    sides.some((side) => {
      if (side.kind === 'unpaired') return source.stageId === stageId && source.round === round - 1;
      if ('fixtureId' in side) return side.fixtureId === source.id;
      return (
        'stageId' in side &&
        side.stageId === source.stageId &&
        (side.kind === 'best' || side.group === source.group)
      );
    });
  const listSources = (fixture: Placed): Placed[] =>
    fixtures
      .filter((source) => feeds(source, fixture))
      .flatMap((source) => (isMatch(source) ? source : listSources(source)));
  const listSideKeys = ({ sides }: Placed) =>
    sides.filter(({ kind }) => kind !== 'unpaired').map((side) => JSON.stringify(side));

  const matches = fixtures.filter(isMatch);
  for (const match of matches) {
    if (!match.time || !match.court) return `match ${match.number} has no slot`;
    const concurrent = matches.filter(
      (other) => other !== match && other.start < match.end && match.start < other.end,
    );
    const rival = concurrent.find(
      (other) =>
        other.court === match.court ||
        listSideKeys(other).some((key) => listSideKeys(match).includes(key)),
    );
    if (rival) return `matches ${match.number} and ${rival.number} share a court or a team`;
    const lateSource = listSources(match).find(({ end }) => end > match.start);
    if (lateSource) return `match ${match.number} starts before match ${lateSource.number} is over`;
  }
  return null;
}

/** The number of slots from the first start to the last, empty ones included. */
export function countSlots(tournament: Tournament): number {
  const starts = listFixtures(tournament).flatMap(({ time }) => (time ? Date.parse(time) : []));
  return (Math.max(...starts) - Math.min(...starts)) / (MATCH_MINUTES * 60_000) + 1;
}

export function findTimetableFault(timetableCase: TimetableCase): string | null {
  const { matches, slots } = timetableCase;
  const tournament = planCase(timetableCase);
  const matchCount = listFixtures(tournament).filter(isMatch).length;
  if (matchCount !== matches) return `${matchCount} matches, expected ${matches}`;
  const slotCount = countSlots(tournament);
  return (
    findBrokenRule(tournament) ??
    (slotCount > slots ? `${slotCount} slots, expected ${slots}` : null)
  );
}
