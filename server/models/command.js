import { parseArgs } from 'node:util';

import { LANGUAGE_NAMES } from '@tonight/rules/languages';
import { PIVOT_LANGUAGE, megabytes } from '@tonight/rules/models';

import { fillFolder } from './fill.js';
import { HASH_PATTERN, modelsFolder } from './folder.js';
import { MOZILLA_REGISTRY, QWEN } from './publishers.js';
import { readSettings } from '../platform/settings.js';

const USUAL_LANGUAGES = ['es', 'fr', 'de', 'it', 'pt'];
const USAGE = `Downloads the models that members' devices translate and draft with, into DATA_DIR/models.

npm run models -- [languages] [options]
  languages             two-letter codes, each to and from English (default: ${USUAL_LANGUAGES.join(' ')})
  --no-drafts           leave out the draft model (491 MB)
  --registry URL        a mirror of Mozilla's models.json
  --draft-url URL       a mirror of the draft model, or another GGUF chat model
  --draft-sha256 HASH   that other model's SHA-256`;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean' },
      'no-drafts': { type: 'boolean' },
      registry: { type: 'string', default: MOZILLA_REGISTRY },
      'draft-url': { type: 'string', default: QWEN.url },
      'draft-sha256': { type: 'string', default: QWEN.sha256 },
    },
  });
  const named =
    positionals
      .join(' ')
      .toLowerCase()
      .match(/[^\s,]+/g) ?? USUAL_LANGUAGES;
  const unknown = named.find((code) => !Object.hasOwn(LANGUAGE_NAMES, code));
  if (unknown) throw new Error(`"${unknown}" isn't one of: ${Object.keys(LANGUAGE_NAMES).sort().join(' ')}.`);
  for (const option of ['registry', 'draft-url']) {
    if (!URL.canParse(values[option])) throw new Error(`--${option} must be an address like https://example.com/file.`);
  }
  const sha256 = values['draft-sha256'].toLowerCase();
  if (!HASH_PATTERN.test(sha256)) throw new Error('--draft-sha256 must be 64 hexadecimal digits.');
  return {
    help: values.help,
    languages: [...new Set(named)].filter((code) => code !== PIVOT_LANGUAGE),
    registryUrl: values.registry,
    draft: values['no-drafts'] ? undefined : { url: values['draft-url'], sha256 },
  };
}

/** A line for each tenth of a file, but no more than one for each 2 MB. */
function progress(name) {
  let next = 0;
  return (received, total) => {
    if (received < next && received !== total) return;
    next = received + Math.max(total / 10, 2e6);
    const share = total ? `${Math.floor((100 * received) / total)}% of ${megabytes(total)}` : megabytes(received);
    console.log(`  ${name}: ${share}`);
  };
}

async function main() {
  const wanted = readArguments();
  if (wanted.help) return console.log(USAGE);
  const folder = modelsFolder(readSettings({ DATA_DIR: process.env.DATA_DIR }).dataDir);
  const failures = await fillFolder(folder, wanted, { say: console.log, complain: console.error, progress });
  if (failures) throw new Error('Not everything was added. Running this again keeps what is ready and tries the rest.');
  console.log(`The models are in ${folder.path}. A running server offers them at once.`);
}

await main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
