/** @server none */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';
import { OfflineFrame } from '@/components/shell/OfflineFrame';
import { reachable } from '@/src/api/reachability';

jest.mock('expo-router', () => ({ useSegments: () => [] }));
jest.mock('@/src/api/health', () => ({ watchReachability() {} }));

const [WINDOW, KEYBOARD, HOME_BAR] = [844, 336, 34];
const laidOut = (view, height) =>
  act(async () => fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: { x: 0, y: 0, height } } }));

test.each([
  ['online', 0],
  ['under the offline strip', 77],
])('a screen ends exactly at the top of the keyboard, %s', async (name, strip) => {
  reachable.set(strip === 0);
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: HOME_BAR, left: 0, right: 0 }}>
      <OfflineFrame>
        <Screen />
      </OfflineFrame>
    </SafeAreaInsetsContext>,
  );
  const page = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  if (strip) await laidOut(screen.getByText(/offline/), strip);
  await laidOut(page(), WINDOW - strip);

  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: { screenY: WINDOW - KEYBOARD } }));
  expect(page()).toHaveStyle({ paddingBottom: KEYBOARD - HOME_BAR });
});
