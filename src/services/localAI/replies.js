/** Pairs each request to an engine with its one reply, `{ result }` or `{ failed }`. Ask one thing at a time. */
export function createAsker(send) {
  let waiting;
  return {
    ask: (request) =>
      new Promise((resolve, reject) => {
        waiting = { resolve, reject };
        send(request);
      }),
    hear: ({ result, failed }) => (failed ? waiting.reject(new Error('The engine failed.')) : waiting.resolve(result)),
  };
}
