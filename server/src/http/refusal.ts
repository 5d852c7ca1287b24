import { type Problem, type Violation, violation } from '@dutylane/domain/api/problem';

/** A request that the server turns down on purpose. Throwing one rolls back the transaction. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly violations: Violation[] = [],
  ) {
    super(message);
  }

  get problem(): Problem {
    return { code: this.code, message: this.message, violations: this.violations };
  }
}

export function invalid(violations: Violation[]): Refusal {
  return new Refusal(422, 'invalid', violations.map((each) => each.message).join(' '), violations);
}

export function invalidField(code: string, field: string | null, message: string): Refusal {
  return invalid([violation(code, field, message)]);
}

export function refuseIfAny(violations: Violation[]): void {
  if (violations.length > 0) throw invalid(violations);
}

export function notAllowed(message = 'Your role does not allow this.'): Refusal {
  return new Refusal(403, 'not_allowed', message);
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'not_found', `That ${what} was not found.`);
}

/** The record is no longer in the state that the request assumed. */
export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}
