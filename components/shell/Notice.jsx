import { StyleSheet } from 'react-native';

import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** A whole page that says one thing. */
export function Notice(props) {
  return (
    <Screen contentStyle={styles.page}>
      <EmptyState level={1} {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { justifyContent: 'center' } });
