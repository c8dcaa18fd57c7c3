import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipPlayer } from './ClipPlayer';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { absoluteUrl } from '@/src/api/links';

/** A video in a chat. Nothing is fetched or shown until it is tapped. Without a `url` it stands for an unsent one. */
export function VideoTile({ url, seconds, onFail }) {
  const { colors } = useTheme();
  // Held, so that a fresh link to the same video doesn't start it again.
  const [playing, setPlaying] = useState(null);
  const [failed, setFailed] = useState(false);
  const frame = [styles.frame, { backgroundColor: colors.nightTag }];

  function fail() {
    setPlaying(null);
    setFailed(true);
    onFail?.();
  }

  if (playing) return <ClipPlayer uri={playing} label="Video message" onFail={fail} style={frame} />;
  if (!url) {
    return (
      <View style={[frame, styles.cover]}>
        <Icon name="videocam" size={40} color="white" />
        <Text variant="label" color="white">
          Video
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      label={`Play video, ${seconds} s`}
      onPress={() => setPlaying(absoluteUrl(url))}
      style={[frame, styles.cover]}
    >
      <Icon name="play-circle" size={56} color="white" />
      <Text variant="label" color="white" centred>
        {failed ? "That didn't play. Tap to try again." : `Video · ${seconds} s`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 200,
    maxWidth: '100%',
    height: 240,
    marginVertical: 4,
    overflow: 'hidden',
    borderRadius: RADII.photo,
  },
  cover: { alignItems: 'center', justifyContent: 'center', gap: 4, padding: 12 },
});
