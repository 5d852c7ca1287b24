import type { RequestStatus } from '@dutylane/domain/time-off/request';
import type { TypeKey } from '@dutylane/domain/time-off/type';
import type { IconName } from '../shared/Icon';
import type { Status } from '../shared/StatusChip';

export const TYPE_ICONS: Record<TypeKey, IconName> = {
  vacation: 'sunny',
  sick: 'medkit',
  personal: 'person',
  other: 'calendar',
};

export const REQUEST_LOOKS: Record<RequestStatus, Status> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  approved: { label: 'Approved', tone: 'good', icon: 'checkmark-circle' },
  denied: { label: 'Denied', tone: 'bad', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'remove-circle' },
};
