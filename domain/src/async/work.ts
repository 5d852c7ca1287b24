/**
 * A long calculation that pauses often. Whoever runs it decides what happens in the pauses, so the
 * server can answer other requests while the planner stays a pure function.
 */
export type Work<Result = void> = Generator<void, Result, void>;

export function withoutPausing<Result>(work: Work<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
