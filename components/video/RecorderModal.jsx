import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { CameraHelp } from './CameraHelp';
import { PreviewStep } from './PreviewStep';
import { RecordStep } from './RecordStep';
import { DiscardDialog } from '../DiscardDialog';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CENTRED, GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { askForCamera, cameraAllowed } from '@/src/services/camera';
import { videoShelf } from '@/src/services/videoShelf';

const TITLE = 'Video message';
const { top = 0, bottom = 0 } = initialWindowMetrics?.insets ?? {};

/** Record, preview, then send or discard. `onSend(uri)` takes its own copy, or rejects with a sentence. */
export function RecorderModal({ onSend, onClose }) {
  const { colors } = useTheme();
  // Null while checking, then 'granted', 'unasked', 'denied' or 'unavailable'.
  const [access, setAccess] = useState(null);
  const [uri, setUri] = useState(null);
  const [leaving, setLeaving] = useState(false);
  const sending = useMutation({ mutationFn: (recording) => onSend(recording), onSuccess: onClose });

  const settle = (check, otherwise) =>
    check.catch(() => false).then((granted) => setAccess(granted ? 'granted' : otherwise));
  useEffect(() => void settle(cameraAllowed(), 'unasked'), []);
  useEffect(() => () => void (uri && videoShelf.dropRecording(uri)), [uri]);

  function discard() {
    sending.reset();
    setUri(null);
  }

  function close() {
    if (!uri) onClose();
    else if (!sending.isPending) setLeaving(true);
  }

  function step() {
    if (uri) return <PreviewStep uri={uri} sending={sending} onDiscard={discard} />;
    const outcomes = { onRecorded: setUri, onFail: setAccess };
    if (access === 'granted') return <RecordStep {...outcomes} />;
    return access && <CameraHelp access={access} onAsk={() => settle(askForCamera(), 'denied')} {...outcomes} />;
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={TITLE} onRequestClose={close}>
      <View style={[styles.fill, { backgroundColor: colors.page }]}>
        <View style={[styles.fill, styles.column]}>
          <View style={styles.top}>
            <Text heading={2} variant="heading" style={styles.fill}>
              {TITLE}
            </Text>
            <IconButton label="Close" icon="close" onPress={close} />
          </View>
          {step()}
        </View>
      </View>
      <DiscardDialog
        visible={leaving}
        title="Discard this video?"
        confirmLabel="Yes, discard"
        cancelLabel="Keep it"
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { ...CENTRED, gap: 16, paddingHorizontal: GUTTER, paddingTop: top + 16, paddingBottom: bottom + GUTTER },
  top: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
