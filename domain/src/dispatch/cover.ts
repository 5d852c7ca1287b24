import * as yup from 'yup';
import * as field from '../api/fields';
import { violation } from '../api/problem';
import { type CalendarDate, HOUR_MS, MINUTE_MS, mondayOf } from '../calendar/dates';
import { roundedHours } from '../calendar/labels';
import { type Span, spanOfRecord } from '../calendar/span';
import { checkTimeOff, MIN_SHIFT_HOURS } from '../schedule/checks';
import type { Gap, SlotCoverage } from '../schedule/coverage';
import type { Duty, Roster } from '../schedule/roster';
import { checkShift, type ShiftRuleCode, type ShiftViolation } from '../schedule/rulebook';
import { hasEnded } from '../schedule/shift';
import type { Slot } from '../schedule/slots';
import { type ShiftTimes, timingOfSpan } from '../schedule/timing';
import { compareNames } from '../text/compare-names';

/**
 * A stand-in fills time that somebody left empty, so they add nobody to the road. But whoever
 * worked the rest of the slot still holds a seat in it, and that must not block the cover.
 */
const WAIVED_FOR_COVER: ShiftRuleCode[] = ['max_drivers'];

/** The shift that a stand-in would work. */
export interface Vacancy extends Pick<Duty, 'ruleId' | 'when'> {
  /** The date of the slot or shift that it is part of. After midnight, that is the day before. */
  workDate: CalendarDate;
}

export interface Candidate {
  uid: string;
  displayName: string;
  phone: string;
  /** Whether they are one of the rule's own drivers. */
  onRule: boolean;
  hoursThatWeek: number;
  maxHoursPerWeek: number;
}

export interface Candidates {
  available: Candidate[];
  unavailable: (Candidate & { reasons: string[] })[];
}

export interface CoverOptions extends Candidates {
  slot: SlotCoverage;
  /** The gap to fill and the shift that fills it. Both are null once the slot needs nobody. */
  gap: Gap | null;
  shift: ShiftTimes | null;
}

/** The first stretch below the minimum that is not over yet. */
export function nextGap(slot: SlotCoverage, now: Date): Gap | undefined {
  return slot.gaps.find((gap) => !hasEnded(gap, now));
}

/** Cover starts no earlier than now, and lasts at least as long as the shortest shift. */
export function vacancyFor(
  uncovered: Span & { workDate: CalendarDate },
  slot: Slot | undefined,
  now: Date,
  timezone: string,
): Vacancy {
  const start = Math.max(uncovered.start, Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS);
  const end = Math.max(uncovered.end, start + MIN_SHIFT_HOURS * HOUR_MS);
  const isWholeSlot = slot?.when.start === start && slot.when.end === end;
  return {
    ruleId: isWholeSlot ? slot.rule.id : null,
    when: timingOfSpan({ start, end }, timezone),
    workDate: uncovered.workDate,
  };
}

export function vacancyIn(gap: Gap, slot: Slot, now: Date, timezone: string): Vacancy {
  return vacancyFor({ ...spanOfRecord(gap), workDate: slot.when.date }, slot, now, timezone);
}

export function dutyFilling({ ruleId, when }: Vacancy, driverUid: string): Duty {
  return { driverUid, vehicleId: null, ruleId, when };
}

/** Every rule that keeps this member from standing in. */
export function checkCover(driverUid: string, vacancy: Vacancy, roster: Roster): ShiftViolation[] {
  const duty = dutyFilling(vacancy, driverUid);
  const violations = checkShift(duty, roster).filter(
    ({ code }) => !WAIVED_FOR_COVER.includes(code),
  );
  if (violations.length > 0 || vacancy.workDate === duty.when.date) return violations;

  // Whoever has a night off is still off once it passes midnight.
  const timeOff = checkTimeOff({ ...duty, when: { ...duty.when, date: vacancy.workDate } }, roster);
  return timeOff ? [violation('time_off', 'date', timeOff)] : [];
}

export function countAvailable(vacancy: Vacancy, roster: Roster, absentUid: string): number {
  const others = [...roster.drivers.keys()].filter((uid) => uid !== absentUid);
  return others.filter((uid) => checkCover(uid, vacancy, roster).length === 0).length;
}

/** Splits the active members by the rulebook: the rule's own drivers first, then the fewest hours. */
export function candidatesFor(
  vacancy: Vacancy,
  roster: Roster,
  context: { slot: Slot | undefined; absentUid?: string },
): Candidates {
  const ruleDrivers = new Set(context.slot?.rule.driverUids);
  const monday = mondayOf(vacancy.when.date);
  const ranked = [...roster.drivers.values()]
    .filter((driver) => driver.active && driver.uid !== context.absentUid)
    .map(({ uid, displayName, phone, minutesByWeek, maxHoursPerWeek }) => ({
      uid,
      displayName,
      phone,
      onRule: ruleDrivers.has(uid),
      hoursThatWeek: roundedHours(minutesByWeek.get(monday) ?? 0),
      maxHoursPerWeek,
    }))
    .sort(
      (a, b) =>
        Number(b.onRule) - Number(a.onRule) ||
        a.hoursThatWeek - b.hoursThatWeek ||
        compareNames(a.displayName, b.displayName),
    );

  const candidates: Candidates = { available: [], unavailable: [] };
  for (const candidate of ranked) {
    const reasons = checkCover(candidate.uid, vacancy, roster).map(({ message }) => message);
    if (reasons.length === 0) candidates.available.push(candidate);
    else candidates.unavailable.push({ reasons, ...candidate });
  }
  return candidates;
}

export const slotKeySchema = yup.object({
  ruleId: field.id('Rule').required(),
  date: field.date('Date').required(),
});

/** `startTime` and `endTime` are those of the gap that was shown, so a changed gap is noticed. */
export const coverSchema = slotKeySchema.shape({
  driverUid: field.id('Driver').required(),
  startTime: field.time('Start time').required(),
  endTime: field.time('End time').required(),
});
export type Cover = yup.InferType<typeof coverSchema>;
