import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';
import { FIXED } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** One of the six places. `state` is 'empty', 'sending', 'failed' or 'saved'. */
export function PhotoSlot({ state, url, main, label, onPress }) {
  const { colors } = useTheme();
  const dashed = {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.inset,
  };
  return (
    <View style={styles.cell}>
      <Touchable label={label} disabled={!onPress} onPress={onPress} style={[styles.slot, state === 'empty' && dashed]}>
        {state === 'empty' ? (
          <Icon name="add" size={28} color="accent" />
        ) : (
          <Photo url={url} style={StyleSheet.absoluteFill} />
        )}
        {(state === 'sending' || state === 'failed') && <View style={[StyleSheet.absoluteFill, styles.veil]} />}
        {state === 'sending' && <ActivityIndicator aria-hidden color={colors.white} />}
        {state === 'failed' && <Icon name="alert-circle" size={30} color="white" />}
        {main && <Pill label="Main" color="white" fill="night" style={styles.main} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.33%', padding: 4 },
  slot: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.photo,
    overflow: 'hidden',
  },
  veil: { backgroundColor: FIXED.scrim },
  main: { position: 'absolute', left: 6, bottom: 6 },
});
