import { MINUTE_MS } from '@tonight/rules/durations';
import { LANGUAGE_NAMES } from '@tonight/rules/languages';
import { DRAFT_PACK, languagesOfPack, translationRoute } from '@tonight/rules/models';
import { PHRASES } from '@tonight/rules/phrases';

import { activeDownloads, downloadOffer } from './downloads';
import { cleanDraft, draftPrompt } from './draftText';
import { canDraft, filesForDrafts, loadDrafter, openDrafter } from './drafter';
import { LocalAIError, cancelled } from './errors';
import { canKeepFiles } from './files';
import { readingLanguage } from './languages';
import { absentFiles, bytesOf, changePacks, filesOf, readyPack, savedPacks } from './packs';
import { createRunner } from './runner';
import { canTranslate, openTranslator } from './translator';
import { fetchPacks } from '../../api/models';

const TRANSLATING = {
  runner: createRunner(openTranslator, { limitMs: MINUTE_MS }),
  possible: canTranslate,
  needed: (pack) => pack,
  unavailable: PHRASES.translationUnavailable,
};
const DRAFTING = {
  runner: createRunner(openDrafter, { limitMs: 3 * MINUTE_MS }),
  possible: canDraft,
  needed: filesForDrafts,
  unavailable: 'Written drafts are unavailable on this device.',
};

const unavailable = (task, details) => new LocalAIError('unavailable', task.unavailable, details);

/** Throws the offer to download what the device lacks of these packs, as the server has them now. */
async function requireFromServer(task, ids) {
  const offered = await fetchPacks().catch((cause) => {
    throw new LocalAIError('offline', "The model isn't on this device yet. Connect to download it.", { cause });
  });
  if (!ids.every((id) => offered[id])) throw unavailable(task);
  const packs = Object.fromEntries(ids.map((id) => [id, task.needed(offered[id])]));
  const bytes = bytesOf(await absentFiles(packs));
  if (bytes) throw new LocalAIError('model_missing', 'Model missing.', { offer: { id: ids.join(), packs, bytes } });
  await changePacks((saved) => ({ ...saved, ...packs }));
}

/** A failed engine may mean a damaged file, now deleted, or an engine from before an update. A download mends both. */
async function explainFailure(task, id, pack, cause) {
  const refusal = await requireFromServer(task, [id]).catch((error) => error);
  const mendable = refusal?.code === 'model_missing' || (refusal && (await absentFiles([pack])).length > 0);
  return mendable ? refusal : unavailable(task, { cause, retry: true });
}

/** Passes `input` through each pack's model in turn. */
async function perform(task, ids, input, options) {
  if (!canKeepFiles() || !task.possible()) throw unavailable(task);
  const ready = await Promise.all(ids.map(readyPack));
  const lacking = ids.filter((id, index) => !ready[index]);
  if (lacking.length) await requireFromServer(task, lacking);

  let output = input;
  for (const id of ids) {
    const pack = (await savedPacks())[id];
    output = await task.runner.run(pack, output, options).catch(async (cause) => {
      throw options?.signal?.aborted ? cancelled() : await explainFailure(task, id, pack, cause);
    });
  }
  return output;
}

/** Translation and drafts, on the device. No text given here is sent anywhere. Calls reject with a LocalAIError. */
export const LocalAI = {
  async translate(text, from, to) {
    const route = translationRoute(from, to ?? (await readingLanguage()));
    // The engine drops what has no words, such as a lone emoji.
    return (await perform(TRANSLATING, route, text.normalize('NFC'))) || text;
  },

  /** `onProgress` gets a rough share from 0 to 1. */
  async draft(profile, { lastIncomingText, signal, onProgress } = {}) {
    const prompt = draftPrompt(profile, lastIncomingText);
    const text = cleanDraft(await perform(DRAFTING, [DRAFT_PACK], prompt, { signal, onProgress }));
    if (!text) throw new LocalAIError('unavailable', 'The model wrote nothing usable this time.');
    return text;
  },

  /** Answers without the network. */
  hasDraftModel: async () => canKeepFiles() && Boolean(await readyPack(DRAFT_PACK)),

  /** Takes the `offer` of a 'model_missing' error. */
  async download(offer) {
    // The draft engine's code is fetched now as well, so that the first draft works offline.
    if (offer.packs[DRAFT_PACK]) loadDrafter().catch(() => {});
    await downloadOffer(offer);
  },

  /** The languages that are on the device or, if it can be reached, on the server. */
  async languages() {
    const packs = { ...(await savedPacks()), ...(await fetchPacks().catch(() => ({}))) };
    const found = Object.keys(packs).flatMap(languagesOfPack);
    return Object.keys(LANGUAGE_NAMES).filter((language) => found.includes(language));
  },

  async storedBytes() {
    const packs = await savedPacks();
    return bytesOf(filesOf(packs)) - bytesOf(await absentFiles(packs));
  },

  unload() {
    for (const { runner } of [TRANSLATING, DRAFTING]) runner.unload();
  },

  async removeDownloads() {
    for (const { cancel } of Object.values(activeDownloads.get())) cancel();
    LocalAI.unload();
    await changePacks(() => ({}));
  },
};
