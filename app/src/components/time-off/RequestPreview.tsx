import { shiftLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import { absenceOf } from '@dutylane/domain/time-off/absence';
import { balanceChanges } from '@dutylane/domain/time-off/balance';
import { chargeFor } from '@dutylane/domain/time-off/charge';
import { shiftsTakenBy } from '@dutylane/domain/time-off/effect';
import type { RequestedTime } from '@dutylane/domain/time-off/request';
import type { RequestBasis } from '@dutylane/domain/time-off/review';
import type { TimeOffType } from '@dutylane/domain/time-off/type';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../shared/Card';
import { InfoRow } from '../shared/InfoRow';
import { Notice } from '../shared/Notice';
import { Text } from '../shared/Text';
import { BalanceChangeMeter } from './BalanceMeter';

const MOST_SHIFTS_LISTED = 15;

interface Props {
  request: RequestedTime & { driverUid: string };
  type: TimeOffType;
  basis: RequestBasis;
  timezone: string;
}

/** What a request would charge and cancel, worked out on the phone by the server's own rules. */
export function RequestPreview({ request, type, basis, timezone }: Props): ReactElement {
  const charge = chargeFor(request, basis);
  const shifts = shiftsTakenBy(absenceOf(request, timezone), basis.shifts);
  return (
    <Card>
      <InfoRow icon="hourglass" label="Hours to be charged" value={`${charge.hours} h`} />
      {balanceChanges(type, { ...request, ...charge }, basis).map((change) => (
        <BalanceChangeMeter key={change.after.year} change={change} type={type} />
      ))}
      {shifts.length > 0 && (
        <>
          <Notice
            tone="warning"
            text={`Overlaps ${countOf(shifts.length, 'shift')}, which approval cancels.`}
          />
          <View>
            {shifts.slice(0, MOST_SHIFTS_LISTED).map((shift) => (
              <Text key={shift.id} variant="detail">
                {shiftLabel(shift)}
              </Text>
            ))}
            {shifts.length > MOST_SHIFTS_LISTED && (
              <Text variant="detail">and {shifts.length - MOST_SHIFTS_LISTED} more</Text>
            )}
          </View>
        </>
      )}
    </Card>
  );
}
