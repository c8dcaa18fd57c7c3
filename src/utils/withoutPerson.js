const isRecord = (value) => typeof value === 'object' && value !== null;

/** Whether a record is this person, or is theirs: their message, their plan, the chat with them. */
export function isAbout(record, personId) {
  if (!isRecord(record)) return false;
  return [record.id, record.userId, record.senderId, record.person?.id, record.host?.id].includes(personId);
}

/** A reply with everything about the person taken out of its lists. Parts that held nothing of theirs are reused. */
export function withoutPerson(value, personId) {
  if (!isRecord(value)) return value;
  const before = Object.entries(value);
  const after = before
    .filter(([, part]) => !(Array.isArray(value) && isAbout(part, personId)))
    .map(([key, part]) => [key, isAbout(part, personId) ? null : withoutPerson(part, personId)]);
  if (after.length === before.length && after.every(([key, part]) => part === value[key])) return value;
  return Array.isArray(value) ? after.map(([, part]) => part) : Object.fromEntries(after);
}
