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

it('splits a bracket larger than a page into parts that hold every match once and whole', async () => {
  const pages = await printer.printPages(reportOf(organize('doubleElim', 64)));
  const box = /Match (\d+)(?: → Part \d+ · Match \d+)?(?: (?:T|\w+ of match )\d+){2}/g;
  const drawn = pages
    .flatMap((text) => [...text.matchAll(box)])
    .map(([, number]) => Number(number));
  expect(drawn.sort((a, b) => a - b)).toEqual(range(127).map((index) => index + 1));
});

it('names the part and the match in which a winner continues', async () => {
  const { text } = await printer.print(reportOf(organize('singleElim', 64)));
  expect(text).toContain('Match 49 → Part 3 · Match 57');
  expect(text).toContain('Part 1 → Match 57 Winner of match 49 Winner of match 50');
});

it('prints a bracket in one piece if all its names fit', () => {
  expect(reportOf(organize('singleElim', 32).playOut()).html).not.toContain('Part 1');
});

it('cuts no name in the bracket of a 13-team double elimination', async () => {
  const teams = createBadges(13, 'Volleyball Club Friedrichshafen Juniors ');
  const report = reportOf(organize('doubleElim', 13, { teams }));
  const { text } = await printer.print(report);
  expect(await printer.listOverflowing(report, '.box .grow > span, .box small')).toEqual([]);
  expect(text).toContain('VC Friedrichshafen Juniors 5 VC Friedrichshafen Juniors 12');
  expect(text).toContain('Match 21 Winner of match 15 Winner of match 16');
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
