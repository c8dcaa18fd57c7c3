/** Runs `work` at once, but never two at a time nor within `gapMs` of the last. Calls meanwhile make one more run. */
export function paced(work, gapMs = 0) {
  let busy = false;
  let wanted = false;
  let timer;

  async function ask() {
    wanted = busy;
    if (busy) return;
    busy = true;
    await work();
    timer = setTimeout(() => {
      busy = false;
      if (wanted) ask();
    }, gapMs);
  }
  function stop() {
    clearTimeout(timer);
    busy = wanted = false;
  }
  return { ask, stop };
}
