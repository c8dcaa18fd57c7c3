import { useEffect, useEffectEvent } from 'react';

import { useForeground } from '@/hooks/useForeground';
import { useMe, useProfileChange } from '@/hooks/useMe';
import { useOffline } from '@/hooks/useOffline';
import { deviceZone } from '@/src/utils/time';

/** Keeps "5 AM" local after a journey. It doesn't follow `me`, or two devices in two zones would take turns for ever. */
export default function Timezone() {
  const { timezone } = useMe();
  const offline = useOffline();
  const { mutate } = useProfileChange();

  function sendZone() {
    if (!offline && deviceZone() !== timezone) mutate({ timezone: deviceZone() });
  }
  const sendOnceOnline = useEffectEvent(sendZone);
  useEffect(() => sendOnceOnline(), [offline]);
  useForeground(sendZone);
  return null;
}
