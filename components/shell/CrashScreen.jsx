import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ErrorState } from '../ErrorState';
import { GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { lastCrash } from '@/src/services/lastCrash';

// A browser remembers a screen's script that failed to load, so only a reload starts afresh.
const reloadPage = Platform.OS === 'web' && (() => window.location.reload());

/** Stands in for the whole app, so it can use none of the providers. */
export function CrashScreen({ error, retry }) {
  const { colors } = useTheme();
  useEffect(() => lastCrash.set(error), [error]);
  return (
    <View role="main" style={[styles.page, { backgroundColor: colors.page }]}>
      <ErrorState
        title="Something broke"
        error={{ message: 'This screen stopped working. If you were on, you still are.' }}
        onRetry={reloadPage || retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center', padding: GUTTER } });
