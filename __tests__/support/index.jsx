// What a test of the phone app needs. The whole app runs, with its routes, against a real server:
//
//   await openApp(await server.member({ name: 'Ana' }), { at: LISBON, path: '/plans' });
//   await press('Post a plan');
//
// A file's tests share one server, so give each its own `freshPlace()`.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Platform } from 'react-native';

import { folderContext } from './folder';
import { appStateListeners, phone } from './phone';
import { reachable } from '@/src/api/reachability';
import { beginSession, session, suspension, turnedAwayAsMinor } from '@/src/services/session';

export { phone };
export const { server, matchUp, plainPhoto, LISBON, kmNorthOf, freshPlace } = globalThis.backend;

/** Starts the app, signed in as `member` if one is given. Called again without one, it is a restart. */
export async function openApp(member, { path = '/', at } = {}) {
  if (!screen.isDetached) screen.unmount();
  if (at) Object.assign(phone, { locationPermission: 'granted', position: at });
  if (member) await beginSession({ token: member.token, accountId: member.id });
  session.set(undefined);
  suspension.set(null);
  turnedAwayAsMinor.set(false);
  reachable.set(true);
  render(<ExpoRoot context={folderContext('app', /\.jsx$/)} location={path} />);
  await act(async () => {});
}

/** Waits for the control with this name to be there and enabled, then presses it. */
export async function press(name, role = 'button') {
  const control = await waitFor(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a date or time field and chooses `date` in the system's picker. Gives the picker's options. */
export async function pick(label, date) {
  await press(label);
  const picker =
    Platform.OS === 'ios' ? screen.getByTestId('system-picker').props : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await press('Done');
  return picker;
}

/** Leaves the app and comes back, as after a visit to Settings. */
export async function returnToApp() {
  for (const state of ['background', 'active']) {
    await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  }
}
