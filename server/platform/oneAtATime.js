/** Gives a function that runs each `work` once the one before it has settled, and resolves as that work does. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
}
