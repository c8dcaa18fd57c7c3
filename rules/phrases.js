/** Sentences that the product promises word for word. */
export const PHRASES = {
  underage: 'You must be 18+',
  statusOff: "Go on to see who's out.",
  emptyFeed: 'Nobody out nearby yet — widen radius or post a plan.',
  noPingsLeft: 'No pings left tonight — resets at 5 AM.',
  planFull: 'Full',
  translationUnavailable: 'Translation unavailable on this device.',
};
