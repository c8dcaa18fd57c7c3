import { StyleSheet, View } from 'react-native';

import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** A label above any input, and its error or hint beneath. */
export function Field({ label, aside, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.top}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {aside}
        </View>
      )}
      {children}
      {error ? <ErrorText>{error}</ErrorText> : Boolean(hint) && <Text variant="small">{hint}</Text>}
    </View>
  );
}

/** The rounded box that typed and picked values sit in. */
export function InputBox({ icon, focused, invalid, children }) {
  const { colors } = useTheme();
  const rim = invalid ? colors.error : focused ? colors.accent : colors.inputBorder;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.inset, borderColor: rim },
        focused && { boxShadow: `0 0 0 1px ${rim}` },
      ]}
    >
      {icon && <Icon name={icon} size={18} color="accent" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  top: { flexDirection: 'row', gap: 8 },
  label: { flex: 1 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
});
