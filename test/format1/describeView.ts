import { describeSides } from '@/test/support/tournaments';

// The samples in this directory were written by the first release, with what it showed for them in
// the form below. Never edit them: if a test fails, mend the migration.

const describeFixture = (fixture) =>
  [
    fixture.number,
    fixture.matchId,
    fixture.state,
    describeSides(fixture),
    fixture.time && `${fixture.time} on ${fixture.court}`,
  ]
    .filter(Boolean)
    .join(', ');

const describeLine = (line) =>
  [
    line.team.name,
    line.wins,
    `${line.setsWon}:${line.setsLost}`,
    `${line.pointsWon}:${line.pointsLost}`,
    line.aheadBy ?? [],
  ]
    .flat()
    .join(' ');

export const describeView = ({ fixtures, tables, divisions: [{ ranking }] }) => ({
  fixtures: fixtures.map(describeFixture).sort(),
  tables: tables.map(({ lines }) => lines.map(describeLine).join(', ')),
  ranking: ranking?.map(({ place, team }) => `${place} ${team.name}`).join(', ') ?? null,
});
