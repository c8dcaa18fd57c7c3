import { LIMITS } from '@tonight/rules/limits';

/** Evidence for a profile report: the accused's latest texts to the reporter, and the latest video among them. */
export async function latestMessages(tx, reporterId, accusedId) {
  const [userA, userB] = [reporterId, accusedId].toSorted();
  const latest = await tx
    .selectFrom('messages')
    .select(['body', 'videoKey', 'durationS'])
    .where('chatId', 'in', (query) => query.selectFrom('matches').select('chatId').where(query.and({ userA, userB })))
    .where('senderId', '=', accusedId)
    .orderBy('sentAt', 'desc')
    .limit(LIMITS.reportedMessages)
    .execute();
  const { videoKey, durationS } = latest.find((message) => message.videoKey) ?? {};
  const texts = latest.flatMap(({ body }) => body ?? []).toReversed();
  return { messages: texts.join('\n\n'), videoKey, durationS };
}
