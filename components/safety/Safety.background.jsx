import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MOTION_MS } from '@/constants/layout';
import { blockNotices, forgetPerson } from '@/hooks/useSafety';
import { useSocketEvent } from '@/hooks/useSocketEvent';

/** Follows blocks made on the member's other devices, and shows what a block made here left to say. */
export default function Safety() {
  const cache = useQueryClient();
  const [notices, setNotices] = useState([]);
  useSocketEvent('person:hidden', ({ id }) => forgetPerson(cache, id));
  // iOS can't present a sheet until the one that asked about the block has gone.
  useEffect(() => blockNotices.subscribe((next) => setTimeout(setNotices, 2 * MOTION_MS, next)), []);

  const close = () => setNotices([]);
  return (
    <Sheet visible={notices.length > 0} title="Good to know" onClose={close}>
      {notices.map((notice) => (
        <Text key={notice}>{notice}</Text>
      ))}
      <Button label="Got it" onPress={close} />
    </Sheet>
  );
}
