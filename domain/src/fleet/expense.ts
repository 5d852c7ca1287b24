import * as yup from 'yup';
import * as field from '../api/fields';
import type { Page } from '../api/page';
import { pageQuerySchema } from '../api/queries';
import type { CalendarDate } from '../calendar/dates';

export const MAX_AMOUNT_CENTS = 100_000_000;

export const EXPENSE_CATEGORIES = [
  'repair',
  'fuel',
  'registration',
  'inspection',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export const EXPENSE_CATEGORY_NAMES: Record<ExpenseCategory, string> = {
  repair: 'Repair',
  fuel: 'Fuel',
  registration: 'Registration',
  inspection: 'Inspection',
  other: 'Other',
};

export interface Expense {
  id: string;
  companyId: string;
  vehicleId: string;
  date: CalendarDate;
  category: ExpenseCategory;
  amountCents: number;
  currency: string;
  vendor: string;
  issueId: string | null;
  version: number;
}

/** The sums cover everything that the query matches, on every page. */
export interface ExpensePage extends Page<Expense> {
  totalCents: number;
  /** Twelve sums, January first. */
  centsByMonth: number[];
}

export const amountCents = field
  .wholeNumber('Amount', 1, MAX_AMOUNT_CENTS)
  .min(1, 'The amount must be more than 0.')
  .max(MAX_AMOUNT_CENTS, 'The amount must be at most 1,000,000.00.')
  .typeError('Enter an amount such as 48.70 or 2,310.40.');

export const vendor = field.text('Vendor', 200);

const details = {
  vehicleId: field.id('Vehicle'),
  date: field.date('Date'),
  category: field.choice('Category', EXPENSE_CATEGORIES),
  amountCents,
  vendor,
  issueId: field.id('Issue').nullable(),
};

export const newExpenseSchema = yup.object({
  ...details,
  id: field.id('Id'),
  vehicleId: details.vehicleId.required('Choose the vehicle.'),
  date: details.date.required(),
  category: details.category.required(),
  amountCents: amountCents.required(),
});
export type NewExpense = yup.InferType<typeof newExpenseSchema>;

export const expenseEditSchema = yup.object({ ...details, version: field.version() });
export type ExpenseEdit = yup.InferType<typeof expenseEditSchema>;

export const expenseQuerySchema = pageQuerySchema.shape({
  vehicleId: field.id('Vehicle'),
  issueId: field.id('Issue'),
  year: field.year(),
});
export type ExpenseQuery = yup.InferType<typeof expenseQuerySchema>;
