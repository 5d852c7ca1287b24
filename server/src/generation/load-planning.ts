import { datesToConsider } from '@dutylane/domain/planner/horizon';
import type { Exclusion } from '@dutylane/domain/planner/obstacles';
import type { Roster } from '@dutylane/domain/schedule/roster';
import type { Slot } from '@dutylane/domain/schedule/slots';
import { between } from 'drizzle-orm';
import { inCompany, type Scope } from '../database/scope';
import { slotExclusions } from '../database/tables/schedule';
import { loadRoster } from '../schedule/load-roster';

interface Planning {
  roster: Roster;
  exclusions: Exclusion[];
  /** Every rule's slots that have not started, to the end of the last week that is generated. */
  upcoming: Slot[];
}

export async function loadPlanning(scope: Scope): Promise<Planning> {
  const dates = datesToConsider(scope.today);
  const roster = await loadRoster(scope, dates);
  const exclusions = await scope.db
    .select()
    .from(slotExclusions)
    .where(inCompany(scope, slotExclusions, between(slotExclusions.date, scope.today, dates.to)));
  const upcoming = roster.slots.filter(
    ({ when }) => when.start > scope.now.getTime() && when.date <= dates.to,
  );
  return { roster, exclusions, upcoming };
}
