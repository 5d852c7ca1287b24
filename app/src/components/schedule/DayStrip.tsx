import { type CalendarDate, datesIn, weekdayOf, weekOf } from '@dutylane/domain/calendar/dates';
import { dayLabel, weekdayLabel } from '@dutylane/domain/calendar/labels';
import { healthOf, type SlotCoverage, worstSlot } from '@dutylane/domain/schedule/coverage';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../theme';
import { Icon } from '../shared/Icon';
import { Tap } from '../shared/Tap';
import { Text } from '../shared/Text';
import { HEALTH_LOOKS } from './statuses';

interface DayProps {
  date: CalendarDate;
  worst: SlotCoverage | undefined;
  selected: boolean;
  onPress: () => void;
}

function DayButton({ date, worst, selected, onPress }: DayProps): ReactElement {
  const look = worst && HEALTH_LOOKS[healthOf(worst)];
  const trouble = look && look.tone !== 'good' ? tones[look.tone] : undefined;
  const backgroundColor = selected ? colors.card : (trouble?.tint ?? colors.glass);
  const color = trouble?.text ?? (selected ? colors.deep : colors.onPrimary);
  return (
    <Tap
      aria-label={[dayLabel(date), look?.label].join(' ').trim()}
      aria-selected={selected}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.day, { backgroundColor }, selected && styles.selected]}>
        <Text variant="chip" color={color} maxFontSizeMultiplier={1.1}>
          {weekdayLabel(weekdayOf(date))}
        </Text>
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.2}>
          {Number(date.slice(-2))}
        </Text>
        <Icon
          name={look?.icon ?? 'remove'}
          size={14}
          color={selected && look ? tones[look.tone].text : color}
        />
      </View>
    </Tap>
  );
}

interface Props {
  date: CalendarDate;
  slots: SlotCoverage[];
  onSelect: (date: CalendarDate) => void;
}

/** The week at a glance, with how each day is covered. */
export function DayStrip({ date, slots, onSelect }: Props): ReactElement {
  return (
    <View style={styles.strip}>
      {datesIn(weekOf(date)).map((day) => (
        <DayButton
          key={day}
          date={day}
          worst={worstSlot(slots.filter((slot) => slot.date === day))}
          selected={day === date}
          onPress={() => onSelect(day)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets need more than the gutters leave on the narrowest phones.
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginHorizontal: -2,
    marginBottom: space.gap,
  },
  target: { flex: 1, paddingHorizontal: 2 },
  day: {
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.bright },
});
