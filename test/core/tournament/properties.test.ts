import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TOURNAMENT_FORMATS, tournamentSchema } from '@/core/schemas/tournament';
import { toTeamSource } from '@/core/tournament/sources';
import { getSwissStatus, proposePairing } from '@/core/tournament/stages/swissRounds';
import { buildFormatCard } from '@/core/tournament/templates/card';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { TEMPLATES } from '@/core/tournament/templates';
import { range } from '@/core/tournament/lists';
import { createSeededRandom, shuffleItems } from '@/core/tournament/random';
import { filterFixtures } from '@/core/tournament/view/queries';
import { findBrokenRule } from '@/scripts/check/timetableFault';
import { anyOptions } from '@/test/support/anyEdit';
import { unwrap, organize } from '@/test/support/tournaments';

const anyFormat = fc.constantFrom(...TOURNAMENT_FORMATS);

/** A custom tournament gets a knockout made by hand. */
function open(format, teams, settings) {
  const driver = organize(format, teams, settings);
  const queue = format === 'custom' ? driver.division.teams.map(({ id }) => toTeamSource(id)) : [];
  while (queue.length > 1) {
    const sides = queue.splice(0, 2);
    queue.push({ kind: 'winner', fixtureId: driver.addFixture(sides, queue.length === 0) });
  }
  return driver;
}

const repeats = (items) => items.length - new Set(items).size;

function expectEveryTeamRankedOnce({ view }) {
  const [{ ranking, teams }] = view.divisions;
  expect(ranking.map(({ team }) => team.id).sort()).toEqual(teams.map(({ id }) => id).sort());
  const places = ranking.map(({ place }) => place);
  expect(places).toEqual(places.map((place) => places.indexOf(place) + 1));
}

function checkToTheEnd(format, teams, courts, options, seed) {
  const driver = open(format, teams, { courts, options, dayCount: 40 });
  const card = unwrap(buildFormatCard(driver.tournament, driver.division, format));
  expect(findBrokenRule(driver.tournament)).toBeNull();
  expect(findClashes(driver.tournament, driver.view).size).toBe(0);

  const { tournament, view } = driver.playOut(createSeededRandom(seed));
  const played = filterFixtures(view.fixtures);
  expect(played.every(({ state }) => state === 'finished')).toBe(true);
  expect(
    repeats(played.flatMap(({ sides, time }) => sides.map(({ team }) => team.id + time))),
  ).toBe(0);
  expect(repeats(played.map(({ court, time }) => court + time))).toBe(0);
  expect(repeats(view.fixtures.flatMap(({ id, matchId }) => [id, matchId]))).toBe(0);
  expect(tournamentSchema.safeParse(tournament).error).toBeUndefined();
  expectEveryTeamRankedOnce({ view });
  if (format === 'custom') return;

  const certain = played.filter(({ section }) => section !== 'secondFinal');
  const fewest = Math.min(
    ...driver.division.teams.map(({ id }) => filterFixtures(played, { teamId: id }).length),
  );
  expect(card.matches + card.heats).toBe(certain.length);
  expect(Date.parse(card.endsAt) - Date.parse(certain.at(-1).time)).toBe(50 * 60_000);
  // With byes or unequal groups, the results decide whether any team takes the shortest way.
  if (
    driver.division.stages.some(
      ({ entries }) => new Set(entries.map(({ length }) => length)).size > 1,
    ) ||
    view.fixtures.some(({ state, places }) => state === 'bye' && (places || options.swissKnockout))
  )
    expect(card.fewest).toBeLessThanOrEqual(fewest);
  else expect(card.fewest).toBe(fewest);
}

describe.each(TOURNAMENT_FORMATS)('%s', (format) => {
  const teamCounts = range(34).slice(TEMPLATES[format].minTeams);
  const samples = fc.sample(fc.tuple(anyOptions, fc.nat()), 34 * 6);

  it.each(teamCounts)('plays to its end with %i teams', (teams) => {
    for (const court of [teams % 3, (teams % 3) + 3])
      checkToTheEnd(format, teams, court + 1, ...samples[teams * 6 + court]);
  });
});

it('ends with every team ranked, whoever withdraws and whatever is voided', () => {
  fc.assert(
    fc.property(
      anyFormat,
      fc.integer({ min: 6, max: 17 }),
      anyOptions,
      fc.nat(),
      (format, teams, options, seed) => {
        const driver = open(format, teams, { options });
        const random = createSeededRandom(seed);
        const leaving = shuffleItems(driver.division.teams, random);
        for (let step = 0; driver.view.status !== 'finished'; step++) {
          driver.now = new Date(Date.UTC(2027, 5, 5, 9, step)).toISOString();
          const { division, view } = driver;
          const roundToPair = getSwissStatus(division, view)?.roundToPair;
          const ready = view.fixtures.find(
            ({ state, kind }) => state === 'ready' && kind === 'match',
          );
          if (leaving.length > 0 && random() < 0.3) {
            driver.withdraw(leaving.pop().name);
          } else if (ready && random() < 0.3) {
            driver.record(ready.number, '0-0', {
              status: 'abandoned',
              ending: 'void',
              ranking: null,
            });
          } else if (roundToPair && !proposePairing(division, view, roundToPair).ok) {
            driver.setOptions({ swissRounds: roundToPair - 1 });
          } else driver.playRound(random);
        }
        expectEveryTeamRankedOnce(driver);
      },
    ),
    { numRuns: 200 },
  );
});
