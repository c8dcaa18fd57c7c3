import { SECOND_MS } from '@tonight/rules/durations';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FIXED, SHADOWS } from '@/constants/colors';
import { CENTRED, RADII } from '@/constants/layout';
import { useEntrance } from '@/hooks/useEntrance';
import { useStore } from '@/hooks/useStore';
import { currentToast } from '@/src/services/toasts';

const SHOWN_MS = 5 * SECOND_MS;
const TONES = {
  info: { name: 'information-circle', color: 'nightAccent' },
  success: { name: 'checkmark-circle', color: 'nightLive' },
  error: { name: 'alert-circle', color: 'nightError' },
};
const dismiss = () => currentToast.set(null);

function Toast({ title, message, tone, icon, onPress }) {
  function press() {
    dismiss();
    onPress?.();
  }
  return (
    <Animated.View style={[CENTRED, useEntrance(-80)]}>
      <Touchable onPress={press} style={styles.toast}>
        <Icon name={icon ?? TONES[tone].name} color={TONES[tone].color} size={22} />
        <View style={styles.words}>
          {Boolean(title) && (
            <Text variant="row" color="white" numberOfLines={1}>
              {title}
            </Text>
          )}
          <Text color="white" numberOfLines={title ? 2 : undefined}>
            {message}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" color="nightQuiet" size={18} />}
      </Touchable>
    </Animated.View>
  );
}

export function ToastHost() {
  const shown = useStore(currentToast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility([shown.title, shown.message].filter(Boolean).join('. '));
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  // A toast may name someone, so it doesn't outlast the account that it was for.
  useEffect(() => dismiss, []);

  return (
    <View role="status" style={[styles.host, { top: top + 8 }]}>
      {shown && <Toast {...shown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 12, right: 12, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderWidth: 1,
    borderColor: FIXED.glassBorder,
    borderRadius: RADII.card,
    backgroundColor: FIXED.night,
    boxShadow: SHADOWS.floating,
  },
  words: { flex: 1 },
});
