import * as yup from 'yup';
import { daysBetween, isCalendarDate } from '../calendar/dates';
import * as field from './fields';

export const MAX_LIST_DAYS = 62;

/** For the last date of a range: not before the field `firstField`, nor too long after it. */
export function endsRange(
  firstField: string,
  maxDays = Infinity,
): yup.TestConfig<string | null | undefined> {
  return {
    name: 'range',
    test(last, context) {
      const first = (context.parent as Record<string, unknown>)[firstField];
      if (typeof first !== 'string' || !isCalendarDate(first)) return true;
      if (!last || !isCalendarDate(last)) return true;

      const days = daysBetween(first, last) + 1;
      if (days < 1) return context.createError({ message: '${path} is before the start.' });
      if (days <= maxDays) return true;
      return context.createError({ message: `That is ${days} days. The limit is ${maxDays}.` });
    },
  };
}

export const dateRangeSchema = yup.object({
  from: field.date('From').required(),
  to: field.date('To').required().test(endsRange('from', MAX_LIST_DAYS)),
});

export const pageQuerySchema = yup.object({ cursor: field.text('Cursor', 200) });
export type PageQuery = yup.InferType<typeof pageQuerySchema>;
