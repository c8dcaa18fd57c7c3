import { existsSync, openAsBlob } from 'node:fs';
import { mkdir } from 'node:fs/promises';

import { DRAFT_PACK, PIVOT_LANGUAGE, translationRoute } from '@tonight/rules/models';

import { downloadInto, fetchFromPublisher } from './download.js';
import { fingerprint } from './fingerprint.js';
import { translationSources } from './publishers.js';
import { assertGguf, tryTranslation } from './trials.js';

const SAMPLE = 'Where shall we meet tonight?';

async function isIntact(folder, file) {
  const path = folder.pathOf(file);
  return existsSync(path) && (await fingerprint(await openAsBlob(path))).sha256 === file.sha256;
}

/** Downloads whatever of a pack is new or damaged. */
async function gather(folder, id, source, progress) {
  const known = (await folder.read())[id];
  const files = {};
  for (const [role, from] of Object.entries(source)) {
    const had = known?.files[role];
    const current = had && known.source[role].url === from.url && (from.sha256 ?? had.sha256) === had.sha256;
    if (current && (await isIntact(folder, had))) files[role] = had;
    else files[role] = await downloadInto(folder, from, progress(`${id} ${role}`));
  }
  return files;
}

/**
 * Fills the folder, and gives the number of packs that failed. A pack is listed only once it has passed its trial,
 * and one that fails leaves its earlier version in place.
 */
export async function fillFolder(folder, { languages, registryUrl, draft }, { say, complain, progress }) {
  await mkdir(folder.path, { recursive: true, mode: 0o700 });
  let failures = 0;
  const attempt = (name, work) =>
    work().catch((error) => {
      failures += 1;
      complain(`${name} failed: ${error.message}.`);
    });

  const add = (id, source, trial) =>
    attempt(id, async () => {
      if (!source) throw new Error('the registry has no released model for phones in this direction');
      const files = await gather(folder, id, source, progress);
      const result = await trial(files);
      await folder.list(id, { source, files });
      say(`${id} is ready${result ? `: ${result}` : '.'}`);
    });

  const sourceOf = await attempt('Reading the translation registry', async () =>
    translationSources(await (await fetchFromPublisher(registryUrl)).json()),
  );
  for (const language of sourceOf ? languages : []) {
    // There and back, so that the operator can judge a language without speaking it.
    let text = SAMPLE;
    for (const id of [...translationRoute(PIVOT_LANGUAGE, language), ...translationRoute(language, PIVOT_LANGUAGE)]) {
      await add(id, sourceOf(id), async (files) => {
        const given = text;
        text = await tryTranslation(folder, files, given);
        return `"${given}" → "${text}"`;
      });
    }
  }
  if (draft) await add(DRAFT_PACK, { model: draft }, (files) => assertGguf(folder, files));

  await folder.removeUnlisted();
  return failures;
}
