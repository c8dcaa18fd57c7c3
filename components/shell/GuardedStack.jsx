import { Stack } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState } from '../ErrorState';
import { GUTTER } from '@/constants/layout';
import { useAccount } from '@/contexts/AccountContext';
import { useMeQuery } from '@/hooks/useMe';
import { useStore } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import { suspension } from '@/src/services/session';

// The routes that belong to each stage of an account. Any other address leads to the stage's first.
const STAGES = {
  ready: ['(member)'],
  signedOut: ['welcome'],
};

export function GuardedStack() {
  const { colors } = useTheme();
  const { accountId } = useAccount();
  const suspended = useStore(suspension);
  const me = useMeQuery();
  const stage = !accountId ? 'signedOut' : suspended ? 'suspended' : me.data?.step;

  if (!stage) {
    return (
      <View role="main" style={styles.waiting}>
        {me.error ? (
          <ErrorState error={me.error} onRetry={me.refetch} />
        ) : (
          <ActivityIndicator aria-label="Loading" color={colors.accent} />
        )}
      </View>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {Object.entries(STAGES).map(([name, routes]) => (
        <Stack.Protected key={name} guard={name === stage}>
          {routes.map((route) => (
            <Stack.Screen key={route} name={route} />
          ))}
        </Stack.Protected>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center', padding: GUTTER } });
