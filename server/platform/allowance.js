/** Counts uses in a fixed window, in memory. */
export class Allowance {
  #most;
  #windowMs;
  #used = 0;
  #refillAt = 0;

  constructor(most, windowMs) {
    this.#most = most;
    this.#windowMs = windowMs;
  }

  /** False once the window's uses are spent. */
  take() {
    // The clock is read only at either end of a window, since it costs more than the rest.
    if (this.#used >= this.#most && performance.now() >= this.#refillAt) this.#used = 0;
    if (this.#used === 0) this.#refillAt = performance.now() + this.#windowMs;
    return ++this.#used <= this.#most;
  }
}
