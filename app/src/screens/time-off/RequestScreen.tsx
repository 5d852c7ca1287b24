import { can } from '@dutylane/domain/team/permissions';
import { LIVE_STATUSES, type TimeOffRequest } from '@dutylane/domain/time-off/request';
import type { ReactElement } from 'react';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { Screen } from '../../components/frames/Screen';
import { Scroll } from '../../components/frames/Scroll';
import { Button } from '../../components/shared/Button';
import { Notice } from '../../components/shared/Notice';
import { Text } from '../../components/shared/Text';
import { TextButton } from '../../components/shared/TextButton';
import { REQUEST_LOOKS } from '../../components/time-off/looks';
import { RequestCard } from '../../components/time-off/RequestCard';
import { useMembership } from '../../context/membership';
import { useChange } from '../../hooks/shared/useChange';
import { useRead } from '../../hooks/shared/useRead';
import { useNames } from '../../hooks/team/useNames';
import { useTypes } from '../../hooks/time-off/useTypes';
import type { ScreenProps } from '../../navigation/routes';
import type { Shown } from '../../services/read';
import * as timeOffApi from '../../services/time-off';
import { colors } from '../../theme';
import { Decision } from './Decision';
import { Review } from './Review';

function Summary({ request }: { request: Shown<TimeOffRequest> }): ReactElement {
  const { nameOf } = useNames();
  const type = useTypes().find(request.typeId);
  return (
    <RequestCard request={request} type={type} memberName={nameOf(request.driverUid)}>
      {!!request.note && (
        <Text variant="detail" color={colors.label}>
          {request.note}
        </Text>
      )}
      {request.queued && (
        <Notice tone="warning" text="Nobody has been told yet. If it is urgent, phone it in." />
      )}
      {!!request.decidedBy && (
        <Text variant="detail">
          {REQUEST_LOOKS[request.status].label} by {nameOf(request.decidedBy)}.
        </Text>
      )}
      {!!request.decisionReason && <Notice tone="bad" text={`Reason: ${request.decisionReason}`} />}
    </RequestCard>
  );
}

/** One request. An admin also sees what it does to the balance and the schedule, and decides it. */
export function RequestScreen({ route }: ScreenProps<'Request'>): ReactElement {
  const isAdmin = can(useMembership().member, 'timeOff.manage');
  const { data: request, failure } = useRead(timeOffApi.request(route.params.id));
  const makeChange = useChange();
  if (!request) return <NoDataScreen title="Time off" failure={failure} />;

  const isPending = request.status === 'pending';
  const isLive = LIVE_STATUSES.includes(request.status);
  const cancel = (): void =>
    makeChange(timeOffApi.cancelRequest(request), {
      confirm: {
        title: 'Cancel this request?',
        message: isPending
          ? 'It is withdrawn without a decision.'
          : 'The hours are returned. Cancelled shifts are not restored.',
        action: 'Cancel request',
        destructive: true,
      },
      savedMessage: 'Request cancelled.',
    });

  const isToDecide = isAdmin && isPending;
  const cancelButton = (isAdmin ? isLive : isPending) && (
    <Button label="Cancel request" look="danger" onPress={cancel} />
  );
  return (
    <Screen
      title={isToDecide ? 'Review request' : 'Time off'}
      headerEnd={isToDecide && <TextButton label="Cancel request" onPress={cancel} />}
      footer={isToDecide ? <Decision request={request} /> : cancelButton}
    >
      {isAdmin && isLive ? (
        <Review request={request} summary={<Summary request={request} />} />
      ) : (
        <Scroll>
          <Summary request={request} />
        </Scroll>
      )}
    </Screen>
  );
}
