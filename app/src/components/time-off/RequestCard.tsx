import { yearOf } from '@dutylane/domain/calendar/dates';
import { requestedTimeLabel, type TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { TimeOffType } from '@dutylane/domain/time-off/type';
import type { ReactElement, ReactNode } from 'react';
import { useMembership } from '../../context/membership';
import type { Shown } from '../../services/read';
import { RecordCard } from '../shared/RecordCard';
import { QUEUED } from '../shared/StatusChip';
import { REQUEST_LOOKS, TYPE_ICONS } from './looks';

interface Props {
  request: Shown<TimeOffRequest>;
  type: TimeOffType | undefined;
  /** Left out where every request is the member's own. */
  memberName?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function RequestCard({ request, type, memberName, onPress, children }: Props): ReactElement {
  const { today } = useMembership();
  const typeName = type?.name ?? 'Time off';
  const year = yearOf(request.startDate);
  const needsYear = year !== yearOf(today) && year === yearOf(request.endDate);
  const when = [requestedTimeLabel(request), needsYear && year].filter(Boolean).join(', ');
  const what = [memberName && typeName, `${request.hours}\u00a0h`].filter(Boolean).join(' · ');
  return (
    <RecordCard
      icon={TYPE_ICONS[type?.key ?? 'other']}
      title={memberName ?? typeName}
      detail={`${when}\n${what}`}
      status={request.queued ? QUEUED : REQUEST_LOOKS[request.status]}
      onPress={onPress}
    >
      {children}
    </RecordCard>
  );
}
