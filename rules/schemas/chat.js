import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { idField, typedText } from './fields.js';

export const messageBodyField = typedText({
  label: 'A message',
  max: LIMITS.messageLength,
  required: 'Write a message first.',
  multiline: true,
});

const VIDEO_HELP = 'Upload the video first, and send its key.';
const addressed = z.object({ chatId: idField, clientId: idField });

export const outgoingMessageSchema = z.discriminatedUnion(
  'type',
  [
    addressed.extend({ type: z.literal('text'), body: messageBodyField }),
    addressed.extend({
      type: z.literal('video'),
      videoKey: z.string({ error: VIDEO_HELP }).regex(/^[\w.]{1,64}$/, VIDEO_HELP),
    }),
  ],
  { error: 'A message has the type text or video.' },
);
