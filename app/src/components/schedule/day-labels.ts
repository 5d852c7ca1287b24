import { type CalendarDate, WEEKDAYS_FROM_MONDAY } from '@dutylane/domain/calendar/dates';
import { dayLabel, shortDateLabel, weekdayLabel } from '@dutylane/domain/calendar/labels';

/** "Today, Jan 11" or "Tue, Jan 12" */
export function relativeDayLabel(date: CalendarDate, today: CalendarDate): string {
  return date === today ? `Today, ${shortDateLabel(date)}` : dayLabel(date);
}

/** "Mon–Fri", "Sun–Thu", "Sat, Sun" or "Every day" */
export function weekdaysLabel(weekdays: number[]): string {
  if (weekdays.length === 7) return 'Every day';
  const [first, ...otherRunStarts] = weekdays.filter(
    (weekday) => !weekdays.includes((weekday + 6) % 7),
  );
  if (first !== undefined && otherRunStarts.length === 0 && weekdays.length > 2) {
    return `${weekdayLabel(first)}–${weekdayLabel((first + weekdays.length - 1) % 7)}`;
  }
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday))
    .map(weekdayLabel)
    .join(', ');
}
