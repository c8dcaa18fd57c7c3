import closeWithGrace from 'close-with-grace';

import { StartupProblem } from './platform/startupProblem.js';

const SHUTDOWN_MS = 15_000;

const LISTEN_PROBLEMS = {
  EADDRINUSE: 'is in use. Stop what uses it, or set another PORT',
  EACCES: "isn't allowed for this user. Set another PORT",
  EADDRNOTAVAIL: "isn't an address of this machine. Check HOST",
  ENOTFOUND: "isn't an address of this machine. Check HOST",
};

/** Runs the server that `build()` gives as this process: listens, prints the address and closes on a signal. */
export async function serve(build) {
  let app;
  try {
    app = await build();
    const { host, port } = app.settings;
    const address = await app.listen({ host, port, listenTextResolver: () => 'Listening' }).catch((error) => {
      const problem = LISTEN_PROBLEMS[error.code];
      throw problem ? new StartupProblem(`${host}:${port} ${problem}.`) : error;
    });
    closeWithGrace({ delay: SHUTDOWN_MS, logger: app.log }, async ({ err, signal }) => {
      if (err) app.log.fatal({ err }, 'Stopping after an unexpected error');
      else app.log.info({ signal }, 'Stopping');
      await app.close();
    });
    console.log(`Tonight is running at ${address}/app/`);
  } catch (error) {
    console.error(error instanceof StartupProblem ? error.message : error);
    await app?.close();
    process.exit(1);
  }
}
