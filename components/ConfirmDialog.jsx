import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Question({ message, confirmLabel, cancelLabel = 'Cancel', danger, alternative, onConfirm, onClose }) {
  const answer = useMutation({ mutationFn: async () => onConfirm() });
  return (
    <>
      {Boolean(message) && <Text>{message}</Text>}
      <ErrorText>{answer.error?.message}</ErrorText>
      <View style={styles.answers}>
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={answer.isPending}
          onPress={() => answer.mutate(undefined, { onSuccess: () => onClose() })}
        />
        {alternative}
        <Button label={cancelLabel} variant="plain" onPress={onClose} />
      </View>
    </>
  );
}

/**
 * Stays open and busy until `onConfirm` settles: it closes on success and shows the error otherwise.
 * `alternative` is a third button.
 */
export function ConfirmDialog({ visible, title, ...question }) {
  return (
    <Sheet visible={visible} title={title} onClose={question.onClose}>
      <Question {...question} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ answers: { gap: 8 } });
