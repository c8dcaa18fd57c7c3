/** Browsers translate in a worker, which needs no view. */
export function EngineView() {
  return null;
}
