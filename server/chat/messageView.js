import { firstNameOf } from '@tonight/rules/text';
import { z } from 'zod';

import { videoLink } from '../videos/links.js';

export const messageReply = z.strictObject({
  id: z.string(),
  clientId: z.string(),
  chatId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  type: z.enum(['text', 'video']),
  body: z.string().nullable(),
  videoUrl: z.string().nullable(),
  durationS: z.int().nullable(),
  sentAt: z.iso.datetime(),
  state: z.enum(['sent', 'delivered']),
});

export function messageView(app, row) {
  const { id, clientId, chatId, senderId, type, body, durationS, state } = row;
  return {
    id,
    clientId,
    chatId,
    senderId,
    senderName: firstNameOf(row.senderName),
    type,
    body,
    videoUrl: row.videoKey && videoLink(app, row.videoKey),
    durationS,
    sentAt: row.sentAt.toISOString(),
    state,
  };
}
