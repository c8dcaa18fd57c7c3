import { useSegments } from 'expo-router';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { CENTRED, GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/**
 * A page: safe areas, header, keyboard avoidance, and a padded scrolling column centred at 560.
 * `scroll={false}` leaves the padding and scrolling to a list; `wide` drops the 560.
 * `footer` stays above the keyboard, and `backdrop` is drawn behind everything.
 */
export function Screen({
  title,
  back,
  action,
  onDark,
  backdrop,
  footer,
  scroll = true,
  wide,
  refreshControl,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [aboveTabBar] = useState(useSegments().includes('(tabs)'));
  const column = !wide && CENTRED;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.page }]}>
      {backdrop}
      <View
        role="main"
        style={[styles.fill, { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom }]}
      >
        {Boolean(title || back || action) && <ScreenHeader {...{ title, back, action, onDark }} style={column} />}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, column, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column, contentStyle]}>{children}</View>
        )}
        {footer && <View style={[styles.footer, column]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 28 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
