import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGE_NAMES } from '@tonight/rules/languages';
import { PIVOT_LANGUAGE } from '@tonight/rules/models';

const READING_KEY = 'tonight.readingLanguage';
const ENOUGH_ALONE = 40;
const CLOSE_SCORE = 0.85;

/**
 * Gives `{ language, sure }`; `language` is '' for a text with no clue. A short message says little, so the sender's
 * previous ones are read with it. People switch languages, so one that is long, or plainly in
 * another language, speaks for itself.
 */
export async function detectLanguage(text, context = []) {
  const { eld } = await import('eld/extrasmall');
  const alone = eld.detect(text);
  if (!alone.language && text.toLowerCase() === text.toUpperCase()) return { language: '', sure: false };
  const together = eld.detect([text, ...context].join('\n'));
  const scores = alone.getScores();
  const switched = (scores[together.language] ?? 0) < CLOSE_SCORE * scores[alone.language];
  const guess = alone.isReliable() && (switched || text.length >= ENOUGH_ALONE) ? alone : together;
  return { language: guess.language, sure: guess.isReliable() };
}

function deviceLanguage() {
  const [code] = (globalThis.navigator?.language ?? Intl.DateTimeFormat().resolvedOptions().locale).split('-');
  const language = { nb: 'no', nn: 'no', fil: 'tl' }[code] ?? code;
  return LANGUAGE_NAMES[language] ? language : PIVOT_LANGUAGE;
}

/** What translations are in: the reader's choice, else the device's language. */
export const readingLanguage = async () => (await AsyncStorage.getItem(READING_KEY)) ?? deviceLanguage();

export const chooseReadingLanguage = (language) => AsyncStorage.setItem(READING_KEY, language);
