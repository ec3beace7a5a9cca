import * as z from 'zod';
import { countSchema } from '@/core/schemas/common';
import { STANDINGS_RULES } from '@/core/schemas/tournament';
import { toEntrant } from '@/core/tournament/entrants';
import { standings, type Result } from '@/core/tournament/standings';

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
  ranking: z.enum(STANDINGS_RULES).default('spec'),
  matches: z.array(matchSchema),
  expected: z.array(figuresSchema.extend({ team: z.string() })).min(1),
});

const entrantNamed = (name: string) => toEntrant({ id: name, name, colour: '#000000' });

/** None for a match with no winner. */
function resultsOf({ a, b, sets }: z.infer<typeof matchSchema>): Result[] {
  const wonByA = sets.filter(([own, other]) => own > other).length;
  const wonByB = sets.filter(([other, own]) => own > other).length;
  if (wonByA === wonByB) return [];
  const ranking = wonByA > wonByB ? [0, 1] : [1, 0];
  const setsToWin = Math.max(wonByA, wonByB);
  return [{ teams: [a, b].map(entrantNamed), sets, setsWon: [wonByA, wonByB], setsToWin, ranking }];
}

export function firstDifference({ ranking, matches, expected }: z.infer<typeof publishedSchema>) {
  const names = expected.map(({ team }) => team);
  const unlisted = matches.flatMap(({ a, b }) => [a, b]).find((name) => !names.includes(name));
  if (unlisted !== undefined) return `${unlisted} played, but is not in the published table`;

  // A record has no seeding, so teams that are level on every rule may stand in either order.
  const teams = [...new Set(names)].map(entrantNamed);
  const lines = standings(teams, matches.flatMap(resultsOf), ranking);
  if (lines.length !== expected.length) return 'a team is in the published table twice';
  for (const [index, line] of lines.entries()) {
    const { name } = line.team;
    const published = expected[index];
    if (published?.team !== name) {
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
