import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NightRadar } from './NightRadar';
import { ProviderButtons } from './ProviderButtons';
import { Button } from '../Button';
import { NeonCard } from '../NeonCard';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { Waves } from '../onboarding/Waves';
import { useConfig } from '@/hooks/useConfig';
import { useEmailSignIn } from '@/hooks/useEmailSignIn';

// On a shorter screen the picture would push the button out of sight.
const ROOM_FOR_PICTURE = 660;

export function WelcomeScreen() {
  // The height at opening, so that the keyboard doesn't make the page jump.
  const [roomy] = useState(useWindowDimensions().height >= ROOM_FOR_PICTURE);
  const { demo } = useConfig();
  const { send } = useEmailSignIn();
  const [email, setEmail] = useState('');
  // The server checks the address, which keeps the form libraries out of the web's first load.
  const submit = () => send.isPending || send.mutate(email, { onSuccess: () => router.navigate('/sign-in') });

  return (
    <Screen backdrop={<Waves />} contentStyle={styles.page}>
      <NeonCard style={styles.hero}>
        {roomy && <NightRadar />}
        <Text variant="eyebrow" color="nightLive" style={roomy && styles.name}>
          Tonight
        </Text>
        <Text heading variant="poster" color="white">
          <Text variant="poster" color="nightDim">
            {'NOT SOMEDAY.\n'}
          </Text>
          TONIGHT.
        </Text>
        <Text color="nightSoft">
          {"Meet people who are out when you are. You're hidden until you go on, and it all switches off by 5 AM."}
        </Text>
      </NeonCard>
      <TextField
        value={email}
        onChange={setEmail}
        error={send.error?.message}
        label="Email"
        icon="mail-outline"
        placeholder="name@example.com"
        hint={
          demo
            ? 'This is the demo: any address works, and no mail is sent.'
            : "We'll send you a code. There is no password."
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button label="Send me a code" busy={send.isPending} onPress={submit} />
      <ProviderButtons />
      <Text variant="small" centred>
        For adults, 18 and over. New or returning, you start here.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', paddingTop: 20 },
  hero: { gap: 10, padding: 24, overflow: 'hidden' },
  name: { marginBottom: 140 },
});
