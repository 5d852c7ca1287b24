/** The kinds of line in a day's card. */
import type { CalendarDate } from '@dutylane/domain/calendar/dates';
import { unitLabel, type Vehicle } from '@dutylane/domain/fleet/vehicle';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { hoursLabel, shiftLabel, type ShiftTimes } from '@dutylane/domain/schedule/timing';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../hooks/schedule/week-rows';
import type { Shown } from '../../services/read';
import { colors, layout, space } from '../../theme';
import type { Action } from '../shared/Button';
import { StatusChip, StatusChips } from '../shared/StatusChip';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';
import { TextButton } from '../shared/TextButton';
import { relativeDayLabel } from './day-labels';
import { coverageStatus, headcountStatus, shiftStatuses } from './statuses';

export function DayLine({ day, today }: { day: Day; today: CalendarDate }): ReactElement {
  const { date, worst, drivers, remark } = day;
  return (
    <View accessible role="heading" style={styles.day}>
      <View style={layout.shrink}>
        <Text variant="strong">{relativeDayLabel(date, today)}</Text>
        {!!remark && <Text variant="detail">{remark}</Text>}
      </View>
      {worst && <StatusChip {...coverageStatus(worst)} />}
      {!worst && drivers !== undefined && <StatusChip {...headcountStatus(drivers)} />}
    </View>
  );
}

/** The hours, then who or what. On a narrow phone the second drops under the first. */
function TimeAndWords({
  times,
  children,
}: {
  times: ShiftTimes;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.words}>
      <Text variant={children ? 'detail' : 'strong'}>{hoursLabel(times)}</Text>
      {children}
    </View>
  );
}

interface ShiftProps {
  shift: Shown<Shift>;
  /** Left out where every shift is the member's own. */
  driverName?: string;
  vehicle: Vehicle | undefined;
  vehicleWarning: string | undefined;
  onPress: () => void;
}

export function ShiftLine({
  shift,
  driverName,
  vehicle,
  vehicleWarning,
  onPress,
}: ShiftProps): ReactElement {
  const isCancelled = shift.status === 'cancelled';
  const unit = vehicle && !isCancelled ? unitLabel(vehicle) : undefined;
  return (
    <Tap style={styles.line} onPress={onPress}>
      <TimeAndWords times={shift}>
        {!!driverName && (
          <Text variant="strong" numberOfLines={2} style={isCancelled && styles.cancelled}>
            {driverName}
          </Text>
        )}
      </TimeAndWords>
      <View style={styles.end}>
        <StatusChips statuses={shiftStatuses(shift)} />
        {!!unit && !vehicleWarning && <Text variant="detail">{unit}</Text>}
        {!!unit && !!vehicleWarning && (
          <View aria-label={vehicleWarning} style={styles.flag}>
            <StatusChip label={unit} tone="bad" icon="warning" />
          </View>
        )}
      </View>
    </Tap>
  );
}

interface VacantProps {
  times: ShiftTimes;
  text: string;
  color: string;
  action: Action | undefined;
}

/** Time that wants a driver: a slot that is short, an open seat or an offered shift. */
export function VacantLine({ times, text, color, action }: VacantProps): ReactElement {
  return (
    <View style={styles.line}>
      <TimeAndWords times={times}>
        <Text variant="strong" color={color}>
          {text}
        </Text>
      </TimeAndWords>
      {action && <TextButton {...action} spokenLabel={`${action.label}: ${shiftLabel(times)}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { ...layout.spread, paddingVertical: 14 },
  line: {
    ...layout.row,
    gap: space.tight,
    minHeight: 48,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  words: {
    ...layout.spread,
    flex: 1,
    justifyContent: 'flex-start',
    rowGap: 0,
    paddingVertical: space.tight,
  },
  end: { alignItems: 'flex-end', gap: 2, maxWidth: '42%', paddingVertical: 4 },
  flag: { maxWidth: '100%' },
  cancelled: { color: colors.secondary, textDecorationLine: 'line-through' },
});
