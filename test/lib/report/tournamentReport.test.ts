import { expect, it } from 'vitest';
import { range } from '@/core/tournament/lists';
import { wordsFor } from '@/lib/i18n/catalogues';
import { passSheet } from '@/lib/report/tournament/passSheet';
import { tournamentReport } from '@/lib/report/tournament/tournamentReport';
import { openPrinter } from '@/test/support/pdf';
import { createBadges, organize } from '@/test/support/tournaments';
import { organizeWeekend } from '@/test/support/weekend';

const LINK = 'https://scores.example/t/0123456789abcdef';
const words = wordsFor('en');
const printer = openPrinter();

const reportOf = ({ tournament, view }, link = LINK) =>
  tournamentReport(words, tournament, view, link);

it('prints the schedule in the venue’s time, with the standings and the bracket to come', async () => {
  const { text } = await printer.print(reportOf(organize('playoffs', 8).win('T1')));
  expect(text).toContain('Group A Place Team Played Won Lost Sets Points 1 T1 1 1 0 2–0 42–30');
  expect(text).toContain('Match 15 Winner of match 13 Winner of match 14');
  expect(text).toContain('1 09:00 Court 1 Group A T1 – T8 2–0 21–15, 21–15');
  expect(text).not.toMatch(/final ranking/i);
});

it('prints the final ranking, and heats as ranked lists', async () => {
  const desk = organize('sideOutQualification', 9).playOut();
  const { text } = await printer.print(reportOf(desk));
  const heat = desk.view.tables[0].lines.map(
    ({ place, team, pointsWon }) => `${place}. ${team.name} (${pointsWon})`,
  );
  expect(text).toContain(desk.ranking.join(' '));
  expect(text).toContain(heat.join(' '));
});

it('ranks a team that withdrew before play last, and marks it', async () => {
  const { text } = await printer.print(
    reportOf(organize('singleElim', 6).withdraw('T1').playOut()),
  );
  expect(text).toContain('6 T1 Withdrawn');
});

it('prints a final ranking for each division', async () => {
  const { text } = await printer.print(reportOf(organizeWeekend().playOut()));
  expect(text).toMatch(/Men · Final ranking.*Women · Final ranking/i);
});

it('cuts a bracket larger than a page into tiles that hold every match once', async () => {
  const { text } = await printer.print(reportOf(organize('doubleElim', 64)));
  const drawn = [...text.matchAll(/Match (\d+)/g)].map(([, number]) => Number(number));
  expect(drawn.sort((a, b) => a - b)).toEqual(range(127).map((index) => index + 1));
});

it('carries the public QR code only while there is a link', async () => {
  const desk = organize('roundRobin', 4);
  expect(await printer.scan(reportOf(desk))).toEqual([LINK]);
  expect(await printer.scan(reportOf(desk, null))).toEqual([]);
});

it('prints six court passes on a page, each with its own code', async () => {
  const { tournament } = organize('roundRobin', 4, { courts: 6, name: '<b>&" Open' });
  const passes = tournament.courts.map((court) => ({
    kind: 'court',
    court: court.number,
    secret: String(court.number).repeat(39),
    expiresAt: '2027-06-07T22:00:00.000Z',
  }));
  const sheet = passSheet(words, tournament, passes, 'https://scores.example');
  const { text, pages } = await printer.print(sheet);
  expect(pages).toBe(1);
  expect(text).toContain('Court 6 <b>&" Open');
  expect(text).toContain('Valid until 8 Jun 2027, 00:00');
  expect(await printer.scan(sheet)).toEqual(
    passes.map(({ secret }) => `https://scores.example/app/pass#${secret}`),
  );
});

it('prints six team passes with long names on one page', async () => {
  const name = 'Volleyballgemeinschaft Oberschleißheim-Unterpfaffenhofen ';
  const teams = createBadges(6, name);
  const { tournament } = organize('roundRobin', 6, { teams, name: `${name}Cup` });
  const passes = teams.map(({ id }) => ({
    kind: 'team',
    teamId: id,
    secret: id,
    expiresAt: '2027-06-07T22:00:00.000Z',
  }));
  const sheet = passSheet(words, tournament, passes, 'https://scores.example');
  const { text, pages } = await printer.print(sheet);
  expect(pages).toBe(1);
  expect(text).toContain('hofen 6');
});
