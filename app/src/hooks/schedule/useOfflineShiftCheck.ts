import { type Violation, violation } from '@dutylane/domain/api/problem';
import { checkLength } from '@dutylane/domain/schedule/checks';
import { Roster } from '@dutylane/domain/schedule/roster';
import { checkEdit, checkShift } from '@dutylane/domain/schedule/rulebook';
import type { NewShift, Shift } from '@dutylane/domain/schedule/shift';
import { timingOf } from '@dutylane/domain/schedule/timing';
import { can } from '@dutylane/domain/team/permissions';
import { absenceOf } from '@dutylane/domain/time-off/absence';
import { useMembership } from '../../context/membership';
import { useOnline } from '../../context/runtime';
import * as timeOffApi from '../../services/time-off';
import { useSaved } from '../shared/useRead';
import { useOwnShifts } from './useOwnShifts';

/**
 * With no signal, asks the rulebook about what the phone has saved, so a driver hears of a clash now
 * and not hours later. Online the server answers, since it knows of every violation.
 */
export function useOfflineShiftCheck(edited: Shift | undefined): (input: NewShift) => Violation[] {
  const {
    member,
    company: { timezone, minRestHours },
  } = useMembership();
  const online = useOnline();
  const { shifts = [] } = useOwnShifts();
  const requests = useSaved(timeOffApi.basis(member.uid)).data?.requests ?? [];

  return (input) => {
    if (online) return [];
    const when = timingOf(input, timezone);
    if (input.driverUid !== member.uid) {
      const badLength = checkLength(when);
      return badLength ? [violation('shift_length', 'endTime', badLength)] : [];
    }

    const absences = requests
      .filter(({ status }) => status === 'approved')
      .map((request) => absenceOf(request, timezone));
    const roster = new Roster({
      timezone,
      minRestHours,
      slots: [],
      drivers: [member],
      vehicles: [],
      shifts,
      absences,
    });
    const duty = { driverUid: member.uid, vehicleId: null, ruleId: null, when };
    const violations = edited ? checkEdit(edited, duty, roster) : checkShift(duty, roster);
    return violations.filter(({ overridable }) => !overridable || !can(member, 'schedule.manage'));
  };
}
