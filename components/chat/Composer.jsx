import { messageBodyField } from '@tonight/rules/schemas/chat';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';

import { ErrorText } from '../ErrorText';
import { IconButton } from '../IconButton';
import { DraftButton } from '../language/DraftButton';
import { RecorderModal } from '../video/RecorderModal';
import { TARGET } from '@/constants/layout';
import { useOutbox } from '@/hooks/useOutbox';
import { useTheme } from '@/hooks/useTheme';
import { useTypedText } from '@/hooks/useTypedText';

export function Composer({ chat, lastIncoming }) {
  const { colors, dark } = useTheme();
  const { queueText, queueVideo } = useOutbox(chat.id);
  const [text, setText] = useTypedText(chat.id);
  const [recording, setRecording] = useState(false);
  const { data: body, error } = messageBodyField.safeParse(text);
  const personId = chat.person?.id ?? lastIncoming?.senderId;

  function submit() {
    if (!body) return;
    queueText(body);
    setText('');
  }

  function submitOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    submit();
  }

  function openRecorder() {
    Keyboard.dismiss();
    setRecording(true);
  }

  return (
    <View style={styles.area}>
      {personId && (
        <DraftButton
          personId={personId}
          lastIncomingText={lastIncoming?.body ?? undefined}
          currentText={text}
          onDraft={setText}
        />
      )}
      <ErrorText>{text.trim() && error?.issues[0].message}</ErrorText>
      <View style={styles.row}>
        <IconButton label="Record a video" icon="videocam-outline" onPress={openRecorder} />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          value={text}
          onChangeText={setText}
          {...(Platform.OS === 'web' && { rows: 1, onKeyPress: submitOnEnter })}
          style={[styles.input, { color: colors.text, backgroundColor: colors.card, borderColor: colors.inputBorder }]}
        />
        <IconButton label="Send" icon="arrow-up" variant="primary" disabled={!body} onPress={submit} />
      </View>
      {recording && <RecorderModal onSend={queueVideo} onClose={() => setRecording(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: 8, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: TARGET / 2,
    fontSize: 16,
    lineHeight: 22,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
