import { Linking, Platform } from 'react-native';

import { onForeground } from './foreground';

export const SETTINGS_HELP = {
  denied: 'Allow location for Tonight in Settings, then come back.',
  servicesOff: Platform.select({
    ios: 'Turn on Location Services in Settings, under Privacy & Security, then come back.',
    default: 'Turn on Location in Settings, then come back.',
  }),
};

export function openLocationSettings(problem) {
  return problem === 'servicesOff' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/** On a phone, access changes in Settings, so a return to the app is the moment to look again. */
export const onAccessMayHaveChanged = onForeground;
