import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { appStateListeners, resetPhone } from './phone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="system-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-location', () => require('./phone').locationModule);
jest.mock('expo-secure-store', () => require('./phone').secureStoreModule);
jest.mock('expo-image-picker', () => require('./phone').imagePickerModule);
jest.mock('expo-image-manipulator', () => require('./phone').imageManipulatorModule);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', UrlTile: 'UrlTile' }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('react-native-webview', () => require('./webView'));

// A phone streams a `{ uri }` part from its disk; Node needs the bytes.
jest.mock('@/src/api/fileForm', () => ({
  async fileForm({ uri, name }) {
    const form = require('axios').toFormData({});
    form.append('file', require('node:fs').readFileSync(uri), name);
    return form;
  },
}));

jest.mock('expo-video', () => ({
  useVideoPlayer: (source) => ({ source, addListener: () => ({ remove() {} }) }),
  VideoView: require('react-native').View,
}));

// Jest lays nothing out, and FlashList draws only what fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// Only Metro has require.context.
jest.mock('@/components/shell/backgrounds', () => {
  const files = require('./folder').folderContext('components', /\.background\.jsx$/);
  return { BACKGROUNDS: files.keys().map((file) => [file, files(file).default]) };
});

configure({ asyncUtilTimeout: 20_000 });

// Replies from a real server arrive when they arrive, outside any act().
const complain = console.error;
console.error = (first, ...rest) =>
  /not wrapped in act|not configured to support act/.test(first) || complain(first, ...rest);

AppState.currentState = 'active';
AppState.addEventListener = (event, listener) => {
  if (event === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

beforeEach(async () => {
  resetPhone();
  await AsyncStorage.clear();
});
