import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons that share a line evenly, and wrap where it is too short. */
export function ButtonRow({ style, children }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  share: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
