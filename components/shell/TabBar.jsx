import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CENTRED } from '@/constants/layout';
import { useStore } from '@/hooks/useStore';
import { tabBadges } from '@/hooks/useTabBadge';
import { useTheme } from '@/hooks/useTheme';

const TABS = [
  { name: 'index', label: 'Tonight', icon: 'moon' },
  { name: 'plans', label: 'Plans', icon: 'calendar' },
  { name: 'matches', label: 'Matches', icon: 'chatbubbles' },
  { name: 'squads', label: 'Squads', icon: 'people' },
  { name: 'you', label: 'You', icon: 'person-circle' },
];

function Tab({ label, icon, active, badge, onPress }) {
  const { colors } = useTheme();
  const ink = active ? 'accent' : 'soft';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={badge ? `${label}, ${badge} new` : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.cushion, { backgroundColor: active ? colors.tint : colors.clear }]}>
        <Icon name={active ? icon : `${icon}-outline`} size={23} color={ink} />
        {Boolean(badge) && <Pill label={badge > 99 ? '99+' : badge} color="white" fill="badge" style={styles.badge} />}
      </View>
      <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const badges = useStore(tabBadges);
  const paint = { backgroundColor: colors.tabBar, borderColor: colors.border, paddingBottom: insets.bottom };

  function open(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.dock, paint]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, ...tab }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          return (
            <Tab
              key={name}
              {...tab}
              active={route === state.routes[state.index]}
              badge={badges[name]}
              onPress={() => open(route)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1 },
  tabs: { ...CENTRED, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 10 },
  cushion: { width: 52, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  badge: { position: 'absolute', top: -3, left: 30, paddingHorizontal: 5, paddingVertical: 2 },
});
