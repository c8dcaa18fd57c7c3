export const INTENT_LABELS = { dating: 'Dating', friends: 'Friends', networking: 'Networking' };
export const GENDER_LABELS = { woman: 'Woman', man: 'Man', nonbinary: 'Non-binary' };
export const SEEN_GENDER_LABELS = { woman: 'Women', man: 'Men', nonbinary: 'Non-binary people' };
