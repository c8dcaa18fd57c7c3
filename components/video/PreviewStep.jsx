import { StyleSheet } from 'react-native';

import { ClipPlayer } from './ClipPlayer';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorText } from '../ErrorText';
import { FIXED } from '@/constants/colors';
import { RADII } from '@/constants/layout';

export function PreviewStep({ uri, sending, onDiscard }) {
  return (
    <>
      <ClipPlayer uri={uri} label="Your recording" style={styles.stage} />
      <ErrorText>{sending.error?.message}</ErrorText>
      <ButtonRow>
        <Button label="Discard" variant="danger" disabled={sending.isPending} onPress={onDiscard} />
        <Button label="Send video" busy={sending.isPending} onPress={() => sending.mutate(uri)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', borderRadius: RADII.hero, backgroundColor: FIXED.night },
});
