import { useEffect, useEffectEvent, useRef } from 'react';

import { useForgetWhileOff, useLeaving, useMeOnTime } from '@/hooks/useNightUpkeep';
import { usePassed } from '@/hooks/usePassed';
import { useStatus, useStatusChange } from '@/hooks/useStatus';
import { toast, toastError } from '@/src/services/toasts';
import { extendedEnd, REMINDER_MS } from '@/src/utils/endTime';
import { clockTime } from '@/src/utils/time';

function useEndReminder() {
  const status = useStatus();
  const { mutate } = useStatusChange();
  const { on, endsAt } = status;
  const soon = usePassed(endsAt, REMINDER_MS);

  const remind = useEffectEvent(() => {
    const later = extendedEnd(status);
    const onSuccess = (saved) =>
      saved.active && toast(`Visible until ${clockTime(saved.endsAt)}.`, { tone: 'success' });
    toast(later ? `Tap to stay on until ${clockTime(later)}.` : 'Every night ends then.', {
      title: `You go off at ${clockTime(endsAt)}`,
      icon: 'time',
      onPress: later ? () => mutate({ endsAt: later }, { onSuccess, onError: toastError }) : undefined,
    });
  });

  // Someone who has just picked an end that is this near needs no reminder.
  const awaited = useRef(null);
  useEffect(() => {
    if (on && soon && awaited.current === endsAt) remind();
    awaited.current = on && !soon ? endsAt : null;
  }, [on, soon, endsAt]);
}

/** Looks after the status on whichever screen the member is. */
export default function Night() {
  useLeaving();
  useForgetWhileOff();
  useMeOnTime();
  useEndReminder();
  return null;
}
