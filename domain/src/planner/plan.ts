/** The planner's steps, in order. docs/planner.md tells the same story in words. */
import type { Work } from '../async/work';
import type { Duty, Roster } from '../schedule/roster';
import type { ShortSlot } from '../schedule/rule';
import type { Slot } from '../schedule/slots';
import { approachMaximums } from './approach-maximums';
import { fillByChains } from './chains';
import { Draft } from './draft';
import { evenOutHours } from './even-hours';
import { fillWithFreeDrivers, maximumOf, minimumOf } from './fill';
import { groupsSharingDrivers } from './groups';
import { meetMinimums } from './meet-minimums';
import { type Exclusion, Obstacles } from './obstacles';
import { findShortSlots } from './short-slots';
import { giveFirstDrivers, spreadShortage } from './spread-shortage';
import { skipsSomeoneEveryWeek, takeTurns } from './take-turns';
import { giveUsualVehicles } from './usual-vehicles';

export interface PlanRequest {
  /** Holds every member of the company. The plan's duties are added to it. */
  roster: Roster;
  /** The roster's slots to fill, earliest first. */
  slots: Slot[];
  /** Slots to be filled another time. Drivers whom their minimums need get no optional seat. */
  laterSlots: Slot[];
  exclusions: Exclusion[];
}

export interface Plan {
  /** The shifts to create, earliest first. */
  duties: Duty[];
  shortSlots: ShortSlot[];
}

function* clear(draft: Draft, slots: Slot[]): Work {
  for (const slot of slots) {
    draft.clear(slot);
    yield;
  }
}

/** Only a `finished` round-robin is the whole plan. An `uneven` one stays in the draft, as a start. */
type RoundRobinOutcome = 'several_rules' | 'missed_a_minimum' | 'uneven' | 'finished';

/** A lone rule starts as round-robin, unless that costs a minimum. */
function* tryRoundRobin(draft: Draft, { slots, laterSlots }: PlanRequest): Work<RoundRobinOutcome> {
  const [rule, ...otherRules] = new Set(slots.map((slot) => slot.rule));
  if (!rule || otherRules.length > 0) return 'several_rules';

  const skippedTurns = yield* takeTurns(draft, rule, slots);
  yield* fillWithFreeDrivers(draft, laterSlots, minimumOf);
  const allSlots = [...slots, ...laterSlots];
  if (allSlots.some((slot) => draft.canGrow(slot, minimumOf(slot)))) {
    yield* clear(draft, allSlots);
    return 'missed_a_minimum';
  }
  // A top-up's few dates may not include the weekday on which a driver loses their turn.
  return skippedTurns > 0 || skipsSomeoneEveryWeek(rule, draft.roster) ? 'uneven' : 'finished';
}

/** The later slots that the daily top-up will fill, with whatever hours this plan leaves it. */
function slotsLeftToTopUp({ slots, laterSlots }: PlanRequest): Slot[] {
  const askedFor = new Set(slots.map((slot) => slot.rule));
  return laterSlots.filter(
    ({ rule, when }) =>
      askedFor.has(rule) ||
      (rule.lastGeneratedThrough !== null && when.date > rule.lastGeneratedThrough),
  );
}

function* fillInOrderOfImportance(
  draft: Draft,
  { slots, laterSlots }: PlanRequest,
  topUpSlots: Slot[],
): Work {
  yield* meetMinimums(draft, slots);
  yield* spreadShortage(draft, slots);
  yield* giveFirstDrivers(draft, topUpSlots);
  yield* fillWithFreeDrivers(draft, laterSlots, minimumOf);
  yield* fillByChains(draft, laterSlots, minimumOf);
  yield* approachMaximums(draft, slots);
  yield* evenOutHours(draft, slots);

  // Moving drivers about may have freed someone for a seat that nobody could take before.
  yield* spreadShortage(draft, slots);
  yield* fillWithFreeDrivers(draft, slots, minimumOf);
  yield* fillWithFreeDrivers(draft, slots, maximumOf);
}

function* draftOnce(request: PlanRequest, obstacles: Obstacles): Work<Duty[]> {
  const { roster, laterSlots } = request;
  const draft = new Draft(roster);
  for (const slot of [...request.slots, ...laterSlots]) {
    draft.open(slot, obstacles);
    yield;
  }
  const slots = request.slots.filter((slot) => draft.canGrow(slot, maximumOf(slot)));
  if (slots.length === 0) return [];

  const remaining = { ...request, slots };
  const roundRobin = yield* tryRoundRobin(draft, remaining);
  if (roundRobin !== 'finished') {
    yield* fillInOrderOfImportance(draft, remaining, slotsLeftToTopUp(request));
  }
  yield* clear(draft, laterSlots);
  return slots.flatMap((slot) => draft.seatsIn(slot)).map((seat) => seat.duty);
}

/**
 * A new draft may keep other drivers for the later slots, and so free someone. Drafting until that
 * stops leaves nothing for a second Generate to add.
 */
function* draftUntilDone(request: PlanRequest, obstacles: Obstacles): Work<Duty[]> {
  let duties: Duty[] = [];
  let added: Duty[];
  do {
    added = yield* draftOnce(request, obstacles);
    duties = duties.concat(added);
  } while (added.length > 0 && request.laterSlots.length > 0);
  return duties;
}

/** Fills empty seats, and moves no saved shift. The same request always gives the same plan. */
export function* planShifts(request: PlanRequest): Work<Plan> {
  const { roster, slots, laterSlots, exclusions } = request;
  const obstacles = new Obstacles(roster, exclusions);
  const rules = new Set([...slots, ...laterSlots].map((slot) => slot.rule));

  let duties: Duty[] = [];
  for (const group of groupsSharingDrivers(rules)) {
    const isInGroup = (slot: Slot): boolean => group.has(slot.rule);
    const part = {
      ...request,
      slots: slots.filter(isInGroup),
      laterSlots: laterSlots.filter(isInGroup),
    };
    duties = duties.concat(yield* draftUntilDone(part, obstacles));
  }

  duties.sort((a, b) => a.when.start - b.when.start);
  return {
    duties: yield* giveUsualVehicles(duties, roster),
    shortSlots: yield* findShortSlots(slots, roster, obstacles),
  };
}
