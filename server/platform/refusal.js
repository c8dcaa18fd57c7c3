/** An answer of `{ code, message }` in place of a result. The message is a sentence for a person. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const invalid = (message, field) => new Refusal(400, 'invalid', message, { field });

/** Whatever a member may not see gets the same answer as what doesn't exist. */
export const notFound = (what) => new Refusal(404, 'not_found', `This ${what} isn't available.`);

export const tooFast = (message = "You're going too fast. Wait a minute, then try again.") =>
  new Refusal(429, 'too_fast', message);
