import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { RADII, TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const VARIANTS = {
  card: { fill: 'card', rim: 'border', ink: 'text' },
  primary: { fill: 'accent', rim: 'accent', ink: 'onAccent' },
  plain: { fill: 'clear', rim: 'clear', ink: 'soft' },
  night: { fill: 'scrim', rim: 'glassBorder', ink: 'white' },
};

export function IconButton({ label, icon, variant = 'card', disabled, style, ...rest }) {
  if (!label) throw new Error('An IconButton needs a label.');
  const { colors } = useTheme();
  const { fill, rim, ink } = VARIANTS[variant];
  const paint = { backgroundColor: colors[fill], borderColor: colors[rim], opacity: disabled ? 0.4 : 1 };
  return (
    <Touchable label={label} disabled={disabled} style={[styles.round, paint, style]} {...rest}>
      <Icon name={icon} size={21} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
