import { LIMITS } from '@tonight/rules/limits';
import { launchCameraAsync } from 'expo-image-picker';
import { Linking, Platform, ScrollView } from 'react-native';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const ON_PHONE = Platform.OS !== 'web';
const WORDS = {
  unasked: {
    title: 'Camera and microphone',
    message: 'Tonight uses them only while this screen is open. Nothing is sent until you have seen it.',
  },
  denied: {
    title: 'The camera or microphone is blocked',
    message: `Allow both for Tonight in ${ON_PHONE ? 'Settings' : "your browser's site settings"}, then try again.`,
  },
  unavailable: {
    title: "Can't record here",
    message: `You can use your device's own camera instead. Anything past ${LIMITS.videoSeconds} seconds is cut.`,
  },
};

/** Explains the permission before it is asked for, and says what to do when recording can't start. */
export function CameraHelp({ access, onAsk, onRecorded, onFail }) {
  async function openSystemCamera() {
    const { assets } = await launchCameraAsync({ mediaTypes: ['videos'], videoMaxDuration: LIMITS.videoSeconds });
    if (assets?.[0]) onRecorded(assets[0].uri);
  }
  const first = access === 'unasked';
  return (
    <ScrollView>
      <EmptyState icon="videocam-outline" {...WORDS[access]}>
        {access === 'denied' && ON_PHONE && <Button label="Open Settings" onPress={() => Linking.openSettings()} />}
        {access === 'unavailable' && (
          <Button label="Use the device's camera" onPress={() => openSystemCamera().catch(() => onFail('denied'))} />
        )}
        <Button label={first ? 'Continue' : 'Try again'} variant={first ? 'primary' : 'outlined'} onPress={onAsk} />
      </EmptyState>
    </ScrollView>
  );
}
