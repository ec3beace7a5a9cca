import { expect, test } from 'vitest';
import { summarize } from '@/core/log/summary';
import { matchEntrySchema } from '@/core/schemas/sync';
import { TOURNAMENT_FORMATS, tournamentSchema } from '@/core/schemas/tournament';
import { mapFixtures, mapStages } from '@/core/tournament/record';
import { NO_SUMMARIES, resolveTournament } from '@/core/tournament/view/resolve';
import { redactMatch, redactTeam, redactTournament } from '@/server/auth/passFields';
import { savedTeam } from '@/test/support/club';
import { start } from '@/test/support/table';
import { organize } from '@/test/support/tournaments';
import { blankMatchRecord } from '@/test/support/uploads';

const addUnknownField = (value) => ({ ...value, laterField: 'Secret' });

test('a match that is not covered keeps its result and nothing private', () => {
  const summary = summarize(start().play('AAB').log);
  const record = blankMatchRecord({
    referee: 'Secret',
    remarks: 'Secret',
    details: { 'A.7.licence': 'Secret' },
  });
  const redacted = redactMatch({
    record: addUnknownField(record),
    version: 3,
    publication: { published: true, slug: 'Secret', showNames: true },
    summary: addUnknownField(summary),
  });
  expect(matchEntrySchema.parse(redacted).summary.sets).toEqual([[2, 1]]);
  expect(JSON.stringify(redacted)).not.toMatch(new RegExp(`Secret|${summary.lastDeviceId}`));
});

test('a team keeps only the listed fields', () => {
  const team = savedTeam();
  const players = team.players.map(addUnknownField);
  expect(redactTeam(addUnknownField({ ...team, players }))).toEqual(team);
});

test('a tournament keeps only the listed fields', () => {
  const { tournament } = organize('playoffs', 8);
  const unavailable = [{ date: '2031-01-01', from: null, until: null }];
  const marked = mapStages(mapFixtures(tournament, addUnknownField), addUnknownField);
  const divisions = marked.divisions.map((division) => ({
    ...addUnknownField(division),
    teams: division.teams.map((team) => ({ ...addUnknownField(team), unavailable })),
  }));
  const redacted = redactTournament(addUnknownField({ ...marked, divisions }));
  expect(JSON.stringify(redacted)).not.toMatch(/Secret|2031-01-01/);
});

test.for(TOURNAMENT_FORMATS)('a pass resolves a %s tournament as its organizer does', (format) => {
  const { tournament, view } = organize(format, 8, { discipline: 'beach' });
  const received = tournamentSchema.parse(JSON.parse(JSON.stringify(redactTournament(tournament))));
  expect(resolveTournament(received, NO_SUMMARIES)).toEqual(view);
});
