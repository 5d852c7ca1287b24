import { dayLabel } from '@dutylane/domain/calendar/labels';
import { healthOf } from '@dutylane/domain/schedule/coverage';
import { clockLabel } from '@dutylane/domain/schedule/timing';
import { countOf } from '@dutylane/domain/text/count-of';
import type { SlotImpact, UnruledDay } from '@dutylane/domain/time-off/review';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { coverageStatus, headcountStatus, needLabel } from '../schedule/statuses';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { type Status, StatusChip } from '../shared/StatusChip';
import { Text } from '../shared/Text';

const UNPLANNED: Status = { label: 'Not planned yet', tone: 'neutral', icon: 'time' };

/** How one slot stands with someone away. */
export function ImpactCard({
  slot,
  onFindCover,
}: {
  slot: SlotImpact;
  onFindCover?: () => void;
}): ReactElement {
  return (
    <Card>
      <View accessible style={layout.spread}>
        <View style={layout.shrink}>
          <Text variant="strong">{dayLabel(slot.date)}</Text>
          <Text variant="detail">
            {healthOf(slot) === 'gap' ? needLabel(slot) : clockLabel(slot)}
          </Text>
          {slot.couldCover !== null && (
            <Text variant="detail">{countOf(slot.couldCover, 'driver')} could cover</Text>
          )}
        </View>
        <StatusChip {...(slot.unplanned ? UNPLANNED : coverageStatus(slot))} />
      </View>
      {onFindCover && (
        <Button label="Find cover" icon="people" look="secondary" onPress={onFindCover} />
      )}
    </Card>
  );
}

export function UnruledDayCard({ date, drivers }: UnruledDay): ReactElement {
  return (
    <Card>
      <View accessible style={layout.spread}>
        <Text variant="strong">{dayLabel(date)}</Text>
        <StatusChip {...headcountStatus(drivers)} />
      </View>
    </Card>
  );
}
