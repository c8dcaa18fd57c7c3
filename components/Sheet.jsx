import { Animated, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { CENTRED, GUTTER, RADII } from '@/constants/layout';
import { useEntrance } from '@/hooks/useEntrance';
import { useTheme } from '@/hooks/useTheme';

// A sheet covers the whole window, whatever insets the screen under it has used up.
const HOME_BAR = initialWindowMetrics?.insets.bottom ?? 0;

function Panel({ title, onClose, footer, children }) {
  const { colors } = useTheme();
  return (
    <Animated.View style={[styles.panel, { backgroundColor: colors.card }, useEntrance(240)]}>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      <View style={styles.top}>
        <Text heading={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton label="Close" icon="close" variant="plain" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </Animated.View>
  );
}

/** Its children mount when it opens. iOS shows a second sheet only if it is rendered inside the first. */
export function Sheet({ visible = true, ...panel }) {
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { backgroundColor: colors.scrim }]}>
        <Panel {...panel} />
        <Pressable accessible={false} tabIndex={-1} onPress={panel.onClose} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the panel comes first for focus and screen readers.
  stage: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flexGrow: 1, minHeight: 64, cursor: 'auto' },
  panel: {
    ...CENTRED,
    flexShrink: 1,
    paddingBottom: HOME_BAR,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  handle: { width: 40, height: 4, marginTop: 10, alignSelf: 'center', borderRadius: 2 },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 4 },
  title: { flex: 1, minWidth: 0 },
  content: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER },
});
