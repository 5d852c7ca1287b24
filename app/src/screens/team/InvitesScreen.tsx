import { spacedCode } from '@dutylane/domain/accounts/typed-code';
import { type Invite, INVITE_LIFE_DAYS, inviteStatus } from '@dutylane/domain/team/invite';
import { type Role, ROLE_NAMES, ROLES } from '@dutylane/domain/team/permissions';
import { type ReactElement, useState } from 'react';
import { OnlineButton } from '../../components/frames/OnlineButton';
import { RecordList } from '../../components/frames/RecordList';
import { Screen } from '../../components/frames/Screen';
import { FilterChips } from '../../components/shared/FilterChips';
import { Notice } from '../../components/shared/Notice';
import { RecordCard } from '../../components/shared/RecordCard';
import { QUEUED } from '../../components/shared/StatusChip';
import { INVITE_LOOKS, ROLE_ICONS } from '../../components/team/looks';
import { useMembership } from '../../context/membership';
import { useRead } from '../../hooks/shared/useRead';
import { useCreateInvite } from '../../hooks/team/useCreateInvite';
import { useNames } from '../../hooks/team/useNames';
import type { ScreenProps } from '../../navigation/routes';
import type { Shown } from '../../services/read';
import * as teamApi from '../../services/team';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_NAMES[role] })).reverse();

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>): ReactElement {
  const { now } = useMembership();
  const { nameOf } = useNames();
  const reading = useRead(teamApi.invites);
  const { busy, createInvite } = useCreateInvite();
  const [role, setRole] = useState<Role>('driver');

  function renderInvite(invite: Shown<Invite>): ReactElement {
    const personUid = invite.usedBy ?? invite.memberUid;
    return (
      <RecordCard
        icon={ROLE_ICONS[invite.role]}
        title={spacedCode(invite.code)}
        detail={[ROLE_NAMES[invite.role], personUid && nameOf(personUid)]
          .filter(Boolean)
          .join(' · ')}
        status={invite.queued ? QUEUED : INVITE_LOOKS[inviteStatus(invite, now)]}
        onPress={() => navigation.navigate('Invite', { id: invite.id })}
      />
    );
  }

  const footer = (
    <>
      <FilterChips options={ROLE_OPTIONS} value={role} onChange={setRole} />
      <OnlineButton
        what="Making an invite"
        label="Create invite"
        icon="add"
        busy={busy}
        onPress={() => createInvite({ role })}
      />
    </>
  );

  return (
    <Screen title="Invites" footer={footer}>
      <RecordList
        reading={reading}
        header={
          <Notice text="A code made here adds a new member. For someone already on the team, open their name and tap Invite." />
        }
        items={reading.data?.items}
        keyOf={(invite) => invite.id}
        renderItem={renderInvite}
        empty={{
          icon: 'mail-outline',
          title: 'No invites yet',
          text: `Pick a role and create one. Each code lets one person join, within ${INVITE_LIFE_DAYS} days.`,
        }}
      />
    </Screen>
  );
}
