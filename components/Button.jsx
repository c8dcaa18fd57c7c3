import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SHADOWS } from '@/constants/colors';
import { RADII, TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const VARIANTS = {
  primary: { fill: 'accent', rim: 'accent', ink: 'onAccent' },
  outlined: { fill: 'tint', rim: 'accent', ink: 'accent' },
  danger: { fill: 'clear', rim: 'error', ink: 'error' },
  night: { fill: 'glass', rim: 'glassBorder', ink: 'white' },
  plain: { fill: 'clear', rim: 'clear', ink: 'accent' },
};

/** `label` is shown and read out. `spokenLabel` replaces it for screen readers where it needs more context. */
export function Button({ label, spokenLabel, variant = 'primary', icon, small, busy, disabled, style, ...rest }) {
  if (!label) throw new Error('A Button needs a label.');
  const { colors } = useTheme();
  const { fill, rim, ink } = VARIANTS[variant];
  const main = variant === 'primary' && !small;
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        (small || variant === 'plain') && styles.small,
        { backgroundColor: colors[fill], borderColor: colors[rim] },
        disabled ? styles.disabled : main && styles.glow,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} size={18} color={busy ? 'clear' : ink} />}
      <Text variant="button" color={ink} centred style={[styles.label, !main && styles.lesser, busy && styles.unseen]}>
        {label}
      </Text>
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
  small: { minHeight: TARGET, paddingHorizontal: 14 },
  glow: { boxShadow: SHADOWS.glow },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, minWidth: 0 },
  lesser: { fontSize: 15, fontWeight: '800' },
  unseen: { opacity: 0 },
});
