import { beforeEach, describe, expect, it } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { forceQuit, launch, pause, shown, tap, type } from './user';

async function score(team, times) {
  await tap(new RegExp(`^Point, ${team}`), { times });
  await pause();
}

const expectScore = (team, points) => shown(new RegExp(`^Point, ${team}\\. ${points}\\.`));

beforeEach(async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    await file.write(html);
    return { uri: file.uri };
  });
  await launch();
});

it('scores a quick match, undoes a point, and resumes it after a relaunch', async () => {
  await tap(/Quick match/);
  await tap(/Start/);
  await score('Team A', 3);
  await score('Team B', 2);
  await tap(/^Undo/);
  await expectScore('Team B', 1);

  await forceQuit();
  await launch();
  await expectScore('Team A', 3);
  await expectScore('Team B', 1);
  expect(screen.getByText('No. 2 serves')).toBeTruthy();
});

describe('a match played from its setup to its report', () => {
  beforeEach(async () => {
    await tap(/New match/);
    await type('Name of team A', 'Işık');
    await type('Name of team B', 'Łódź');
    await tap('Best of 3', { role: 'radio' });
    await tap(/^Edit rules/);
    await type('Points in a set', '3');
    await tap('Done');
    await tap('Lineups and toss');
    await tap(/Rotate/);
    await tap('Continue to the toss');
    await tap('Start set 1');

    await score('Łódź', 1);
    await tap(/^Timeout.*Işık/);
    await score('Işık', 3);
    await tap('Start set 2');
    await pause();
    await score('Işık', 3);
    await tap(/Generate PDF/);
  });

  it('hands the previewed report to expo-print, and its named file to expo-sharing', async () => {
    const { html } = (await screen.findByLabelText('Match report')).props.source;
    expect(html).toContain('Winner: Işık, 2–0');

    await tap(/Share/, { times: 2 });
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html, width: 595, height: 842 }),
    );
    expect(shareAsync).toHaveBeenCalledTimes(2);
    const [uri, options] = shareAsync.mock.lastCall;
    expect(decodeURI(uri)).toMatch(/\/Işık_Łódź_\d{4}-\d\d-\d\d\.pdf$/);
    expect(options.mimeType).toBe('application/pdf');
    expect(await new File(uri).text()).toBe(html);
  });

  it('prints the file, and tells a failure from a closed print dialog', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await tap(/Print/);
    expect(printAsync).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\d\.pdf$/),
      orientation: 'portrait',
    });
    expect(screen.queryByText(/could not be made/)).toBeNull();

    printToFileAsync.mockRejectedValueOnce(new Error('No space left'));
    await tap(/Print/);
    expect(await screen.findByText(/could not be made/)).toBeTruthy();
  });
});
