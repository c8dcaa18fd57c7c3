import { GRADIENTS } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { absoluteUrl } from '@/src/api/links';

const { colors: shades, locations } = GRADIENTS.cardFade;
const FADE = `linear-gradient(${shades.map((shade, stop) => `${shade} ${100 * locations[stop]}%`)})`;

/** One element, because expo-image and the gradient measure the page each time that a card is recycled. */
export function CardBackdrop({ url }) {
  const { colors } = useTheme();
  const background = `${FADE}, url(${JSON.stringify(absoluteUrl(url))}) center / cover ${colors.border}`;
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}
