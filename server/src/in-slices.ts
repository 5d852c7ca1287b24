import { setImmediate as nextTurnOfEventLoop } from 'node:timers/promises';
import type { Work } from '@dutylane/domain/async/work';

/** Another request waits this long for each of its queries, so it is kept very short. */
const SLICE_MS = 0.5;

/** Runs long work a little at a time, and lets the server answer others in between. */
export async function inSlices<Result>(work: Work<Result>): Promise<Result> {
  let sliceStart = performance.now();
  let step = work.next();
  while (!step.done) {
    if (performance.now() - sliceStart >= SLICE_MS) {
      await nextTurnOfEventLoop();
      sliceStart = performance.now();
    }
    step = work.next();
  }
  return step.value;
}
