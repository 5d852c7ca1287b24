import { type CalendarDate, WEEKDAYS_FROM_MONDAY } from '@dutylane/domain/calendar/dates';
import { dayLabel, shortDateLabel, weekdayLabel } from '@dutylane/domain/calendar/labels';

/** "Today, Jan 11" or "Tue, Jan 12" */
export function relativeDayLabel(date: CalendarDate, today: CalendarDate): string {
  return date === today ? `Today, ${shortDateLabel(date)}` : dayLabel(date);
}

/** "Mon–Fri", "Sat, Sun" or "Every day" */
export function weekdaysLabel(weekdays: number[]): string {
  const inOrder = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
  const labels = inOrder.map(weekdayLabel);
  if (labels.length === 7) return 'Every day';
  const isOneRun = WEEKDAYS_FROM_MONDAY.join('').includes(inOrder.join(''));
  return isOneRun && labels.length > 2 ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
}
