import { daysBetween, weekdayOf, weekOf } from '@dutylane/domain/calendar/dates';
import { roundedHours, shortDateLabel, weekdayLabel } from '@dutylane/domain/calendar/labels';
import { sharedMinutes, spanOfDates, spanOfRecord } from '@dutylane/domain/calendar/span';
import { troubleOn } from '@dutylane/domain/dispatch/attention';
import { unitLabel, type Vehicle } from '@dutylane/domain/fleet/vehicle';
import { sumOf } from '@dutylane/domain/lists/sum-of';
import { hasStarted, type Shift } from '@dutylane/domain/schedule/shift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../context/membership';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useOwnShifts } from '../../hooks/schedule/useOwnShifts';
import { colors, layout, radius, space } from '../../theme';
import { Meter } from '../shared/Meter';
import { StatusChips } from '../shared/StatusChip';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';

const ON_GRADIENT = { color: colors.onPrimary, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function startLabel(shift: Shift | undefined, today: string): string {
  if (!shift) return 'None yet';
  const { date, startTime } = shift;
  if (date === today) return `Today ${startTime}`;
  return `${daysBetween(today, date) < 7 ? weekdayLabel(weekdayOf(date)) : shortDateLabel(date)} ${startTime}`;
}

function VehicleLine({ vehicle, date }: { vehicle: Vehicle; date: string }): ReactElement {
  const label = unitLabel(vehicle);
  if (troubleOn(date, vehicle))
    return <StatusChips statuses={[{ label, tone: 'bad', icon: 'warning' }]} />;
  return (
    <Text variant="chip" ellipsizeMode="middle" {...ON_GRADIENT}>
      {label}
    </Text>
  );
}

/** A driver's next shift and their hours this week. */
export function OwnFigures({
  onOpenShift,
}: {
  onOpenShift: (id: string) => void;
}): ReactElement | null {
  const { member, company, now, today } = useMembership();
  const { shifts, next } = useOwnShifts();
  const vehicle = useVehicles().find(next?.vehicleId);
  if (!shifts) return null;

  const thisWeek = spanOfDates(weekOf(today), company.timezone);
  const hours = roundedHours(
    sumOf(shifts, (shift) => sharedMinutes(spanOfRecord(shift), thisWeek)),
  );
  const isOnShift = next && hasStarted(next, now);
  return (
    <View style={styles.figures}>
      <Tap
        disabled={!next}
        style={[styles.figure, layout.shrink]}
        onPress={() => next && onOpenShift(next.id)}
      >
        <Text variant="chip" {...ON_GRADIENT}>
          {isOnShift ? 'On shift' : 'Next shift'}
        </Text>
        <Text variant="heading" {...ON_GRADIENT}>
          {isOnShift ? `Until ${next.endTime}` : startLabel(next, today)}
        </Text>
        {next && vehicle && <VehicleLine vehicle={vehicle} date={next.date} />}
      </Tap>
      <View accessible style={styles.figure}>
        <Text variant="chip" {...ON_GRADIENT}>
          This week
        </Text>
        <Text variant="heading" {...ON_GRADIENT}>
          {hours} of {member.maxHoursPerWeek} h
        </Text>
        <Meter
          value={hours}
          max={member.maxHoursPerWeek}
          color={colors.pale}
          trackColor={colors.glass}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.tight, marginTop: space.tight },
  figure: {
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: 4,
    padding: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.glass,
  },
});
