import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { LISBON, openApp, phone, press, returnToApp, server, type } from './support';
import { readPosition } from '@/src/services/location';

async function openEmptyCityField(state) {
  Object.assign(phone, { position: LISBON }, state);
  await openApp(await server.member({ city: 'Porto' }), { path: '/edit-profile' });
  await screen.findByDisplayValue('Porto');
  await type('City', '');
}

test('the explainer comes before the system asks, and "Not now" asks nothing', async () => {
  await openEmptyCityField();
  await press('Use my location');
  await press('Not now');
  expect(phone.locationPermission).toBe('undetermined');

  await press('Use my location');
  await press('Share location');
  expect(await screen.findByDisplayValue('Lisbon')).toBeOnTheScreen();
});

test('denied, then allowed in Settings: the prompt clears and the city fills', async () => {
  await openEmptyCityField({ locationPermission: 'denied', locationAnswer: 'denied' });
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.locationPermission = 'granted';
  await returnToApp();
  await screen.findByDisplayValue('Lisbon');
  expect(screen.queryByText('Location is off for Tonight')).toBeNull();
});

test('it asks even when the phone says that it cannot ask again', async () => {
  await openEmptyCityField({ locationPermission: 'denied', locationAnswer: 'granted' });
  await press('Try again');
  expect(await screen.findByDisplayValue('Lisbon')).toBeOnTheScreen();
});

test('location off for the whole phone is told apart from a denial', async () => {
  await openEmptyCityField({ locationPermission: 'granted', locationServices: false });
  await screen.findByText('Location is off on this device');
  await press('Open Settings');
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});

test('an approximate position fills the city and says so', async () => {
  await openEmptyCityField({ locationPermission: 'granted', position: { ...LISBON, accuracy: 3000 } });
  await press('Use my location');
  expect(await screen.findByText(/approximate location/)).toBeOnTheScreen();
});

test('a position that never comes ends in a retry', async () => {
  await openEmptyCityField({ locationPermission: 'granted', position: null });
  await press('Use my location');
  await screen.findByText("We couldn't find your position", {}, { timeout: 40_000 });

  phone.position = LISBON;
  await press('Try again');
  expect(await screen.findByDisplayValue('Lisbon')).toBeOnTheScreen();
});

test('a recent position stands in for one that never comes', async () => {
  jest.useFakeTimers();
  phone.lastPosition = LISBON;
  const reading = readPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();
  expect((await reading).lat).toBeCloseTo(LISBON.lat, 1);
});
