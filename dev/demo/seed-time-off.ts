import type { Page } from '@dutylane/domain/api/page';
import { addDays, type CalendarDate, weekdayOf, yearOf } from '@dutylane/domain/calendar/dates';
import type { TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { TimeOffType } from '@dutylane/domain/time-off/type';
import { type Demo, named } from './demo';
import { ALLOWANCES, HOLIDAY, REQUESTS } from './people-data';

const WEEKEND = [6, 0];

function addWorkdays(date: CalendarDate, workdays: number): CalendarDate {
  if (workdays === 0) return date;
  const next = addDays(date, 1);
  return addWorkdays(next, WEEKEND.includes(weekdayOf(next)) ? workdays : workdays - 1);
}

export async function seedHoliday({ admin, today }: Demo): Promise<void> {
  await admin.post('/holidays', { name: HOLIDAY.name, date: addWorkdays(today, HOLIDAY.workday) });
}

async function setAllowances({ admin, today }: Demo, typeIds: Map<string, string>): Promise<void> {
  const everyone = await admin.get<Page<{ uid: string }>>('/members');
  for (const { uid } of everyone.items) {
    for (const { type, hours } of ALLOWANCES) {
      const allowance = { typeId: named(typeIds, type), year: yearOf(today), hours };
      await admin.put(`/members/${uid}/allowance`, allowance);
    }
  }
}

async function fileRequests(
  { admin, clients, today }: Demo,
  typeIds: Map<string, string>,
): Promise<void> {
  for (const { by, type, workdays, decision, reason, ...details } of REQUESTS) {
    const [startDate, endDate] = workdays.map((count) => addWorkdays(today, count));
    const request = { ...details, typeId: named(typeIds, type), startDate, endDate };
    const { id } = await named(clients, by).post<TimeOffRequest>('/timeoff', request);
    if (decision) await admin.post(`/timeoff/${id}/${decision}`, { reason });
  }
}

export async function seedTimeOff(demo: Demo): Promise<void> {
  const types = await demo.admin.get<Page<TimeOffType>>('/timeoff/types');
  const typeIds = new Map(types.items.map((type) => [type.key, type.id]));
  await setAllowances(demo, typeIds);
  await fileRequests(demo, typeIds);
}
