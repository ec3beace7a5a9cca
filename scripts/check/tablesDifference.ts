import * as z from 'zod';
import { countSchema } from '@/core/schemas/common';
import { toEntrant } from '@/core/tournament/entrants';
import { RANKING_PRESET_NAMES, RANKING_PRESETS } from '@/core/tournament/standings/presets';
import { rankTeams } from '@/core/tournament/standings/rankTeams';
import type { MatchResult } from '@/core/tournament/standings/tally';
import type { TableLine } from '@/core/tournament/view/types';

const matchSchema = z.object({
  a: z.string(),
  b: z.string(),
  sets: z.array(z.tuple([countSchema, countSchema])),
});

/** One that was not published is left out. */
const figure = z.int().nullish();

const figuresSchema = z.object({
  played: figure,
  wins: figure,
  losses: figure,
  matchPoints: figure,
  setsWon: figure,
  setsLost: figure,
  pointsWon: figure,
  pointsLost: figure,
});

export const publishedSchema = z.object({
  ranking: z.enum(RANKING_PRESET_NAMES).default('spec'),
  matches: z.array(matchSchema),
  expected: z.array(figuresSchema.extend({ team: z.string() })).min(1),
});

const entrantNamed = (name: string) => toEntrant({ id: name, name, colour: '#000000' });

/** None for a match with no winner. */
function toResults({ a, b, sets }: z.infer<typeof matchSchema>): MatchResult[] {
  const wonByA = sets.filter(([own, other]) => own > other).length;
  const wonByB = sets.filter(([other, own]) => own > other).length;
  if (wonByA === wonByB) return [];
  const ranking = wonByA > wonByB ? [0, 1] : [1, 0];
  const setsToWin = Math.max(wonByA, wonByB);
  return [
    {
      teams: [a, b].map(entrantNamed),
      sets,
      setsWon: [wonByA, wonByB],
      setsToWin,
      ranking,
      ending: 'played',
    },
  ];
}

/** Whether only the seeding orders the lines between two indexes, and all their figures are equal. */
function areInterchangeable(lines: TableLine[], ...indexes: number[]): boolean {
  const run = lines.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  return (
    run.slice(0, -1).every(({ aheadBy }) => aheadBy === 'seed') &&
    figuresSchema.keyof().options.every((key) => run.every((line) => line[key] === run[0]?.[key]))
  );
}

export function firstDifference({ ranking, matches, expected }: z.infer<typeof publishedSchema>) {
  const names = expected.map(({ team }) => team);
  const unlisted = matches.flatMap(({ a, b }) => [a, b]).find((name) => !names.includes(name));
  if (unlisted !== undefined) return `${unlisted} played, but is not in the published table`;

  // The seeding is the published order reversed, so only the ranking rule can produce that order.
  const teams = [...new Set(names)].reverse().map(entrantNamed);
  const lines = rankTeams(teams, matches.flatMap(toResults), {
    rankingRule: RANKING_PRESETS[ranking],
    deductions: [],
    tieOrders: [],
  });
  if (lines.length !== expected.length) return 'a team is in the published table twice';
  for (const [index, line] of lines.entries()) {
    const { name } = line.team;
    const published = expected[index];
    if (!published || !areInterchangeable(lines, index, names.indexOf(name))) {
      return `place ${line.place} is ${name}, published as ${published?.team}`;
    }
    for (const key of figuresSchema.keyof().options) {
      if ((published[key] ?? line[key]) !== line[key]) {
        return `${key} of ${name} is ${line[key]}, published as ${published[key]}`;
      }
    }
  }
  return null;
}
