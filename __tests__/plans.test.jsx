/** @server {"env":{"MAPBOX_TOKEN":"pk.test","MAPBOX_URL":"http://127.0.0.1:1"}} */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { freshPlace, openApp, pick, press, server, type } from './support';

const mockExtra = {};
jest.mock('expo-constants', () => {
  const real = jest.requireActual('expo-constants');
  const expoConfig = { ...real.default.expoConfig };
  Object.defineProperty(expoConfig, 'extra', { get: () => mockExtra });
  return { ...real, __esModule: true, default: { ...real.default, expoConfig } };
});
beforeEach(() => void (mockExtra.androidMaps = false));

async function postedPlan(host, at, details) {
  const plan = { title: 'Rooftop drinks', category: 'drinks', placeName: 'The roof', capacity: 2, ...at, ...details };
  return host.ok.post('/plans', { ...plan, startsAt: '2027-01-06T23:00:00Z' });
}

test('Acceptance check 8: a guest joins and leaves a plan for two, and the next member sees "Full"', async () => {
  const at = freshPlace();
  const [host, ana, bea] = await Promise.all(['Hugo', 'Ana', 'Bea'].map((name) => server.member({ name })));
  const { id } = await postedPlan(host, at);
  await openApp(ana, { at, path: '/plans' });
  await press(/Rooftop drinks/);
  await press('Join');
  await press('Leave');
  await screen.findByRole('button', { name: 'Join' });
  expect((await host.ok.get(`/plans/${id}`)).state).toBe('open');

  await bea.ok.post(`/plans/${id}/join`);
  await press('Join');
  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();
});

test("Android draws the map only with a Google key, and both phones open the system's maps", async () => {
  const host = await server.member();
  const { id } = await postedPlan(host, { lat: 38.7, lon: -9.1 }, { placeName: 'Tom & Co (roof)' });
  await openApp(host, { path: `/plans/${id}` });
  await screen.findByText(Platform.OS === 'ios' ? '© Mapbox' : /rings 1 km apart/);
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

  Linking.openURL.mockResolvedValue(true);
  await press('Open in Maps');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=38.700000,-9.100000&q=Tom%20%26%20Co%20roof',
      android: 'geo:38.700000,-9.100000?q=38.700000,-9.100000(Tom%20%26%20Co%20roof)',
    }),
  );
});

test("a host picks a place, moves the pin on the map and posts in the place's time", async () => {
  mockExtra.androidMaps = true;
  const host = await server.member();
  await openApp(host, { path: '/plans/new' });
  await type('Title', 'Ramen');
  await press('Dinner', 'radio');
  await type('Town or district', 'Tokyo');
  await press('Tokyo, Japan');
  await screen.findByText('© Mapbox');
  expect(screen.UNSAFE_getByType('UrlTile').props.urlTemplate).toContain(
    '/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
  );
  const coordinate = { latitude: 35.66, longitude: 139.7 };
  await act(async () => fireEvent(screen.UNSAFE_getByType('MapView'), 'press', { nativeEvent: { coordinate } }));
  await type('Meeting place', 'The counter');
  await pick('Start date', new Date(2027, 0, 8));
  await pick('Start time', new Date(2027, 0, 8, 19, 30));
  await press('Post plan');

  await screen.findByRole('button', { name: 'Edit plan' });
  const [plan] = (await host.ok.get('/plans/mine')).plans;
  expect(plan).toMatchObject({ lat: 35.66, lon: 139.7, startsAt: '2027-01-08T10:30:00.000Z', capacity: 4 });
  expect(screen.getByText(/^Tomorrow, 7:30 PM/)).toBeOnTheScreen();
});
