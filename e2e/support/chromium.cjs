const { existsSync } = require('node:fs');
const path = require('node:path');

const onPath = ['chromium', 'chromium-browser', 'google-chrome']
  .flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)))
  .find((file) => existsSync(file));

/** With no Chromium on PATH and no CHROMIUM_PATH, Playwright looks for its own and says how to install it. */
exports.launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath,
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', '--use-fake-device-for-media-stream'],
};

exports.PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Europe/Lisbon',
};
