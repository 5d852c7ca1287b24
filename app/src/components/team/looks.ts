import type { InviteStatus } from '@dutylane/domain/team/invite';
import { type Colleague, isWholeMember } from '@dutylane/domain/team/member';
import type { Role } from '@dutylane/domain/team/permissions';
import type { Shown } from '../../services/read';
import type { IconName } from '../shared/Icon';
import { QUEUED, type Status, type Statuses } from '../shared/StatusChip';

export const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield-checkmark',
  fleet: 'construct',
  driver: 'person',
};

export const INVITE_LOOKS: Record<InviteStatus, Status> = {
  open: { label: 'Open', tone: 'info', icon: 'mail-open' },
  used: { label: 'Used', tone: 'good', icon: 'checkmark-circle' },
  expired: { label: 'Expired', tone: 'neutral', icon: 'time' },
  revoked: { label: 'Revoked', tone: 'neutral', icon: 'close-circle' },
};

export function memberStatuses(member: Shown<Colleague>): Statuses {
  return [
    !member.active && { label: 'Deactivated', tone: 'neutral', icon: 'pause-circle' },
    member.queued && QUEUED,
    member.active &&
      isWholeMember(member) &&
      !member.accountId && { label: 'No account yet', tone: 'info', icon: 'person-add' },
  ];
}
