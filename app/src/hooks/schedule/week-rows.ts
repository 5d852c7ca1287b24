import {
  type CalendarDate,
  type DateRange,
  datesIn,
  isWithin,
} from '@dutylane/domain/calendar/dates';
import type { Opening } from '@dutylane/domain/dispatch/openings';
import { groupBy } from '@dutylane/domain/lists/group-by';
import {
  type CoveragePage,
  healthOf,
  type SlotCoverage,
  worstSlot,
} from '@dutylane/domain/schedule/coverage';
import type { Holiday } from '@dutylane/domain/schedule/holiday';
import type { Shift } from '@dutylane/domain/schedule/shift';
import type { MemberName } from '@dutylane/domain/team/member';
import { datesOf, type TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { Shown } from '../../services/read';

export interface Day {
  date: CalendarDate;
  worst: SlotCoverage | undefined;
  /** Undefined while the week's coverage is not saved. */
  drivers: number | undefined;
  /** A holiday's name, or that the member has time off. */
  remark: string | undefined;
}

/** One line of a day's card. The week is a flat list of these, so only those in view are drawn. */
export type WeekRow = { key: string; endsDay?: boolean } & (
  | { kind: 'day'; day: Day }
  | { kind: 'need'; slot: SlotCoverage }
  | { kind: 'shift'; shift: Shown<Shift> }
  | { kind: 'opening'; opening: Opening }
);

export interface WeekFacts {
  week: DateRange;
  shifts: Shown<Shift>[];
  coverage: CoveragePage | undefined;
  /** Whether each slot that lacks drivers gets a line of its own. */
  showsNeeds: boolean;
  openings?: Opening[];
  holidays?: Holiday[];
  ownRequests?: TimeOffRequest[];
  /** In order of name. */
  people: MemberName[];
}

function openingKey(opening: Opening): string {
  return opening.kind === 'offer'
    ? `offer ${opening.shiftId}`
    : `seat ${opening.ruleId} ${opening.date}`;
}

/** Scheduled before cancelled, then by start, then by the driver's name. */
function shiftOrder(people: MemberName[]): (a: Shift, b: Shift) => number {
  const ranks = new Map(people.map((person, rank) => [person.uid, rank]));
  return (a, b) => {
    if (a.status !== b.status) return a.status === 'scheduled' ? -1 : 1;
    if (a.start !== b.start) return a.start < b.start ? -1 : 1;
    return (ranks.get(a.driverUid) ?? 0) - (ranks.get(b.driverUid) ?? 0);
  };
}

/** Of cancelled shifts, only those lost to time off explain a hole. A queued cancellation shows until it is sent. */
function isWorthShowing(shift: Shown<Shift>): boolean {
  return shift.status === 'scheduled' || shift.cancelReason === 'time_off' || shift.queued === true;
}

function remarkOn(date: CalendarDate, { holidays, ownRequests }: WeekFacts): string | undefined {
  const isOff = ownRequests?.some(
    (request) => request.status === 'approved' && isWithin(date, datesOf(request)),
  );
  return (
    holidays?.find((holiday) => holiday.date === date)?.name ??
    (isOff ? 'Your time off' : undefined)
  );
}

export function weekRows(facts: WeekFacts): WeekRow[] {
  const { week, shifts, coverage, showsNeeds, openings = [], people } = facts;
  const shiftsByDate = groupBy(shifts.filter(isWorthShowing), (shift) => shift.date);
  const inOrder = shiftOrder(people);

  return datesIn(week).flatMap((date) => {
    const slots = coverage?.items.filter((slot) => slot.date === date) ?? [];
    const day = {
      date,
      worst: worstSlot(slots),
      drivers: coverage && (coverage.driversByDate[date] ?? 0),
      remark: remarkOn(date, facts),
    };
    const rows: WeekRow[] = [
      { kind: 'day', key: date, day },
      ...slots
        .filter((slot) => showsNeeds && healthOf(slot) !== 'healthy')
        .map((slot): WeekRow => ({ kind: 'need', key: `need ${slot.ruleId} ${date}`, slot })),
      ...(shiftsByDate.get(date) ?? [])
        .sort(inOrder)
        .map((shift): WeekRow => ({ kind: 'shift', key: shift.id, shift })),
      ...openings
        .filter((opening) => opening.date === date)
        .map((opening): WeekRow => ({ kind: 'opening', key: openingKey(opening), opening })),
    ];
    const last = rows.at(-1);
    if (last) last.endsDay = true;
    return rows;
  });
}
