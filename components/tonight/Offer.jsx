import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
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
        <ButtonRow>
          {yes && <Button small variant="outlined" {...yes} />}
          {no && <Button variant="plain" {...no} />}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
  row: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
});
