import { afterEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { useSettings } from '@/store/useSettings';

const consoleErrors = jest.spyOn(console, 'error');

export const shown = (name, role = 'button') => screen.findAllByRole(role, { name });

/** The last match is the one on top, as in a sheet. */
export async function tap(name, { role = 'button', times = 1 } = {}) {
  const control = (await shown(name, role)).at(-1);
  for (let done = 0; done < times; done++) await act(async () => fireEvent.press(control));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Long enough for a prompt to accept taps, and for the scoreboard to move on to Results. */
export const pause = () => act(() => jest.advanceTimersByTimeAsync(2000));

const findTopModal = () => screen.UNSAFE_queryAllByType(Modal).at(-1);

export const getTopSheet = () => within(findTopModal());

/** Taps in the topmost sheet and pauses, since on iOS a sheet opens only after the last has closed. */
export async function tapInOrder(...names: (string | RegExp)[]) {
  for (const name of names) {
    const button = (findTopModal() ? getTopSheet() : screen).getByRole('button', { name });
    await act(async () => fireEvent.press(button));
    await pause();
  }
}

/** With null, the router asks the system which link started the app. */
export function launch(initialUrl = '/') {
  renderRouter('./app', { initialUrl });
  return pause();
}

/** A killed app gets no chance to write anything on its way out. */
export async function forceQuit() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await pause();
  await AsyncStorage.multiSet(stored);
}

afterEach(async () => {
  await pause();
  await act(async () => useSettings.setState(useSettings.getInitialState()));
  await AsyncStorage.clear();
  const errors = [...consoleErrors.mock.calls];
  jest.clearAllMocks();
  expect(errors).toEqual([]);
});
