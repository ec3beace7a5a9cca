import { expect, it } from '@jest/globals';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { toast } from '@/components/ui';
import { launch, pause, tap, type } from './user';

const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;

const findAnnouncements = (pattern) =>
  [...announceForAccessibility.mock.calls, ...announceForAccessibilityWithOptions.mock.calls]
    .map(([message]) => message)
    .filter((message) => pattern.test(message));

async function startQuickMatch() {
  await launch();
  await tap(/Quick match/);
  await tap(/Start/);
  await pause();
}

it('queues an announcement of each field error, with the label of its field', async () => {
  await launch('/team/new');
  await tap(/Add player/);
  await type('Player 1 number', '100');
  await tap('Save');
  expect(announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Team name: Fill this in.', { queue: true }],
    ['Player 1 number: The highest is 99.', { queue: true }],
  ]);
});

it('announces the error of a rule field', async () => {
  await launch('/match/new');
  await tap(/^Edit rules/);
  await type('Points in a set', '250');
  await tap('Done');
  expect(findAnnouncements(/highest/)).toEqual(['Points in a set: The highest is 99.']);
});

it('announces an error notice', async () => {
  await startQuickMatch();
  await tap('More');
  await tap(/Correct a mistake/);
  await tap(/Rotation fault/);
  await type('Points to cancel', '1');
  await pause();
  expect(findAnnouncements(/more than the team/)).toHaveLength(1);
});

it('announces an error toast once, also when it moves onto a sheet', async () => {
  await launch();
  await act(async () => toast('Not saved', 'error'));
  await tap(/Quick match/);
  expect(screen.getByText('Not saved')).toBeTruthy();
  expect(findAnnouncements(/Not saved/)).toHaveLength(1);
});

it('announces a new score without queueing it behind the previous one', async () => {
  await startQuickMatch();
  await tap(/^Point, Team A/);
  await pause();
  expect(announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Team A 1, Team B 0/),
    { queue: false },
  );
});
