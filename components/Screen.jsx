import { useSegments } from 'expo-router';
import { use, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';
import { CENTRED, GUTTER } from '@/constants/layout';
import { StripHeight } from '@/contexts/StripHeight';
import { useTheme } from '@/hooks/useTheme';

/**
 * A page: safe areas, header, keyboard avoidance, and a padded scrolling column centred at 560.
 * `scroll={false}` leaves the padding and scrolling to a list; `wide` drops the 560.
 * `footer` stays above the keyboard, and `backdrop` is drawn behind everything.
 */
export function Screen({ title, back, action, onDark, backdrop, footer, scroll = true, wide, contentStyle, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [aboveTabBar] = useState(useSegments().includes('(tabs)'));
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  // The view measures itself against its parent, which the offline strip pushes down. A keyboard covers the home bar.
  const keyboardOffset = use(StripHeight) - homeBar;
  const column = !wide && CENTRED;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      {backdrop}
      <View role="main" style={[styles.fill, { paddingTop: insets.top, paddingBottom: homeBar }]}>
        {Boolean(title || back || action) && <ScreenHeader {...{ title, back, action, onDark }} style={column} />}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, column, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.dock, { borderColor: colors.border }]}>
            <View style={[styles.footer, column]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 28 },
  dock: { borderTopWidth: 1 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
