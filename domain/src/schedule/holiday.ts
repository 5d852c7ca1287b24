import * as yup from 'yup';
import * as field from '../api/fields';
import type { CalendarDate } from '../calendar/dates';

export interface Holiday {
  id: string;
  companyId: string;
  date: CalendarDate;
  name: string;
}

export const newHolidaySchema = yup.object({
  id: field.id('Id'),
  date: field.date('Date').required(),
  name: field.text('Name', 100).required(),
});
export type NewHoliday = yup.InferType<typeof newHolidaySchema>;
