/**
 * Lets a feature take part in another's transaction without that feature knowing of it.
 * A handler gets the transaction and the event's facts:
 *
 *   blocked     { blockerId, blockedId, notices }   push a sentence to `notices` to tell the blocker once
 *   reported    { reportId, reporterId, accusedId, targetType, targetId }
 *   matchEnded  { matchId, chatId, memberIds }
 *   suspended   { userId }
 *   reinstated  { userId }
 *   contentRemoved { targetType, targetId, evidence }
 *   deleted     { userId }                          at once, when the member asks
 *   erasing     { userId }                          just before the member's rows go
 */
export function createLifecycle() {
  const handlers = {};
  return {
    on: (event, handler) => void (handlers[event] ??= []).push(handler),
    async announce(event, tx, facts) {
      for (const handler of handlers[event] ?? []) await handler(tx, facts);
    },
  };
}
