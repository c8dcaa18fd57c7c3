// Changes to cached pages of messages and of chats. Each gives the same result when it is applied twice.
import { calendarDate } from './time';

const eachPage = (data, change) => ({ ...data, pages: data.pages.map(change) });
const eachList = (data, change) => eachPage(data, (page) => ({ ...page, messages: change(page.messages) }));
const holds = (data, id) => data.pages.some(({ messages }) => messages.some((message) => message.id === id));

export const chatsIn = (inbox) => inbox?.pages.flatMap(({ chats }) => chats) ?? [];

/** Oldest first. */
export const messagesIn = (history) => [...(history?.pages ?? [])].reverse().flatMap(({ messages }) => messages);

export function withMessage(history, message) {
  if (holds(history, message.id)) return history;
  const inOrder = (messages) => [...messages, message].sort((a, b) => Date.parse(a.sentAt) - Date.parse(b.sentAt));
  return eachPage(history, (page, index) => (index ? page : { ...page, messages: inOrder(page.messages) }));
}

export function withState(history, { id, state }) {
  if (!holds(history, id)) return history;
  return eachList(history, (messages) => messages.map((one) => (one.id === id ? { ...one, state } : one)));
}

export function withoutMessage(history, id) {
  return holds(history, id) ? eachList(history, (messages) => messages.filter((one) => one.id !== id)) : history;
}

/** Moves the message's chat to the top, and counts the message as unread unless it is the viewer's own. */
export function withLatest(inbox, message, viewerId) {
  const chat = chatsIn(inbox).find(({ id }) => id === message.chatId);
  if (!chat || chat.lastMessage?.sentAt >= message.sentAt) return inbox;
  const top = { ...chat, lastMessage: message, unread: chat.unread + (message.senderId === viewerId ? 0 : 1) };
  return eachPage(inbox, (page, index) => ({
    ...page,
    chats: [...(index ? [] : [top]), ...page.chats.filter((other) => other !== chat)],
  }));
}

export function withChatRead(inbox, chatId, until) {
  const isRead = (chat) => chat.id === chatId && !(chat.lastMessage?.sentAt > until);
  return eachPage(inbox, (page) => ({
    ...page,
    chats: page.chats.map((chat) => (isRead(chat) ? { ...chat, unread: 0 } : chat)),
  }));
}

/** What a chat draws: its messages, then those still in the outbox. `context` is the sender's previous two texts. */
export function threadRows(messages, unsent, viewerId) {
  const textsBy = {};
  const stored = messages.map((message, index) => {
    const { senderId, clientId, body, sentAt } = message;
    const context = textsBy[senderId] ?? [];
    if (body) textsBy[senderId] = [...context.slice(-1), body];
    const before = messages[index - 1];
    const startsDay = !before || calendarDate(before.sentAt) !== calendarDate(sentAt);
    const mine = senderId === viewerId;
    return {
      key: `${senderId} ${clientId}`,
      message,
      mine,
      context,
      startsDay,
      startsRun: before?.senderId !== senderId,
    };
  });
  // The server may have stored a message whose acknowledgement was lost.
  const keys = new Set(stored.map(({ key }) => key));
  const waiting = unsent.map((item) => ({ key: `${viewerId} ${item.clientId}`, unsent: item }));
  return [...stored, ...waiting.filter(({ key }) => !keys.has(key))];
}
