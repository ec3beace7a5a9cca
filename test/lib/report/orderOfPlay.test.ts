import { expect, test } from 'vitest';
import { wordsFor } from '@/lib/i18n/catalogues';
import { createOrderOfPlayReport } from '@/lib/report/tournament/orderOfPlay';
import { openPrinter } from '@/test/support/pdf';
import { organize } from '@/test/support/tournaments';
import { organizeWeekend } from '@/test/support/weekend';

const LINK = 'https://scores.example/t/0123456789abcdef';
const printer = openPrinter();

const createReport = ({ tournament, view }, grouping) =>
  createOrderOfPlayReport(wordsFor('en'), tournament, view, LINK, grouping);

test.each(['groups', 'courts'])('four %s print on four pages', async (grouping) => {
  expect((await printer.print(createReport(organizeWeekend(), grouping))).pages).toBe(4);
});

test('a court with 18 matches fits on one page', async () => {
  const driver = organize('roundRobin', 9, { courts: 2 });
  expect((await printer.print(createReport(driver, 'courts'))).pages).toBe(2);
});

test('a row has the start, the court, the teams and the duty team', async () => {
  const driver = organize('roundRobin', 3, { courts: 1, planning: { hasDuty: true } });
  const { sides, duty } = driver.match(1);
  const { text } = await printer.print(createReport(driver, 'groups'));
  expect(text).toContain(
    `09:00 Court 1 ${sides[0].team.name} ${sides[1].team.name} ${duty.team.name}`,
  );
});

test('a finished match has its set scores in the boxes', async () => {
  const { text } = await printer.print(createReport(organize('singleElim', 2).win('T1'), 'courts'));
  expect(text).toContain('T1 21 21 T2 15 15');
});

test('a page carries the public QR code', async () => {
  expect(await printer.scan(createReport(organize('roundRobin', 4), 'groups'))).toEqual([LINK]);
});
