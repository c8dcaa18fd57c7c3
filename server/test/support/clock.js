/** A clock that runs, and that a test can move. */
export function createTestClock(start) {
  let offset = 0;
  const clock = {
    now: () => new Date(Date.now() + offset),
    set: (instant) => void (offset = new Date(instant) - Date.now()),
    advance: (ms) => void (offset += ms),
  };
  if (start) clock.set(start);
  return clock;
}
