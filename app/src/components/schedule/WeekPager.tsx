import { addDays, type CalendarDate, isWithin, weekOf } from '@dutylane/domain/calendar/dates';
import { rangeLabel } from '@dutylane/domain/calendar/labels';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../../theme';
import { IconButton } from '../shared/IconButton';
import { Text } from '../shared/Text';
import { TextButton } from '../shared/TextButton';

/** The day to show after turning some weeks: today in this week, and Monday in any other. */
export function turnWeeks(date: CalendarDate, weeks: number, today: CalendarDate): CalendarDate {
  const week = weekOf(addDays(date, weeks * 7));
  return isWithin(today, week) ? today : week.from;
}

interface Props {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function WeekPager({ date, today, onChange }: Props): ReactElement {
  const week = weekOf(date);
  return (
    <View style={styles.pager}>
      <IconButton
        label="Previous week"
        icon="chevron-back"
        color={colors.onPrimary}
        onPress={() => onChange(turnWeeks(date, -1, today))}
      />
      <View style={styles.middle}>
        <Text
          variant="strong"
          color={colors.onPrimary}
          centered
          maxFontSizeMultiplier={1.3}
          style={layout.shrink}
        >
          {rangeLabel(week)}
        </Text>
        {!isWithin(today, week) && (
          <TextButton label="Go to today" color={colors.pale} onPress={() => onChange(today)} />
        )}
      </View>
      <IconButton
        label="Next week"
        icon="chevron-forward"
        color={colors.onPrimary}
        onPress={() => onChange(turnWeeks(date, 1, today))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { ...layout.row, gap: 0, marginHorizontal: -space.gap },
  middle: { ...layout.row, flex: 1, justifyContent: 'center' },
});
