import { HOUR_MS } from '@tonight/rules/durations';
import { LIMITS } from '@tonight/rules/limits';
import { cappedEnd } from '@tonight/rules/status';
import { textLength, tidyText } from '@tonight/rules/text';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipGroup';
import { EditSheet } from '../EditSheet';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { TimeField } from '../TimeField';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useStatus, useStatusChange } from '@/hooks/useStatus';
import { serverNow } from '@/src/api/clock';
import { toast, toastError } from '@/src/services/toasts';
import { nextOccurrence } from '@/src/utils/endTime';
import { clockTime, spanText, wallTime } from '@/src/utils/time';

const STAYS_IN_HOURS = [2, 4];

/** The end time and the note. While on they are saved; while off they go to `onPlan`, and wait for the switch. */
export function StatusSheet({ start, place, onPlan, onClose }) {
  const { on, latestEndsAt } = useStatus();
  const { trip } = useMe();
  const change = useStatusChange();
  useNow();
  const [wanted, setWanted] = useState(start.endsAt);
  // The field keeps what is being typed: 11:30 AM may be on its way to 11:30 PM.
  const [typed, setTyped] = useState(undefined);
  const [note, setNote] = useState(start.note ?? '');
  const now = serverNow();
  const endsAt = cappedEnd({ wanted, now, latestEndsAt }).getTime();
  const latest = Date.parse(latestEndsAt);
  const tooLong = textLength(note) > LIMITS.noteLength;

  function choose(instant, time) {
    setWanted(instant);
    setTyped(time);
  }

  function save() {
    if (tooLong) return;
    if (on) return change.mutate({ endsAt: new Date(endsAt), note }, { onSuccess: onClose });
    onPlan({ endsAt: wanted && endsAt, note: tidyText(note) });
    onClose();
  }

  function renewArea() {
    onClose();
    const onSuccess = (saved) => saved && toast('Your area is up to date.', { tone: 'success' });
    place.mutate({}, { onSuccess, onError: toastError });
  }

  return (
    <EditSheet
      title="Your night"
      unsaved={note !== (start.note ?? '')}
      busy={change.isPending}
      error={change.error?.message}
      onSave={save}
      onClose={onClose}
    >
      <View aria-live="polite">
        <Text variant="title">{`Until ${clockTime(endsAt)}`}</Text>
        <Text color={wanted > latest ? 'warning' : 'soft'}>
          {wanted > latest
            ? `Capped: every night ends at ${clockTime(latest)}.`
            : `${spanText(endsAt - now)} from now, then you are hidden again.`}
        </Text>
      </View>
      <ChipRow>
        {on ? (
          <Chip label="1 hour more" icon="add" disabled={endsAt === latest} onPress={() => choose(endsAt + HOUR_MS)} />
        ) : (
          STAYS_IN_HOURS.map((hours) => (
            <Chip key={hours} label={`${hours} hours`} onPress={() => choose(serverNow() + hours * HOUR_MS)} />
          ))
        )}
        <Chip label="All night" icon="moon-outline" onPress={() => choose(latest)} />
      </ChipRow>
      <View onBlur={() => setTyped(undefined)}>
        <TimeField
          label="End time"
          value={typed === undefined ? wallTime(endsAt) : typed}
          onChange={(time) => choose(time ? nextOccurrence(time, serverNow()) : wanted, time)}
        />
      </View>
      <TextField
        label="Note (optional)"
        placeholder="Jazz at ten, then who knows"
        hint="It shows on your card, and is erased when you go off."
        error={tooLong ? `Your note can be up to ${LIMITS.noteLength} characters.` : undefined}
        limit={LIMITS.noteLength}
        value={note}
        onChange={setNote}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {on && !trip && note === (start.note ?? '') && (
        <Button variant="plain" icon="navigate-outline" label="Update my area" onPress={renewArea} />
      )}
    </EditSheet>
  );
}
