import { daysBetween, weekdayOf, weekOf } from '@dutylane/domain/calendar/dates';
import { roundedHours, shortDateLabel, weekdayLabel } from '@dutylane/domain/calendar/labels';
import { sharedMinutes, spanOfDates, spanOfRecord } from '@dutylane/domain/calendar/span';
import { unitLabel } from '@dutylane/domain/fleet/vehicle';
import { sumOf } from '@dutylane/domain/lists/sum-of';
import type { Shift } from '@dutylane/domain/schedule/shift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../context/membership';
import { useVehicles } from '../../hooks/fleet/useVehicles';
import { useOwnShifts } from '../../hooks/schedule/useOwnShifts';
import { colors, radius, space } from '../../theme';
import { Meter } from '../shared/Meter';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';

const ON_GRADIENT = { color: colors.onPrimary, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function startLabel({ date, startTime }: Shift, today: string): string {
  if (date === today) return `Today ${startTime}`;
  return `${daysBetween(today, date) < 7 ? weekdayLabel(weekdayOf(date)) : shortDateLabel(date)} ${startTime}`;
}

/** A driver's next shift and their hours this week. */
export function OwnFigures({
  onOpenShift,
}: {
  onOpenShift: (id: string) => void;
}): ReactElement | null {
  const { member, company, today } = useMembership();
  const { shifts, next } = useOwnShifts();
  const vehicle = useVehicles().find(next?.vehicleId);
  if (!shifts) return null;

  const thisWeek = spanOfDates(weekOf(today), company.timezone);
  const hours = roundedHours(
    sumOf(shifts, (shift) => sharedMinutes(spanOfRecord(shift), thisWeek)),
  );
  return (
    <View style={styles.figures}>
      <Tap disabled={!next} style={styles.figure} onPress={() => next && onOpenShift(next.id)}>
        <Text variant="chip" {...ON_GRADIENT}>
          Next shift
        </Text>
        <Text variant="heading" {...ON_GRADIENT}>
          {next ? startLabel(next, today) : 'None yet'}
        </Text>
        {vehicle && (
          <Text variant="chip" {...ON_GRADIENT}>
            {unitLabel(vehicle)}
          </Text>
        )}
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
    flexShrink: 1,
    justifyContent: 'flex-start',
    gap: 4,
    padding: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.glass,
  },
});
