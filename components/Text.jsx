import { Text as NativeText } from 'react-native';

import { FONT, TYPE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const USUAL_COLOR = { body: 'soft', small: 'soft', label: 'soft', eyebrow: 'accent' };
// Headlines are large already, and at twice the size one word no longer fits a phone.
const MOST_GROWTH = { poster: 1.3, title: 1.5 };

/** `variant` is a key of TYPE and `color` the name of a colour. `heading` is its level in the page's outline. */
export function Text({ variant = 'body', color, centred, heading, style, ...rest }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...(heading && { role: 'heading', 'aria-level': Number(heading) })}
      style={[
        FONT,
        TYPE[variant],
        { color: colors[color ?? USUAL_COLOR[variant] ?? 'text'] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
