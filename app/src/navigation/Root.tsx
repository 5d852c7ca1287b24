import type { Account } from '@dutylane/domain/accounts/account';
import { localDate } from '@dutylane/domain/calendar/zone';
import type { Company } from '@dutylane/domain/team/company';
import type { Member } from '@dutylane/domain/team/member';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';
import { NoData } from '../components/frames/NoData';
import { OceanBackdrop } from '../components/frames/OceanBackdrop';
import { AccountContext } from '../context/account';
import { MembershipContext } from '../context/membership';
import { useRuntime } from '../context/runtime';
import { useNow } from '../hooks/shared/useNow';
import { useSaved, useWatch } from '../hooks/shared/useRead';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { identity } from '../services/accounts';
import { MemberStack, SetupStack } from './stacks';

function InCompany({
  account,
  member,
  company,
}: {
  account: Account;
  member: Member;
  company: Company;
}): ReactElement {
  const now = useNow();
  const membership = useMemo(
    () => ({ account, member, company, now, today: localDate(now, company.timezone) }),
    [account, member, company, now],
  );
  return (
    <MembershipContext value={membership}>
      {/* A new role starts afresh, since the open screens may no longer be theirs. */}
      <MemberStack key={`${member.uid} ${member.role}`} />
    </MembershipContext>
  );
}

function SignedIn(): ReactElement {
  useWatch([identity.path]);
  const { data, failure } = useSaved(identity);
  if (!data) return <NoData failure={failure} />;

  const { account, member, company } = data;
  return member && company ? (
    <InCompany account={account} member={member} company={company} />
  ) : (
    <SetupStack />
  );
}

/** The session decides what the app shows: sign-in, Company Setup, or the company. */
export function Root(): ReactElement {
  const { account } = useStore(useRuntime().session.store);
  if (account === undefined) return <OceanBackdrop />;
  if (account === null) return <SignInScreen />;
  return (
    <AccountContext value={account}>
      <SignedIn />
    </AccountContext>
  );
}
