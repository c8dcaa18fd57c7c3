import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Something that the member should know, with up to two answers: each is a Button's props. */
export function Offer({ icon, color = 'accent', title, message, yes, no }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={color} />
        <View aria-live="polite" style={styles.words}>
          <Text variant="row">{title}</Text>
          {Boolean(message) && <Text variant="small">{message}</Text>}
        </View>
      </View>
      {(yes || no) && (
        <View style={styles.answers}>
          {yes && <Button small variant="outlined" style={styles.answer} {...yes} />}
          {no && <Button variant="plain" style={styles.answer} {...no} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  row: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  answer: { flexGrow: 1, maxWidth: '100%' },
});
