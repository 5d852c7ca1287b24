import { violation } from '../api/problem';
import type { CalendarDate } from '../calendar/dates';
import {
  EXPENSE_CATEGORY_NAMES as NAMES,
  type ExpenseCategory,
  newExpenseSchema,
} from '../fleet/expense';
import { amountCell, choiceCell, dateCell, formCell } from './cells';
import { columnNeeded, type FileFormat, namesFrom } from './format';
import type { ImportQuestion } from './import';
import { unitNumberField } from './vehicle-file';

export interface ExpenseValues {
  date: CalendarDate;
  unitNumber?: string;
  /** In cents. */
  amount: number;
  category?: ExpenseCategory;
  vendor?: string;
  currency?: string;
  reference?: string;
}

const PURCHASE = ['transaction', 'trans', 'tran', 'txn', 'purchase', 'invoice', 'receipt'];

const VEHICLE_NEEDED: ImportQuestion = violation(
  'vehicle_needed',
  'vehicleId',
  'No column was found for the unit number. Choose one, or the vehicle that the whole file is for.',
);

export const expenseFile: FileFormat<ExpenseValues> = {
  fields: {
    date: {
      label: 'Date',
      names: [
        'date',
        ...namesFrom([...PURCHASE, 'expense', 'service', 'post', 'posted'], ['date']),
      ],
      read: dateCell,
      required: true,
    },
    unitNumber: unitNumberField,
    amount: {
      label: 'Amount',
      // A fuel card's net cost is what was paid, after discounts.
      names: [
        'net cost',
        ...namesFrom(['total'], ['amount', 'cost', 'price', '']),
        ...['amount', 'amt', 'amount paid', 'cost', 'net amount', 'total fuel cost', 'price'],
      ],
      read: amountCell,
      required: true,
    },
    category: {
      label: 'Category',
      names: ['category', 'expense category', 'expense type', 'cat', 'type'],
      read: choiceCell<ExpenseCategory>({
        repair: [NAMES.repair, 'repairs', 'maintenance', 'service', 'parts', 'tires', 'tyres'],
        fuel: [NAMES.fuel, 'diesel', 'gas', 'gasoline', 'petrol', 'unleaded', 'charging'],
        registration: [NAMES.registration, 'reg', 'tags'],
        inspection: [NAMES.inspection, 'insp', 'mot'],
        other: [NAMES.other, 'misc', 'toll', 'tolls', 'parking', 'insurance', 'wash'],
      }),
    },
    vendor: {
      label: 'Vendor',
      names: namesFrom(
        ['vendor', 'merchant', 'supplier', 'payee', 'shop', 'station'],
        ['name', ''],
      ),
      read: formCell(newExpenseSchema, 'vendor'),
    },
    currency: { label: 'Currency', names: ['currency'], read: (text) => text.toUpperCase() },
    reference: {
      label: 'Transaction number',
      names: namesFrom(PURCHASE, ['id', 'number']),
      // Opening and saving a file in a spreadsheet drops the zeros.
      read: (text) => text.replace(/^0+/, ''),
    },
  },
  questions: (has, { vehicleId }) => [
    ...(has('date') ? [] : [columnNeeded('date', 'date')]),
    ...(has('amount') ? [] : [columnNeeded('amount', 'amount')]),
    ...(has('unitNumber') || vehicleId ? [] : [VEHICLE_NEEDED]),
  ],
};
