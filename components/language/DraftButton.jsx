import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadOffer } from './DownloadOffer';
import { Progress } from './Progress';
import { Button } from '../Button';
import { DiscardDialog } from '../DiscardDialog';
import { Text } from '../Text';
import { useDraft } from '@/hooks/useDraft';
import { toast } from '@/src/services/toasts';

const LABELS = {
  starter: 'A starter, not written by the model. Edit it before you send.',
  written: 'Drafted on this device. Edit it before you send.',
};
const REASON = 'The model writes more personal drafts. Wi-Fi is best.';

/** A row for above the composer. It only ever hands text to `onDraft`: sending is the member's own act. */
export function DraftButton({ personId, lastIncomingText, currentText = '', onDraft }) {
  const [given, setGiven] = useState();
  const [replace, setReplace] = useState();
  // Writing takes a while, and the member may type meanwhile.
  const now = useRef();
  const expendable = useRef();
  useEffect(() => {
    now.current = { currentText, onDraft };
  });
  const isTyped = () => now.current.currentText.trim() !== '' && now.current.currentText !== expendable.current;

  /** Does `action` at once, or after asking if that would lose the member's own words. */
  function afterAsking(action) {
    if (!isTyped()) return action();
    setReplace(() => () => {
      expendable.current = now.current.currentText;
      action();
    });
  }

  function fill(text, kind) {
    expendable.current = text;
    setGiven(kind);
    now.current.onDraft(text);
  }

  const draft = useDraft({ personId, lastIncomingText, onText: (text, kind) => afterAsking(() => fill(text, kind)) });
  const write = () => afterAsking(() => void draft.write());

  function downloaded() {
    draft.cancel();
    toast('The model is ready. Tap Draft to use it.', { tone: 'success' });
  }

  // The label goes with the text that it describes.
  const [before, setBefore] = useState(currentText);
  if (before !== currentText) {
    setBefore(currentText);
    if (!currentText) setGiven(undefined);
  }

  const writing = draft.share !== undefined;
  const { offer, message } = draft.problem ?? {};
  return (
    <View style={styles.area}>
      {writing ? (
        <Progress label="Writing a draft on this device…" share={draft.share} onCancel={draft.cancel} />
      ) : (
        <View style={styles.row}>
          <Button small label="Draft" icon="sparkles-outline" variant="outlined" onPress={write} />
          {given && (
            <Text variant="small" aria-live="polite" style={styles.label}>
              {[LABELS[given], !offer && message].filter(Boolean).join(' ')}
            </Text>
          )}
        </View>
      )}
      {given && offer && <DownloadOffer offer={offer} reason={REASON} onDone={downloaded} />}
      <DiscardDialog
        visible={Boolean(replace)}
        title="Replace what you typed?"
        message="The draft takes the place of your text."
        confirmLabel="Replace"
        cancelLabel="Keep my text"
        onConfirm={replace}
        onClose={() => setReplace(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
