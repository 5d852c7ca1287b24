import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import type { Vehicle } from '@dutylane/domain/fleet/vehicle';
import type { Member } from '@dutylane/domain/team/member';
import type { ApiClient } from '../api-client';

/** Both maps are keyed by name. Only those who have an account have a client. */
export interface Team {
  members: Map<string, Member>;
  clients: Map<string, ApiClient>;
}

/** What the first steps of the seed made, for the later ones to build on. */
export interface Demo extends Team {
  admin: ApiClient;
  /** Keyed by unit number. */
  vehicles: Map<string, Vehicle>;
  now: Date;
  today: CalendarDate;
}

/** Finds what a data table refers to by name. */
export function named<Value>(values: Map<string, Value>, name: string): Value {
  const value = values.get(name);
  if (!value) throw new Error(`The demo has nothing named ${name}.`);
  return value;
}
