import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { HOUR_MS } from '@tonight/rules/durations';
import { DRAFT_PACK } from '@tonight/rules/models';
import { z } from 'zod';

import { drafterFiles, translatorFiles } from './engines.js';
import { fingerprint } from './fingerprint.js';
import { HASH_PATTERN, modelsFolder } from './folder.js';
import { notFound } from '../platform/refusal.js';

const DOWNLOADS = {
  name: 'model files',
  max: 100,
  windowMs: HOUR_MS,
  message: "That's a lot of downloads. Try again in an hour.",
};

const fileReply = z.object({ sha256: z.string(), bytes: z.int(), partHashes: z.array(z.string()) });
const catalogReply = z.object({ packs: z.record(z.string(), z.record(z.string(), fileReply)) });
const fileParams = z.object({ sha256: z.string().regex(HASH_PATTERN, "That isn't a model file's name.") });

async function readEngines() {
  const contents = new Map();
  async function listed(files) {
    const prints = {};
    for (const [role, bytes] of Object.entries(files)) {
      prints[role] = await fingerprint(new Blob([bytes]));
      contents.set(prints[role].sha256, bytes);
    }
    return prints;
  }
  return { contents, translator: await listed(await translatorFiles()), drafter: await listed(await drafterFiles()) };
}

export default async function modelRoutes(app) {
  const folder = modelsFolder(app.settings.dataDir);
  const sizeOf = (file) =>
    stat(folder.pathOf(file)).then(
      ({ size }) => size,
      () => null,
    );
  let reading;
  const engines = () => (reading ??= readEngines());

  app.get('/models', { schema: { response: { 200: catalogReply } } }, async () => {
    const packs = {};
    for (const [id, { files }] of Object.entries(await folder.read())) {
      const whole = await Promise.all(Object.values(files).map(async (file) => (await sizeOf(file)) === file.bytes));
      if (whole.includes(false)) continue;
      const { drafter, translator } = await engines();
      packs[id] = { ...(id === DRAFT_PACK ? drafter : translator), ...files };
    }
    return { packs };
  });

  app.get('/models/files/:sha256', { schema: { params: fileParams } }, async ({ member, params }, reply) => {
    await app.limit(DOWNLOADS, member.id);
    const size = await sizeOf(params);
    const body =
      size === null ? (await engines()).contents.get(params.sha256) : createReadStream(folder.pathOf(params));
    if (!body) throw notFound('model');
    return reply
      .type('application/octet-stream')
      .header('content-length', size ?? body.length)
      .send(body);
  });
}
