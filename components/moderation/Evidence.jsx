import { StyleSheet, View } from 'react-native';

import { Photo } from '../Photo';
import { Text } from '../Text';
import { VideoTile } from '../video/VideoTile';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

// In the order shown. The rest of the evidence is bookkeeping.
const FIELD_LABELS = {
  name: 'Name',
  city: 'City',
  bio: 'Bio',
  note: "Tonight's note",
  messages: 'Their latest messages to the reporter',
  body: 'Message',
  title: 'Title',
  placeName: 'Place',
};

export function Quoted({ label, children }) {
  return (
    <View>
      <Text variant="label">{label}</Text>
      <Text color="text" selectable>
        {children}
      </Text>
    </View>
  );
}

/** The copy that was taken when the report was sent. */
export function Evidence({ evidence: { text, photoUrls, videoUrl, durationS } }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.evidence, { backgroundColor: colors.inset, borderColor: colors.border }]}>
      {Object.entries(FIELD_LABELS).map(
        ([field, label]) =>
          text[field] && (
            <Quoted key={field} label={label}>
              {text[field]}
            </Quoted>
          ),
      )}
      {videoUrl && <VideoTile url={videoUrl} seconds={durationS} />}
      {photoUrls.length > 0 && (
        <View style={styles.photos}>
          {photoUrls.map((url, index) => (
            <Photo
              key={index}
              url={url}
              label={`Reported photo ${index + 1}`}
              contentFit="contain"
              cachePolicy="none"
              style={styles.photo}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  evidence: { gap: 8, padding: 12, borderWidth: 1, borderRadius: RADII.photo },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  photo: { width: '48%', aspectRatio: 3 / 4, borderRadius: RADII.tag },
});
