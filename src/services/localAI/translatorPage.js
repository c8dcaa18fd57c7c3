import { createAsker } from './replies';

// The bridge carries only strings. A multiple of 4, so that each piece is whole base64.
const PIECE_CHARACTERS = 1_000_000;

// The page sees members' messages, so it may load nothing and reach nobody.
const POLICY = "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval'; base-uri 'none'; form-action 'none'";

// Source text, because a phone's JavaScript engine doesn't keep the source of functions.
const PAGE_BRIDGE = `
let files = {};
let translate;
const reply = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
const actions = {
  piece({ role, size, at, base64 }) {
    const bytes = (files[role] = files[role] || new Uint8Array(size));
    const piece = atob(base64);
    for (let index = 0; index < piece.length; index++) bytes[at + index] = piece.charCodeAt(index);
  },
  async load() {
    translate = await createTranslator(files);
    files = {};
  },
  translate: ({ text }) => translate(text),
};
window.receive = async (request) => {
  try {
    reply({ result: await actions[request.action](request) });
  } catch {
    reply({ failed: true });
  }
};`;

/**
 * Starts the engine in a page, and gives a function from a text to its translation. Each file has `size` and
 * `base64()`, and the script `text()`. `show({ html, onMessage })` resolves, once the page has loaded, to a function
 * that runs source text in it.
 */
export async function startTranslatorPage({ script, ...files }, show) {
  const source = (await script.text()).replace(/<\/script/gi, '<\\/script') + PAGE_BRIDGE;
  const html = `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${POLICY}"><body><script>${source}</script>`;

  let runInPage;
  const { ask, hear } = createAsker((request) => runInPage(`receive(${JSON.stringify(request)}); true;`));
  runInPage = await show({ html, onMessage: (data) => hear(JSON.parse(data)) });

  for (const [role, file] of Object.entries(files)) {
    const whole = await file.base64();
    for (let start = 0; start < whole.length; start += PIECE_CHARACTERS) {
      const base64 = whole.slice(start, start + PIECE_CHARACTERS);
      await ask({ action: 'piece', role, size: file.size, at: (start / 4) * 3, base64 });
    }
  }
  await ask({ action: 'load' });
  return (text) => ask({ action: 'translate', text });
}
