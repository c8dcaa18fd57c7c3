const NIGHT = '#080814';
const CAMERA_USE = 'Tonight uses the camera when you record a video message.';
const MICROPHONE_USE = 'Tonight uses the microphone when you record a video message.';
const APP_ID = process.env.APP_ID ?? 'app.tonight.dating';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

module.exports = {
  name: 'Tonight',
  slug: 'tonight-dating',
  scheme: 'tonight',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: NIGHT },
    // Cached chats and feeds stay on the phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', themeColor: NIGHT, favicon: './assets/icon.png' },
  extra: { androidMaps: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NIGHT }],
    // Drafts run on the processor, in under a gigabyte.
    ['llama.rn', { enableEntitlements: false, enableOpenCLAndHexagon: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tonight uses your location to fill in your city and to show who is out nearby. Nobody sees your position.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: MICROPHONE_USE }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tonight uses the photos that you choose for your profile.',
        cameraPermission: CAMERA_USE,
        microphonePermission: MICROPHONE_USE,
      },
    ],
  ],
};
