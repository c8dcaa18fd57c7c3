import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { StripHeight } from '@/contexts/StripHeight';
import { useOffline } from '@/hooks/useOffline';
import { useTheme } from '@/hooks/useTheme';
import { watchReachability } from '@/src/api/health';

/** The app's one offline strip. It takes over the top inset, so that it covers nothing. */
export function OfflineFrame({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const offline = useOffline();
  const [stripHeight, setStripHeight] = useState(0);
  useEffect(() => watchReachability(), []);

  return (
    <View style={[styles.frame, { backgroundColor: colors.page }]}>
      {offline && (
        <View
          role="alert"
          aria-live="polite"
          onLayout={({ nativeEvent }) => setStripHeight(nativeEvent.layout.height)}
          style={[styles.strip, { paddingTop: insets.top + 6, backgroundColor: colors.border }]}
        >
          <Icon name="cloud-offline-outline" size={16} />
          <Text variant="label" color="text" style={styles.words}>
            {"You're offline. Reconnecting…"}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={offline ? { ...insets, top: 0 } : insets}>
        <StripHeight value={offline ? stripHeight : 0}>{children}</StripHeight>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, padding: 6 },
  words: { flexShrink: 1 },
});
