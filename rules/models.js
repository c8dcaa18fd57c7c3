/** Every translation model goes to or from this language. */
export const PIVOT_LANGUAGE = 'en';
export const DRAFT_PACK = 'draft';

/** A model's file is hashed in parts of this size, so that a phone can check it without holding all of it. */
export const PART_BYTES = 8_000_000;

/** The packs that take a text from one language to another, in order. A pack is a model's files with its engine's. */
export function translationRoute(from, to) {
  if (from === to) return [];
  if (from === PIVOT_LANGUAGE || to === PIVOT_LANGUAGE) return [`${from}-${to}`];
  return [`${from}-${PIVOT_LANGUAGE}`, `${PIVOT_LANGUAGE}-${to}`];
}

export const languagesOfPack = (id) => (id === DRAFT_PACK ? [] : id.split('-'));

export const megabytes = (bytes) => `${Math.max(1, Math.round(bytes / 1e6))} MB`;
