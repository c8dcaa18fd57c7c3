/* global startBergamot */
// A plain script, not a module: it runs in a browser's worker, in a phone's WebView and in the operator's check.
// Installed apps call `createTranslator` by name, so its arguments must stay as they are.

const MATRIX_ROUTINES = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

const DECODER_SETTINGS = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
alignment: soft
quiet: true
quiet-translation: true
max-length-break: 128
max-length-factor: 2.0
mini-batch-words: 1024
workspace: 128
`;

function startEngine(wasm) {
  return new Promise((resolve, reject) => {
    const engine = {
      // Its log can quote the text.
      print() {},
      printErr() {},
      onAbort: reject,
      onRuntimeInitialized: () => resolve(engine),
      instantiateWasm(imports, accept) {
        // Only Firefox has these built in, so the engine gets its own portable ones back.
        const routines = Object.entries(MATRIX_ROUTINES).map(([name, own]) => [
          name,
          (...args) => engine.asm[own](...args),
        ]);
        WebAssembly.instantiate(wasm, { ...imports, wasm_gemm: Object.fromEntries(routines) })
          .then(({ instance }) => accept(instance))
          .catch(reject);
        return {};
      },
    };
    startBergamot(engine);
  });
}

/** Takes each file as a Uint8Array, and gives a function from a text to its translation. */
globalThis.createTranslator = async ({ wasm, model, shortlist, vocab, targetVocab }) => {
  const engine = await startEngine(wasm);
  function aligned(bytes, alignment) {
    const memory = new engine.AlignedMemory(bytes.length, alignment);
    memory.getByteArrayView().set(bytes);
    return memory;
  }
  const vocabs = new engine.AlignedMemoryList();
  for (const bytes of [vocab, targetVocab]) if (bytes) vocabs.push_back(aligned(bytes, 64));
  const loaded = new engine.TranslationModel(
    DECODER_SETTINGS,
    aligned(model, 256),
    aligned(shortlist, 64),
    vocabs,
    null,
  );
  const service = new engine.BlockingService({ cacheSize: 0 });

  return (text) => {
    const [texts, options] = [new engine.VectorString(), new engine.VectorResponseOptions()];
    texts.push_back(text);
    options.push_back({ alignment: false, html: false, qualityScores: false });
    const replies = service.translate(loaded, texts, options);
    const reply = replies.get(0);
    const translation = reply.getTranslatedText();
    for (const held of [reply, replies, texts, options]) held.delete();
    return translation;
  };
};
