import { Linking, StyleSheet, View } from 'react-native';

import { Field } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TARGET } from '@/constants/layout';
import { absoluteUrl } from '@/src/api/links';

const AGREEMENT = 'I accept the terms and the privacy notice';
const PAGES = { '/legal/terms': 'Read the terms', '/legal/privacy': 'Privacy notice' };

export function TermsCheck({ value, onChange, error }) {
  return (
    <Field error={error}>
      <View>
        <Touchable
          role="checkbox"
          label={AGREEMENT}
          aria-checked={value}
          onPress={() => onChange(!value)}
          style={styles.row}
        >
          <Icon name={value ? 'checkbox' : 'square-outline'} size={26} color={value ? 'accent' : 'quiet'} />
          <Text color="text" style={styles.words}>
            {AGREEMENT}
          </Text>
        </Touchable>
        <View style={styles.links}>
          {Object.entries(PAGES).map(([path, label]) => (
            <Touchable key={path} role="link" onPress={() => Linking.openURL(absoluteUrl(path))} style={styles.row}>
              <Text variant="label" color="accent" style={styles.link}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, paddingLeft: 36 },
  link: { textDecorationLine: 'underline' },
});
