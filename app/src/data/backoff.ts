const FIRST_MS = 500;
const LONGEST_MS = 20_000;

/** Pauses that double, with jitter so that a factory's phones do not all return in the same instant. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  retry(work: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(work, Math.min(LONGEST_MS, FIRST_MS * 2 ** this.failures) * (0.5 + Math.random() / 2));
    this.failures += 1;
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failures = 0;
  }
}
