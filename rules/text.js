// These come along with pasted text, and in a name they would turn the sentence around it backwards.
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE_START = /^[\s\p{Default_Ignorable_Code_Point}]+/u;

const oneLine = (text) => text.replace(DIRECTION_OVERRIDES, '').replace(INVISIBLE_START, '').replace(/\s+/g, ' ');

/** What is stored for typed text: composed accents, Unix line ends, no surrounding space. */
export function tidyText(text, { multiline = false } = {}) {
  return (multiline ? text.replace(/\r\n?/g, '\n') : oneLine(text)).normalize('NFC').trim();
}

/** The one way that the forms and the server count length: code points of the tidied text. */
export function textLength(text, options) {
  return [...tidyText(text, options)].length;
}

export function firstNameOf(name) {
  return name.split(' ', 1)[0];
}
