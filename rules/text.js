/** What is stored for typed text: composed accents, Unix line ends, no surrounding space. */
export function tidyText(text, { multiline = false } = {}) {
  const composed = text.normalize('NFC');
  return (multiline ? composed.replace(/\r\n?/g, '\n') : composed.replace(/\s+/g, ' ')).trim();
}

/** The one way that the forms and the server count length: code points of the tidied text. */
export function textLength(text, options) {
  return [...tidyText(text, options)].length;
}

export function firstNameOf(name) {
  return name.split(' ', 1)[0];
}
