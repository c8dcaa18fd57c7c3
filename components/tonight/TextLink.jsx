import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TARGET } from '@/constants/layout';

/** A few words to tap within a line of text. Its target is a thumb high, though it takes only the line's room. */
export function TextLink({ label, spokenLabel, color = 'accent', ...rest }) {
  return (
    <Touchable label={spokenLabel ?? label} style={styles.target} {...rest}>
      <Text variant="label" color={color} style={styles.words}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', marginVertical: -13 },
  words: { fontWeight: '700' },
});
