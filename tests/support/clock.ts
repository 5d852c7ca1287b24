/** Tuesday, June 1, 2027, at 10:00 in Chicago. */
export const TEST_NOW = '2027-06-01T15:00:00.000Z';

/** Stands still until a test sets it. */
export class TestClock {
  private time = new Date(TEST_NOW);

  now() {
    return this.time;
  }

  set(instant) {
    this.time = new Date(instant);
  }

  advance(ms) {
    this.set(this.time.getTime() + ms);
  }
}
