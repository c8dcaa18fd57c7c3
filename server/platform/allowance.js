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
    const now = performance.now();
    if (now >= this.#refillAt) {
      this.#used = 0;
      this.#refillAt = now + this.#windowMs;
    }
    return ++this.#used <= this.#most;
  }
}
