import { expect, it } from 'vitest';
import { inSlices } from './in-slices';

it('lets the event loop turn before long work is done', async () => {
  let hasTurned = false;
  setImmediate(() => (hasTurned = true));
  function* workUntilItTurns() {
    for (let step = 0; step < 10_000_000 && !hasTurned; step++) yield;
    return hasTurned;
  }

  expect(await inSlices(workUntilItTurns())).toBe(true);
});
