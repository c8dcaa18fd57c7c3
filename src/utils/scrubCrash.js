const KEPT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const KEPT_CONTEXTS = {
  os: ['name', 'version'],
  device: ['model', 'family'],
  react_native_context: ['js_engine', 'react_native_version'],
};

const only = (source, fields) => Object.fromEntries(fields.map((field) => [field, source?.[field]]));

function scrubException({ type, mechanism, stacktrace }) {
  // Sentry reads frames from the stack's text, where the lines of a long error message can pass for some.
  const frames = (stacktrace?.frames ?? [])
    .filter(({ filename, lineno }) => lineno && /\.(js|jsx|bundle|jsbundle|wasm)(\?|$)/.test(filename))
    .map((frame) => ({
      ...only(frame, ['function', 'lineno', 'colno', 'in_app']),
      filename: frame.filename.split('?')[0],
    }));
  return {
    type,
    value: '[removed]',
    mechanism: mechanism && only(mechanism, ['type', 'handled']),
    stacktrace: { frames },
  };
}

/**
 * Builds the event anew from the parts known to be safe: the error's kind, its place in the code, and versions.
 * An error's own message goes too, since engines and libraries quote their input in it.
 */
export function scrubCrash(event) {
  if (!event.exception?.values?.length) return null;
  const contexts = Object.entries(KEPT_CONTEXTS)
    .filter(([name]) => event.contexts?.[name])
    .map(([name, fields]) => [name, only(event.contexts[name], fields)]);
  return {
    ...only(event, KEPT_FIELDS),
    contexts: Object.fromEntries(contexts),
    exception: { values: event.exception.values.map(scrubException) },
  };
}
