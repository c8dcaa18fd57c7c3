import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';
import { useOffline } from '@/hooks/useOffline';

/** Marks what is on screen as old, while offline or after a refresh that failed. */
export function StaleNote({ query, style }) {
  const offline = useOffline();
  const failed = query.isRefetchError && !query.error.refused;
  if (query.data === undefined || !(offline || failed)) return null;
  return (
    <View style={[styles.note, style]}>
      <Text role="status" variant="label" color="warning" style={styles.words}>
        This is a saved copy and may be out of date.
      </Text>
      {!offline && <Button label="Try again" variant="plain" busy={query.isFetching} onPress={() => query.refetch()} />}
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
