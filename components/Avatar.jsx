import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Photo } from './Photo';
import { useTheme } from '@/hooks/useTheme';

/** A person's small photo, or an `icon` where there is none. */
export function Avatar({ url, label, size = 56, icon = 'person', style }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  if (url) return <Photo url={url} label={label} style={[shape, style]} />;
  return (
    <View style={[styles.blank, shape, { backgroundColor: colors.tint }, style]}>
      <Icon name={icon} size={size * 0.45} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({ blank: { alignItems: 'center', justifyContent: 'center' } });
