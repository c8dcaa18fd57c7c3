import { Platform } from 'react-native';

export const GUTTER = 20;
export const FORM_WIDTH = 560;
/** The smallest side of anything that can be tapped. */
export const TARGET = 44;
export const MOTION_MS = 220;

export const RADII = { tag: 8, photo: 12, input: 14, card: 16, tile: 18, button: 20, bubble: 20, hero: 24, pill: 999 };

/** A column that fills a phone and stays readable on a desktop. */
export const CENTRED = { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' };

/** The system's font. Linux browsers would fall back to one with no heavy weights, so its usual ones are named. */
export const FONT = Platform.select({
  web: { fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, "Adwaita Sans", Inter, sans-serif' },
});

export const TYPE = {
  poster: { fontSize: 36, lineHeight: 40, fontWeight: '900', letterSpacing: -1.5 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '900', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  small: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  eyebrow: { fontSize: 11, lineHeight: 15, fontWeight: '800', letterSpacing: 1.5, textTransform: 'uppercase' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '900' },
};
