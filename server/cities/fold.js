// Letters that Unicode doesn't decompose into a plain letter and a mark.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** A name without case, accents or punctuation: words of letters and digits, one space apart. */
export const foldName = (text) =>
  text
    .replace(/['`´‘’ʻʼʾʿ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}\p{Format}]/gu, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
