export const GENDERS = ['woman', 'man', 'nonbinary'];
export const INTENTS = ['dating', 'friends', 'networking'];
export const REPORT_TARGETS = ['profile', 'message', 'plan'];
export const GROUNDS_TO_REPORT = [
  'harassment',
  'threats',
  'sexual_content',
  'underage',
  'fake_or_scam',
  'spam',
  'other',
];

/** "Both" stands for dating + friends, and is stored as those two. */
export function storedIntents(chosen) {
  return INTENTS.filter((intent) => chosen.includes(intent) || (intent !== 'networking' && chosen.includes('both')));
}
