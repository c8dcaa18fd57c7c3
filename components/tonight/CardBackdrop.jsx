import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Photo } from '../Photo';
import { GRADIENTS } from '@/constants/colors';

/** A card's thumbnail over a plain placeholder, darkened where the words lie. */
export function CardBackdrop({ url }) {
  return (
    <>
      <Photo url={url} style={StyleSheet.absoluteFill} />
      <LinearGradient {...GRADIENTS.cardFade} style={StyleSheet.absoluteFill} />
    </>
  );
}
