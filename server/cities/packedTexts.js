// Many short texts as one string and its offsets, which takes a fifth of the memory of an array of strings.

export function packTexts(texts) {
  const starts = new Uint32Array(texts.length + 1);
  texts.forEach((text, at) => (starts[at + 1] = starts[at] + text.length));
  return { joined: texts.join(''), starts };
}

export const textAt = ({ joined, starts }, at) => joined.slice(starts[at], starts[at + 1]);
