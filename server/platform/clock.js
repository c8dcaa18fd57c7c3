/** The server's one clock. Tests pass another to `buildServer`. */
export const systemClock = { now: () => new Date() };
