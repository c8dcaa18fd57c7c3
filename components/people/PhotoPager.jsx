import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Photo } from '../Photo';
import { FIXED } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useCalmMotion } from '@/hooks/useCalmMotion';

// A tall photo loses more of its foot than its head.
const FACE_HIGH = { top: '15%', left: '50%' };

/** Swipes, or steps by its arrows. `thumbnailUrl` is already loaded, and shows until the first photo is. */
export function PhotoPager({ urls, thumbnailUrl, name, style }) {
  const pager = useRef(null);
  const calm = useCalmMotion();
  const [size, setSize] = useState(null);
  const [index, setIndex] = useState(0);

  const arrow = (label, icon, by) => (
    <IconButton
      variant="night"
      {...{ label, icon }}
      onPress={() =>
        pager.current.scrollTo({ x: ((index + by + urls.length) % urls.length) * size.width, animated: !calm })
      }
    />
  );
  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <Photo url={thumbnailUrl} contentPosition={FACE_HIGH} style={StyleSheet.absoluteFill} />
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={urls.length > 1 ? 0 : -1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / size.width))}
      >
        {size &&
          urls.map((url, place) => (
            <Photo
              key={place}
              url={url}
              contentPosition={FACE_HIGH}
              label={`${name}, photo ${place + 1} of ${urls.length}`}
              style={[size, place === 0 && styles.seeThrough]}
            />
          ))}
      </ScrollView>
      {urls.length > 1 && (
        <>
          <View style={styles.steps}>
            {urls.map((_, place) => (
              <View key={place} style={[styles.step, place === index && styles.current]} />
            ))}
          </View>
          <View style={styles.arrows}>
            {arrow('Previous photo', 'chevron-back', -1)}
            {arrow('Next photo', 'chevron-forward', 1)}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.hero },
  seeThrough: { backgroundColor: FIXED.clear },
  steps: { position: 'absolute', top: 12, left: 16, right: 16, flexDirection: 'row', gap: 4, pointerEvents: 'none' },
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: FIXED.scrim },
  current: { backgroundColor: FIXED.white },
  arrows: { position: 'absolute', right: 12, bottom: 12, flexDirection: 'row', gap: 8 },
});
