import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TOURNAMENT_FORMATS, tournamentSchema } from '@/core/schemas/tournament';
import { layoutBracket } from '@/core/tournament/view/bracket';
import { buildFormatCard } from '@/core/tournament/templates/card';
import { findClashes } from '@/core/tournament/timetable/clashes';
import { shuffleItems } from '@/core/tournament/random';
import { teamSource } from '@/core/tournament/draw/sheet';
import { TEMPLATES } from '@/core/tournament/templates/index';
import { isOutdated } from '@/core/tournament/generate';
import { retimeSchedule } from '@/core/tournament/retime';
import { checkResultChange } from '@/core/tournament/view/guards';
import { range } from '@/core/tournament/lists';
import { createSeededRandom } from '@/core/tournament/random';
import { filterFixtures } from '@/core/tournament/view/queries';
import { withFixtures } from '@/core/tournament/schedule';
import { dropUnpairedRounds, pairNextRound } from '@/core/tournament/swissRounds';
import { TournamentDriver, unwrap, organize } from '@/test/support/tournaments';

const SIZES = { boxWidth: 100, boxHeight: 40, columnGap: 20, rowGap: 10 };

const anyOptions = fc.record({
  groupCount: fc.integer({ min: 1, max: 8 }),
  advancePerGroup: fc.integer({ min: 1, max: 5 }),
  swissRounds: fc.integer({ min: 1, max: 17 }),
  thirdPlace: fc.boolean(),
  secondFinal: fc.boolean(),
});
const anyFormat = fc.constantFrom(...TOURNAMENT_FORMATS);

/** A custom tournament gets a knockout made by hand. */
function open(format, teams, settings) {
  const desk = organize(format, teams, settings);
  const queue = format === 'custom' ? desk.tournament.teams.map(teamSource) : [];
  while (queue.length > 1) {
    const sides = queue.splice(0, 2);
    queue.push({ kind: 'winner', fixtureId: desk.addFixture(sides, queue.length === 0) });
  }
  return desk;
}

const repeats = (items) => items.length - new Set(items).size;

/** Worked out here from the sources, apart from the timetable's own idea of them. */
function tooEarly(fixtures) {
  const sourcesOf = (fixture) =>
    fixtures
      .filter((other) =>
        fixture.stage === 'swiss'
          ? other.round < fixture.round && other.time
          : fixture.sides.some(
              (side) =>
                side.fixtureId === other.id ||
                (side.kind === 'place' && side.group === other.group),
            ),
      )
      .flatMap((source) => (source.time ? source : sourcesOf(source)));
  return fixtures.filter((f) => f.time && sourcesOf(f).some(({ time }) => time >= f.time));
}

function expectEveryTeamRankedOnce({ tournament, view: { ranking } }) {
  expect(ranking.map(({ team }) => team.id).sort()).toEqual(
    tournament.teams.map(({ id }) => id).sort(),
  );
  const places = ranking.map(({ place }) => place);
  expect(places).toEqual(places.map((place) => places.indexOf(place) + 1));
}

