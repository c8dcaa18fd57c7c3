import { z } from 'zod';

export const MOZILLA_REGISTRY =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

export const QWEN = {
  url: 'https://huggingface.co/Qwen/Qwen2.5-0.5B-Instruct-GGUF/resolve/9217f5db79a29953eb74d5343926648285ec7e67/qwen2.5-0.5b-instruct-q4_k_m.gguf',
  sha256: '74a4da8c9fdbcd15bd1f6d01d621410d31c6fc00986f5eb687824e7b93d7a9db',
};

// Best first for a phone. "Release Desktop" models are too large for one.
const STATUSES = ['Release Android', 'Release'];

const registrySchema = z.object({ baseUrl: z.url(), models: z.record(z.string(), z.array(z.unknown())) });
const published = z.object({ path: z.string(), uncompressedHash: z.string().optional() });
const releaseSchema = z.object({
  releaseStatus: z.enum(STATUSES),
  files: z
    .object({
      model: published.required(),
      lexicalShortlist: published,
      vocab: published.optional(),
      srcVocab: published.optional(),
      trgVocab: published.optional(),
    })
    .refine(({ vocab, srcVocab, trgVocab }) => vocab || (srcVocab && trgVocab)),
});

/** Gives a function from a direction, such as "es-en", to its files as `{ role: { url, sha256? } }`, or to nothing. */
export function translationSources(registry) {
  const { data } = registrySchema.safeParse(registry);
  if (!data) throw new Error("it isn't in the format of Mozilla's models.json");
  const sourceOf = ({ path, uncompressedHash }) => ({
    url: `${data.baseUrl.replace(/\/$/, '')}/${path}`,
    sha256: uncompressedHash?.toLowerCase(),
  });

  return (id) => {
    const releases = (data.models[id] ?? []).flatMap((entry) => releaseSchema.safeParse(entry).data ?? []);
    const best = STATUSES.flatMap((status) => releases.filter(({ releaseStatus }) => releaseStatus === status))[0];
    if (!best) return undefined;
    const { model, lexicalShortlist, vocab, srcVocab, trgVocab } = best.files;
    return {
      model: sourceOf(model),
      shortlist: sourceOf(lexicalShortlist),
      vocab: sourceOf(vocab ?? srcVocab),
      ...(!vocab && { targetVocab: sourceOf(trgVocab) }),
    };
  };
}
