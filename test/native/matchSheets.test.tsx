import { beforeEach, expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { forceQuit, launch, pause, shown, tap, type } from './user';

beforeEach(async () => {
  await launch();
  await tap(/Quick match/);
  await tap(/Start/);
  await pause();
});

it('leaves the match when the system Back is pressed on the take-over prompt', async () => {
  await forceQuit();
  // The next launch generates a new device id, so the stored events belong to another device.
  await AsyncStorage.removeItem('device/id');
  await launch();
  await shown('Take over');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await pause();
  expect(screen).toHavePathname('/');
});

it('truncates a long name in the player picker instead of shrinking it', async () => {
  const surname = 'Wolfeschlegelsteinhausenbergerdorff';
  await tap('More');
  await tap(/Names/);
  await type('Name of No. 1', surname);
  await tap('Save');
  await tap(/^Sub.*Team A/);
  await pause();

  const { props } = screen.getAllByText(surname).at(-1);
  expect(props.numberOfLines).toBe(1);
  expect(props.adjustsFontSizeToFit).toBeFalsy();
});
