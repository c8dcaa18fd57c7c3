import { Stack } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState } from '../ErrorState';
import { GUTTER } from '@/constants/layout';
import { useCrashReports } from '@/hooks/useCrashReports';
import { useMeQuery } from '@/hooks/useMe';
import { STAGE_ROUTES, useStage } from '@/hooks/useStage';
import { useTheme } from '@/hooks/useTheme';

export function GuardedStack() {
  const { colors } = useTheme();
  const { stage } = useStage();
  const me = useMeQuery();
  useCrashReports();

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
      {Object.entries(STAGE_ROUTES).map(([name, routes]) => (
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
