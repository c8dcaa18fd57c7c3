import { Image } from 'expo-image';

import { useTheme } from '@/hooks/useTheme';
import { absoluteUrl } from '@/src/api/links';

/** A photo from the server. Without a `label` it is decoration. */
export function Photo({ url, label = '', style, ...rest }) {
  const { colors } = useTheme();
  // The signature in the query changes every hour, while the picture stays the same.
  const cacheKey = url?.split('?')[0];
  return (
    <Image
      source={url ? { uri: absoluteUrl(url), cacheKey } : null}
      recyclingKey={cacheKey}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit="cover"
      style={[{ backgroundColor: colors.border }, style]}
      {...rest}
    />
  );
}
