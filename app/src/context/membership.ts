import type { Account } from '@dutylane/domain/accounts/account';
import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import type { Company } from '@dutylane/domain/team/company';
import type { Member } from '@dutylane/domain/team/member';
import { createContext } from 'react';
import { useProvided } from './use-provided';

/** Who is using the app, in which company, and when. `today` is the company's date. */
export interface Membership {
  account: Account;
  member: Member;
  company: Company;
  now: Date;
  today: CalendarDate;
}

export const MembershipContext = createContext<Membership | null>(null);

export function useMembership(): Membership {
  return useProvided(MembershipContext);
}
