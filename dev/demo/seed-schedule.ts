import type { Page } from '@dutylane/domain/api/page';
import { addDays, datesIn, mondayOf, weekdayOf } from '@dutylane/domain/calendar/dates';
import { instantAt } from '@dutylane/domain/calendar/zone';
import type { Rule } from '@dutylane/domain/schedule/rule';
import type { Shift } from '@dutylane/domain/schedule/shift';
import type { Member } from '@dutylane/domain/team/member';
import { type Demo, named } from './demo';
import { COMPANY, RULES } from './people-data';

const SATURDAY = 6;

/** Generate plans only the future, so the shifts that have already started are entered by hand. */
async function addPastShifts(
  { admin, now, today }: Demo,
  rule: Rule,
  crew: Member[],
): Promise<void> {
  const { startTime, endTime } = rule;
  const dates = datesIn({ from: rule.validFrom, to: today })
    .filter((date) => rule.weekdays.includes(weekdayOf(date)))
    .filter((date) => instantAt(date, startTime, COMPANY.timezone) <= now.getTime());

  const queue = [...crew];
  for (const date of dates) {
    const onDuty = queue.splice(0, rule.maxDrivers);
    queue.push(...onDuty);
    for (const { uid: driverUid, usualVehicleId: vehicleId } of onDuty) {
      await admin.post('/shifts', { date, startTime, endTime, driverUid, vehicleId });
    }
  }
}

export async function seedShifts(demo: Demo): Promise<void> {
  const validFrom = addDays(mondayOf(demo.today), -7);
  for (const { drivers, ...details } of RULES) {
    const crew = drivers.map((name) => named(demo.members, name));
    const driverUids = crew.map((member) => member.uid);
    const rule = await demo.admin.post<Rule>('/rules', { ...details, driverUids, validFrom });
    await addPastShifts(demo, rule, crew);
  }
  await demo.admin.post('/rules/generate');
}

/** The demo driver is free on Saturdays, so they may take this shift. */
export async function offerSaturdayShift({ members, clients, today }: Demo): Promise<void> {
  const nextWeek = `from=${addDays(today, 1)}&to=${addDays(today, 7)}`;
  for (const [name, client] of clients) {
    const { uid } = named(members, name);
    const { items } = await client.get<Page<Shift>>(`/shifts?${nextWeek}&driverUid=${uid}`);
    const shift = items.find(({ date }) => weekdayOf(date) === SATURDAY);
    if (shift) {
      await client.post(`/shifts/${shift.id}/offer`);
      return;
    }
  }
}
