import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { CENTRED } from '@/constants/layout';

/** Says why there is nothing here. Its children are the buttons for what to do next. */
export function EmptyState({ icon, title, message, level = 2, style, children }) {
  return (
    <View style={[styles.state, style]}>
      {icon && <Icon name={icon} size={46} color="accent" style={styles.icon} />}
      <Text heading={level} variant="heading" centred>
        {title}
      </Text>
      {Boolean(message) && <Text centred>{message}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { ...CENTRED, gap: 10, paddingVertical: 28 },
  icon: { alignSelf: 'center' },
  actions: { gap: 12, marginTop: 10 },
});
