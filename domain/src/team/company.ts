import * as yup from 'yup';
import * as field from '../api/fields';
import { isTimezone } from '../calendar/zone';

export interface Company {
  id: string;
  name: string;
  timezone: string;
  currency: string;
  reminderLeadDays: number;
  minRestHours: number;
  createdAt: string;
  version: number;
}

const name = field.filledText('Company name', 100);
const timezone = field
  .text('Timezone', 64)
  .test(
    'timezone',
    'Choose a timezone such as America/Chicago.',
    (value) => value === undefined || isTimezone(value),
  );
const currency = field
  .text('Currency', 3)
  .matches(/^[A-Z]{3}$/, 'Currency must be three capital letters, such as USD.');

export const newCompanySchema = yup.object({
  id: field.id('Id'),
  name: name.required(),
  timezone: timezone.required(),
  currency,
});
export type NewCompany = yup.InferType<typeof newCompanySchema>;

export const companyEditSchema = yup.object({
  name,
  timezone,
  currency,
  reminderLeadDays: field.wholeNumber('First reminder', 1, 365),
  minRestHours: field.hours('Rest between shifts', 0, 24),
  version: field.version(),
});
export type CompanyEdit = yup.InferType<typeof companyEditSchema>;

/** Deleting a company takes its name, typed out. */
export const companyDeletionSchema = yup.object({ companyName: name.required() });
export type CompanyDeletion = yup.InferType<typeof companyDeletionSchema>;
