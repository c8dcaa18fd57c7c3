import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/hooks/useTheme';

/** Decoration only: whatever holds an icon carries the label. `color` is the name of a colour. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={[{ minWidth: size }, style]} />;
}
