const files = require.context('..', true, /\.background\.jsx$/);

/** The default export of each `components/<feature>/<Name>.background.jsx`, as `[file, Component]`. */
export const BACKGROUNDS = files.keys().map((file) => [file, files(file).default]);
