import { whenAborted } from './errors';
import { startTranslatorPage } from './translatorPage';
import { createStore } from '../../utils/store';

/** What the hidden WebView should show, as `{ id, html, onLoad, onMessage, onGone }`, or null for no WebView. */
export const enginePage = createStore(null);

let pagesShown = 0;

export const canTranslate = () => true;

/** A phone's JavaScript engine has no WebAssembly, so the translator runs in a WebView. */
export function openTranslator(files, life) {
  function show(page) {
    const loaded = new Promise((onLoad) => {
      if (life.signal.aborted) return;
      enginePage.set({ ...page, id: ++pagesShown, onLoad, onGone: () => life.abort() });
      life.signal.addEventListener('abort', () => enginePage.set(null));
    });
    return Promise.race([loaded, whenAborted(life.signal)]);
  }
  return startTranslatorPage(files, show);
}
