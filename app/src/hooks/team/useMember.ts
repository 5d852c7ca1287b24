import { isWholeMember, type Member } from '@dutylane/domain/team/member';
import type { Shown } from '../../services/read';
import * as teamApi from '../../services/team';
import { mapReading, type Reading, useRead } from '../shared/useRead';

/** A member's whole record, which only an admin is given. */
export function useMember(uid: string | undefined): Reading<Shown<Member>> {
  return mapReading(useRead(teamApi.members), (page) =>
    page.items.filter(isWholeMember).find((member) => member.uid === uid),
  );
}
