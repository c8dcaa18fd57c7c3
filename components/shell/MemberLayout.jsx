import { Stack } from 'expo-router';

import { BACKGROUNDS } from './backgrounds';
import { useMe } from '@/hooks/useMe';

export function MemberLayout() {
  if (useMe()?.step !== 'ready') return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      {BACKGROUNDS.map(([file, Background]) => (
        <Background key={file} />
      ))}
    </>
  );
}
