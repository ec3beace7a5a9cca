import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { launch, pause, shown, tap } from './user';

const phoneWindow = Dimensions.get('window');
const resizeWindow = (size) =>
  act(async () => Dimensions.set({ window: { ...phoneWindow, ...size } }));

beforeEach(async () => {
  await launch();
  await tap(/Quick match/);
  await tap(/Start/);
  await pause();
});

afterEach(() => resizeWindow(phoneWindow));

it('counts a double tap on Timeout once', async () => {
  const [button] = await shown(/^Timeout.*Team A/);
  const pressButton = () =>
    act(async () => fireEvent.press(button, { nativeEvent: { pageX: 60, pageY: 700 } }));

  await pressButton();
  await act(() => jest.advanceTimersByTimeAsync(150));
  await pressButton();
  await pause();

  expect(button).toHaveAccessibleName(/1 of 2/);
});

it('adds a missed timeout from the history', async () => {
  await tap(/^Point, Team A/, { times: 2 });
  await resizeWindow({ width: 1180, height: 820 });
  const history = screen.getAllByLabelText('History')[0];
  await act(async () => {
    for (const view of history.findAll(({ type, props }) => type === 'View' && props.onLayout))
      fireEvent(view, 'layout', { nativeEvent: { layout: { width: 500, height: 400 } } });
  });

  await tap(/^1–0/);
  await tap(/Add a missed action/);
  await pause();
  await tap('Timeout', { role: 'radio' });
  await tap('Apply correction');

  expect(await shown(/^Timeout · 1 of 2 · Team A/)).toHaveLength(1);
});

it('substitutes from the bench on a tablet', async () => {
  await resizeWindow({ width: 1180, height: 820 });
  const bench = within(screen.getByLabelText('Bench · Team B'));
  const court = within(screen.getByLabelText('On court, Team B'));
  const position = court.getByRole('button', { name: 'Position V:' });
  expect(position).toHaveTextContent('V5');

  await act(async () => fireEvent.press(bench.getByLabelText('No. 7')));
  await act(async () => fireEvent.press(position));

  expect(await within(position).findByText('7')).toBeOnTheScreen();
});
