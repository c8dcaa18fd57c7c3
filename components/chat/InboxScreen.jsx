import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InboxRow } from './InboxRow';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { LightStatusBar } from '../LightStatusBar';
import { PagedList } from '../PagedList';
import { Text } from '../Text';
import { GRADIENTS } from '@/constants/colors';
import { CENTRED, GUTTER } from '@/constants/layout';
import { useInbox } from '@/hooks/useChats';
import { useTheme } from '@/hooks/useTheme';
import { chatsIn } from '@/src/utils/chatPages';

function NoMatches() {
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title="No matches yet"
      message="When you and someone else ping each other, your chat opens here."
    >
      <Button label="See who's out" variant="outlined" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

export function InboxScreen() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const inbox = useInbox();

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      <LinearGradient
        colors={GRADIENTS.matchesHeader}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.band, { paddingTop: insets.top + 16 }]}
      >
        <Text heading variant="poster" color="white" style={styles.title}>
          Matches
        </Text>
      </LinearGradient>
      <LightStatusBar />
      <View style={[styles.fill, CENTRED]}>
        <PagedList dense list={inbox} items={chatsIn(inbox.data)} empty={NoMatches}>
          {(chat) => <InboxRow chat={chat} />}
        </PagedList>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  band: { paddingBottom: 22, borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
  title: { ...CENTRED, paddingHorizontal: GUTTER },
});