function checkToTheEnd(format, teams, courts, options, seed) {
  const desk = open(format, teams, { courts, options });
  const card = unwrap(buildFormatCard(desk.tournament, format));
  expect(findClashes(desk.tournament, desk.view).size).toBe(0);

  const { tournament, view } = desk.playOut(createSeededRandom(seed));
  const played = filterFixtures(view.fixtures);
  expect(played.every(({ state }) => state === 'finished')).toBe(true);
  expect(
    repeats(played.flatMap(({ sides, time }) => sides.map(({ team }) => team.id + time))),
  ).toBe(0);
  expect(repeats(played.map(({ court, time }) => court + time))).toBe(0);
  expect(repeats(view.fixtures.flatMap(({ id, matchId }) => [id, matchId]))).toBe(0);
  expect(tooEarly(tournament.schedule.fixtures)).toEqual([]);
  expect(tournamentSchema.safeParse(tournament).error).toBeUndefined();
  expect(isOutdated(tournament)).toBe(false);
  expectEveryTeamRankedOnce({ tournament, view });
  if (format === 'custom') return;

  const certain = played.filter(({ stage }) => stage !== 'secondFinal');
  const fewest = Math.min(
    ...tournament.teams.map(({ id }) => filterFixtures(played, { teamId: id }).length),
  );
  expect(card.matches + card.heats).toBe(certain.length);
  expect(Date.parse(card.endsAt) - Date.parse(certain.at(-1).time)).toBe(50 * 60_000);
  // With byes or unequal groups, the results decide whether any team takes the shortest way.
  if (
    teams % view.tables.length > 0 ||
    (format !== 'swiss' && view.fixtures.some(({ state }) => state === 'bye'))
  )
    expect(card.fewest).toBeLessThanOrEqual(fewest);
  else expect(card.fewest).toBe(fewest);
}

describe.each(TOURNAMENT_FORMATS)('%s', (format) => {
  const teamCounts = range(34).slice(TEMPLATES[format].minTeams);
  const samples = fc.sample(fc.tuple(anyOptions, fc.nat()), 34 * 6);

  it.each(teamCounts)('plays to its end with %i teams on 1 to 6 courts', (teams) => {
    for (const court of range(6))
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
        const desk = open(format, teams, { options });
        const random = createSeededRandom(seed);
        const leaving = shuffleItems(desk.tournament.teams, random);
        for (let step = 0; desk.view.status !== 'finished'; step++) {
          desk.now = new Date(Date.UTC(2027, 5, 5, 9, step)).toISOString();
          const { tournament, view } = desk;
          const ready = view.fixtures.find(
            ({ state, stage }) => state === 'ready' && stage !== 'heat',
          );
          if (leaving.length > 0 && random() < 0.3) {
            desk.withdraw(leaving.pop().name);
          } else if (ready && random() < 0.3) {
            desk.record(ready.number, '0-0', {
              status: 'abandoned',
              ending: 'void',
              ranking: null,
            });
          } else if (view.roundToPair && !pairNextRound(tournament, view).ok) {
            desk.tournament = dropUnpairedRounds(tournament);
          } else desk.playRound(random);
        }
        expectEveryTeamRankedOnce(desk);
      },
    ),
    { numRuns: 400 },
  );
});

it('derives everything from whatever a merge may leave: lost teams, lost fixtures and circles', () => {
  fc.assert(
    fc.property(anyFormat, anyOptions, fc.nat(), (format, options, seed) => {
      const random = createSeededRandom(seed);
      const whole = open(format, 9, { options }).playRound(random);
      const { teams, courts, schedule } = whole.tournament;
      const some = (items) => shuffleItems(items, random).filter(() => random() < 0.85);
      const sources = shuffleItems(
        schedule.fixtures.flatMap(({ sides }) => sides),
        random,
      );
      const fixtures = some(schedule.fixtures).map((fixture) => ({
        ...fixture,
        sides: fixture.sides.map((side) => (random() < 0.3 ? sources.pop() : side)),
      }));
      const desk = new TournamentDriver(
        withFixtures({ ...whole.tournament, teams: some(teams), courts: some(courts) }, fixtures),
      );
      whole.summaries.forEach((summary, id) => desk.summaries.set(id, summary));

      const { tournament, view } = desk;
      expect(tournamentSchema.safeParse(tournament).error).toBeUndefined();
      expect(view.fixtures).toHaveLength(fixtures.length);
      expect(() => {
        layoutBracket(view.fixtures, SIZES);
        findClashes(tournament, view);
        retimeSchedule(tournament, view);
        fixtures.forEach(({ id }) => checkResultChange(tournament, view, id));
      }).not.toThrow();
    }),
    { numRuns: 300 },
  );
});
