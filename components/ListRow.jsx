import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { linesFor } from '@/src/utils/lines';

/** Starts with an `icon` or any `leading`, and ends with `trailing` or, if it can be pressed, a chevron. */
export function ListRow({ title, subtitle, icon, leading, trailing, danger, style, ...rest }) {
  const { colors } = useTheme();
  const Row = rest.onPress ? Touchable : View;
  return (
    <Row style={[styles.row, style]} {...rest}>
      {leading}
      {icon && (
        <View style={[styles.badge, { backgroundColor: colors.tint }]}>
          <Icon name={icon} color={danger ? 'error' : 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="row" color={danger ? 'error' : 'text'} numberOfLines={linesFor(title)}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? rest.onPress && <Icon name="chevron-forward" size={18} color="quiet" /> : trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  badge: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.photo },
  words: { flex: 1 },
});
