import type { Shift } from '@dutylane/domain/schedule/shift';
import { can } from '@dutylane/domain/team/permissions';
import { absenceOf } from '@dutylane/domain/time-off/absence';
import { shiftsTakenBy } from '@dutylane/domain/time-off/effect';
import type { TimeOffRequest } from '@dutylane/domain/time-off/request';
import { useMembership } from '../../context/membership';
import * as timeOffApi from '../../services/time-off';
import { useRead } from '../shared/useRead';

/** The undecided request that would take this shift. Only its driver and the admins can know of one. */
export function usePendingRequest(shift: Shift): TimeOffRequest | undefined {
  const { member, company } = useMembership();
  const mayKnow = shift.driverUid === member.uid || can(member, 'timeOff.manage');
  const { data } = useRead(mayKnow ? timeOffApi.basis(shift.driverUid) : null);
  return data?.requests.find(
    (request) =>
      request.status === 'pending' &&
      shiftsTakenBy(absenceOf(request, company.timezone), [shift]).length > 0,
  );
}
