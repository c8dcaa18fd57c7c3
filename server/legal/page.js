const STYLE = `
  :root { color-scheme: light dark; background: light-dark(#f8fafc, #0f0f0f); color: light-dark(#1e293b, #ffffff); }
  body { max-width: 36rem; margin: auto; padding: 1.25rem; font: 1rem/1.55 system-ui, sans-serif; }
  h1 { font-size: 2.25rem; font-weight: 900; line-height: 1.1; letter-spacing: -0.04em; }
  h2 { margin: 1.75rem 0 0; font-size: 1.2rem; }
  a { color: light-dark(#7c3aed, #bb86fc); }
  nav { display: flex; flex-wrap: wrap; column-gap: 1.25rem; margin-top: 2rem; border-top: 1px solid GrayText; }
  nav a { padding: 0.65rem 0; }`;

const escaped = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.codePointAt(0)};`);

/** A paragraph is plain text, or a list of texts and `{ text, href }` links. */
function inline(part) {
  if (Array.isArray(part)) return part.map(inline).join('');
  return part.href ? `<a href="${escaped(part.href)}">${escaped(part.text)}</a>` : escaped(part);
}

function section([heading, paragraphs]) {
  return `<h2>${escaped(heading)}</h2>${paragraphs.map((paragraph) => `<p>${inline(paragraph)}</p>`).join('')}`;
}

/** `sections` maps each heading to its paragraphs. `links` go at the foot. */
export function renderPage({ title, sections, links }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(title)} · Tonight</title>
<style>${STYLE}</style>
</head>
<body>
<main><h1>${escaped(title)}</h1>${Object.entries(sections).map(section).join('\n')}</main>
<nav aria-label="More">${inline(links)}</nav>
</body>
</html>`;
}
