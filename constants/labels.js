export const INTENT_LABELS = { dating: 'Dating', friends: 'Friends', networking: 'Networking' };
export const GENDER_LABELS = { woman: 'Woman', man: 'Man', nonbinary: 'Non-binary' };
export const SEEN_GENDER_LABELS = { woman: 'Women', man: 'Men', nonbinary: 'Non-binary people' };
export const REPORT_REASON_LABELS = {
  harassment: 'Harassment',
  threats: 'Threats or violence',
  sexual_content: 'Sexual content',
  underage: 'Under 18',
  fake_or_scam: 'Fake or a scam',
  spam: 'Spam',
  other: 'Something else',
};
export const CATEGORY_LABELS = {
  drinks: 'Drinks',
  dinner: 'Dinner',
  walk: 'Walk',
  music: 'Music',
  activity: 'Activity',
  other: 'Other',
};
export const SQUAD_STATE_LABELS = { in: 'In', ready: 'Ready', late: 'Late', invited: 'Invited' };
export const PING_LABELS = { sent: 'Pinged', received: 'Pinged you', matched: 'Matched' };
