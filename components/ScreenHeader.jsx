import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { GUTTER } from '@/constants/layout';
import { linesFor } from '@/src/utils/lines';

/** Goes back or, on a screen that was opened by its address, to `fallback`. */
export function goBack(fallback = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** `back` is true, a fallback address, or a function. Without it the title is a tab's poster title. */
export function ScreenHeader({ title, back, action, onDark, style }) {
  const leave = typeof back === 'function' ? back : () => goBack(back === true ? '/' : back);
  return (
    <View style={[styles.header, style]}>
      {back && <IconButton label="Back" icon="chevron-back" variant={onDark ? 'night' : 'card'} onPress={leave} />}
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            heading
            variant={back ? 'heading' : 'poster'}
            color={onDark ? 'white' : 'text'}
            numberOfLines={linesFor(title)}
          >
            {title}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: { flex: 1 },
});
