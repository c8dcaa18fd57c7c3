/** @server none */
import { execSync } from 'node:child_process';

import { Platform } from 'react-native';

const CHECKS = {
  ios({ ios: { infoPlist } }) {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  },
  android({ android: { manifest } }) {
    const kept = manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  },
};

test('the generated native project asks for foreground location and nothing needless', () => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = JSON.parse(execSync('npx expo config --type introspect --json', { env }));
  CHECKS[Platform.OS](config._internal.modResults);
});
