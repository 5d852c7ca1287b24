import { yearOf } from '@dutylane/domain/calendar/dates';
import { can } from '@dutylane/domain/team/permissions';
import { useEffect } from 'react';
import { useAccountStores } from '../../context/account';
import { useMembership } from '../../context/membership';
import * as issuesApi from '../../services/issues';
import * as rulesApi from '../../services/rules';
import * as scheduleApi from '../../services/schedule';
import * as teamApi from '../../services/team';
import * as timeOffApi from '../../services/time-off';
import * as vehiclesApi from '../../services/vehicles';

/** Saves a member's own coming shifts and records, and all that the forms need, before they lose signal. */
export function useEssentials(): void {
  const { cache } = useAccountStores();
  const {
    member: { uid, role },
    today,
  } = useMembership();

  useEffect(() => {
    const reads = [
      scheduleApi.ownShifts(uid),
      teamApi.names,
      vehiclesApi.vehicles,
      rulesApi.holidays,
      issuesApi.issues({ reportedBy: uid }),
      issuesApi.issues({ resolved: false }),
      timeOffApi.types,
      timeOffApi.basis(uid),
      timeOffApi.balances(uid, yearOf(today)),
      // The year may turn while there is no signal.
      timeOffApi.balances(uid, yearOf(today) + 1),
      ...(can({ role }, 'team.view') ? [teamApi.members] : []),
      timeOffApi.requests({ status: 'pending' }),
      timeOffApi.requests({ status: 'history' }),
    ];
    cache.keepSaved(reads.map((read) => read.path));
  }, [cache, uid, role, today]);
}
