// Sorted, packed keys read as a trie. A span is the keys `from` up to `to`, which share their first `depth` characters.

const ENDED = -1;
const ALPHABET_SIZE = 128;

export function openKeys({ joined, starts }) {
  const everyKey = { from: 0, to: starts.length - 1, depth: 0 };
  const codeAt = (key, depth) =>
    starts[key] + depth < starts[key + 1] ? joined.charCodeAt(starts[key] + depth) : ENDED;

  function firstAtLeast(code, from, to, depth) {
    while (from < to) {
      const middle = (from + to) >>> 1;
      if (codeAt(middle, depth) < code) from = middle + 1;
      else to = middle;
    }
    return from;
  }

  /** The keys of a span that go on with `text`. */
  function startingWith(text, { from, to, depth } = everyKey) {
    for (let at = 0; at < text.length && from < to; at++, depth++) {
      const code = text.charCodeAt(at);
      from = firstAtLeast(code, from, to, depth);
      to = firstAtLeast(code + 1, from, to, depth);
    }
    return { from, to, depth };
  }

  /** A span for each next character in the same alphabet as `typed`, which spares trying every Chinese one. */
  function branches({ from, to, depth }, typed) {
    const alphabet = typed.charCodeAt(0) & -ALPHABET_SIZE;
    const end = firstAtLeast(alphabet + ALPHABET_SIZE, from, to, depth);
    const spans = [];
    for (let key = firstAtLeast(alphabet, from, to, depth); key < end; key = spans.at(-1).to) {
      spans.push({ from: key, to: firstAtLeast(codeAt(key, depth) + 1, key, end, depth), depth: depth + 1 });
    }
    return spans;
  }

  /** The keys that start with `text` once a character is dropped, added or changed, or two are swapped. */
  function oneTypoFrom(text) {
    const spans = [];
    for (let at = 0, head = everyKey; at < text.length && head.from < head.to; head = startingWith(text[at++], head)) {
      const rest = text.slice(at + 1);
      spans.push(startingWith(rest, head));
      if (rest) spans.push(startingWith(rest[0] + text[at] + rest.slice(1), head));
      for (const branch of branches(head, text[at])) {
        spans.push(startingWith(rest, branch), startingWith(text[at] + rest, branch));
      }
    }
    return spans.filter(({ from, to }) => from < to);
  }

  return { startingWith, oneTypoFrom, endsAt: (key, depth) => codeAt(key, depth) === ENDED };
}
