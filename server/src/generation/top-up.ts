import { dayLabel } from '@dutylane/domain/calendar/labels';
import { horizonOf } from '@dutylane/domain/planner/horizon';
import { planShifts } from '@dutylane/domain/planner/plan';
import type { ShortSlot } from '@dutylane/domain/schedule/rule';
import type { Slot } from '@dutylane/domain/schedule/slots';
import { countOf } from '@dutylane/domain/text/count-of';
import { lt } from 'drizzle-orm';
import { membersWith } from '../alerts/new-alert';
import type { LockedScope } from '../database/scope';
import { rules } from '../database/tables/schedule';
import { inSlices } from '../in-slices';
import { lastsUntil, loadRules } from '../schedule/slot-queries';
import { loadPlanning } from './load-planning';
import { markGenerated, saveDuties } from './save-plan';

async function tellAdmins(scope: LockedScope, shortSlots: ShortSlot[]): Promise<void> {
  const [first, ...others] = new Set(shortSlots.map((slot) => slot.date));
  if (!first) return;
  const andOthers = others.length > 0 ? ` and ${countOf(others.length, 'more day')}` : '';
  scope.alert({
    to: await membersWith(scope, 'schedule.manage'),
    title: 'Newly scheduled days are short of drivers',
    body: dayLabel(first) + andOthers,
    target: { type: 'day', id: first },
  });
}

/** Once a day, adds the new dates that keep every generated rule eight weeks ahead. */
export async function topUpSchedule(scope: LockedScope): Promise<void> {
  const due = await loadRules(
    scope,
    lastsUntil(scope.today),
    lt(rules.lastGeneratedOn, scope.today),
  );
  if (due.length === 0) return;
  const isNew = ({ rule, when }: Slot): boolean =>
    due.some(({ id }) => id === rule.id) && when.date > (rule.lastGeneratedThrough ?? '');

  // The whole last week is planned though only its first days are kept. Planned a day at a time,
  // those would use up the hours that the weekend needs.
  const { roster, exclusions, upcoming } = await loadPlanning(scope);
  const slots = upcoming.filter(isNew);
  const plan = await inSlices(planShifts({ roster, slots, laterSlots: [], exclusions }));

  const horizon = horizonOf(scope.today);
  const duties = plan.duties.filter((duty) => duty.when.date <= horizon);
  const shortSlots = plan.shortSlots.filter((slot) => slot.date <= horizon);
  // Drivers get no alert: it would wake them each night about a shift eight weeks away.
  await saveDuties(scope, duties);
  await markGenerated(scope, due, () => horizon);
  await tellAdmins(scope, shortSlots);
}
