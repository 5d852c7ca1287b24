/** The rows of each export, the headings first. */
import { type CalendarDate, type DateRange, isWithin } from '../calendar/dates';
import { roundedHours } from '../calendar/labels';
import { minutesOf, spanOfRecord } from '../calendar/span';
import { type Expense, EXPENSE_CATEGORY_NAMES } from '../fleet/expense';
import { plainAmount } from '../fleet/money';
import { type Vehicle, VEHICLE_STATUS_NAMES } from '../fleet/vehicle';
import { groupBy } from '../lists/group-by';
import { sumOf } from '../lists/sum-of';
import type { Shift } from '../schedule/shift';
import type { MemberName } from '../team/member';
import { compareNames } from '../text/compare-names';
import { hoursInYear, tidyHours } from '../time-off/balance';
import { hoursPerChargedDate } from '../time-off/charge';
import type { TimeOffRequest } from '../time-off/request';
import type { TimeOffType } from '../time-off/type';

type Cell = string | number | null | undefined;
export type Table = Cell[][];

function tableOf<Item>(items: Item[], columns: Record<string, (item: Item) => Cell>): Table {
  const cells = Object.values(columns);
  return [Object.keys(columns), ...items.map((item) => cells.map((cellOf) => cellOf(item)))];
}

export function vehiclesTable(fleet: Vehicle[]): Table {
  const byUnit = [...fleet].sort(
    (a, b) => compareNames(a.unitNumber, b.unitNumber) || a.status.localeCompare(b.status),
  );
  return tableOf(byUnit, {
    'Unit number': (vehicle) => vehicle.unitNumber,
    Plate: (vehicle) => vehicle.plate,
    'Make and model': (vehicle) => vehicle.makeModel,
    Year: (vehicle) => vehicle.year,
    'Registration expiry': (vehicle) => vehicle.registrationExpiry,
    'Next inspection': (vehicle) => vehicle.nextInspection,
    Status: (vehicle) => VEHICLE_STATUS_NAMES[vehicle.status],
  });
}

export function expensesTable(expenses: Expense[], fleet: Vehicle[]): Table {
  const units = new Map(fleet.map((vehicle) => [vehicle.id, vehicle.unitNumber]));
  return tableOf(expenses, {
    Date: (expense) => expense.date,
    'Unit number': (expense) => units.get(expense.vehicleId),
    Category: (expense) => EXPENSE_CATEGORY_NAMES[expense.category],
    Amount: (expense) => plainAmount(expense.amountCents),
    Currency: (expense) => expense.currency,
    Vendor: (expense) => expense.vendor,
  });
}

export interface TimeOffRecords {
  team: MemberName[];
  types: TimeOffType[];
  requests: TimeOffRequest[];
}

/** For one year, a request that crosses New Year shows only that year's hours. */
export function timeOffTable({ team, types, requests }: TimeOffRecords, year?: number): Table {
  const names = new Map(team.map((member) => [member.uid, member.displayName]));
  const typesById = new Map(types.map((type) => [type.id, type]));
  return tableOf(requests, {
    Member: (request) => names.get(request.driverUid),
    Type: (request) => typesById.get(request.typeId)?.name,
    Paid: (request) => (typesById.get(request.typeId)?.paid ? 'Yes' : 'No'),
    'Start date': (request) => request.startDate,
    'End date': (request) => request.endDate,
    'Start time': (request) => request.partialStart,
    Hours: (request) => (year ? tidyHours(hoursInYear(request, year)) : request.hours),
    Status: (request) => request.status,
    Note: (request) => request.note,
    'Decided by': (request) => request.decidedBy && names.get(request.decidedBy),
    Reason: (request) => request.decisionReason,
    'Member ID': (request) => request.driverUid,
  });
}

interface TimeEntry {
  uid: string;
  date: CalendarDate;
  kind: 'shift' | 'paid' | 'unpaid';
  minutes: number;
}

function shiftEntry(shift: Shift): TimeEntry {
  const minutes = minutesOf(spanOfRecord(shift));
  return { uid: shift.driverUid, date: shift.date, kind: 'shift', minutes };
}

function timeOffEntries(request: TimeOffRequest, types: TimeOffType[]): TimeEntry[] {
  const kind = types.find((type) => type.id === request.typeId)?.paid ? 'paid' : 'unpaid';
  const minutes = hoursPerChargedDate(request) * 60;
  return request.chargedDates.map((date) => ({ uid: request.driverUid, date, kind, minutes }));
}

function hoursOf(entries: TimeEntry[], kind: TimeEntry['kind']): number {
  return roundedHours(sumOf(entries, (entry) => (entry.kind === kind ? entry.minutes : 0)));
}

/** One row for each member and date with a scheduled shift or approved time off. */
export function hoursTable(range: DateRange, scheduled: Shift[], approved: TimeOffRecords): Table {
  const timeOff = approved.requests.flatMap((request) => timeOffEntries(request, approved.types));
  const entries = [...scheduled.map(shiftEntry), ...timeOff]
    .filter((entry) => isWithin(entry.date, range))
    .sort((a, b) => a.date.localeCompare(b.date));
  const entriesByMember = groupBy(entries, (entry) => entry.uid);

  const days = [...approved.team]
    .sort((a, b) => compareNames(a.displayName, b.displayName))
    .flatMap((member) => {
      const byDate = groupBy(entriesByMember.get(member.uid) ?? [], (entry) => entry.date);
      return [...byDate].map(([date, entries]) => ({ member, date, entries }));
    });
  return tableOf(days, {
    Member: (day) => day.member.displayName,
    Date: (day) => day.date,
    'Scheduled hours': (day) => hoursOf(day.entries, 'shift'),
    'Paid time off': (day) => hoursOf(day.entries, 'paid'),
    'Unpaid time off': (day) => hoursOf(day.entries, 'unpaid'),
    'Member ID': (day) => day.member.uid,
  });
}
