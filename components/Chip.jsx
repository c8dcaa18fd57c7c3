import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII, TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** With `selected` given it is a checkbox (or the `role` you name); without, a button. */
export function Chip({ label, selected, icon, role = selected === undefined ? 'button' : 'checkbox', style, ...rest }) {
  const { colors } = useTheme();
  const paint = selected
    ? { backgroundColor: colors.tint, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  const ink = selected ? 'accent' : 'text';
  const mark = selected ? 'checkmark' : icon;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={selected}
      style={[styles.chip, paint, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {mark && <Icon name={mark} size={15} color={ink} />}
      <Text color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, minWidth: 0, fontSize: 14, fontWeight: '600' },
  disabled: { opacity: 0.5 },
});
