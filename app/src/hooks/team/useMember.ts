import { isWholeMember, type Member } from '@dutylane/domain/team/member';
import type { Shown } from '../../services/read';
import * as teamApi from '../../services/team';
import { useListed } from '../shared/useListed';
import { mapReading, type Reading } from '../shared/useRead';

/** A member's whole record, which only an admin is given. */
export function useMember(uid: string | undefined): Reading<Shown<Member>> {
  return mapReading(useListed(teamApi.members, uid), (member) =>
    isWholeMember(member) ? member : undefined,
  );
}
