import { violation } from '../api/problem';
import type { CalendarDate } from '../calendar/dates';
import {
  EXPENSE_CATEGORY_NAMES as NAMES,
  type ExpenseCategory,
  newExpenseSchema,
} from '../fleet/expense';
import {
  type Amount,
  amountCell,
  choiceCell,
  dateCell,
  formCell,
  unlessPlaceholder,
  Unreadable,
} from './cells';
import {
  type ColumnClues,
  columnNeeded,
  type FileFormat,
  mostOf,
  namesFrom,
  onlyIf,
} from './format';
import type { ImportQuestion } from './import';
import { unitNumberField } from './vehicle-file';

export interface ExpenseValues {
  date: CalendarDate;
  unitNumber?: string;
  amount: Amount;
  category?: ExpenseCategory;
  vendor?: string;
  currency?: string;
  reference?: string;
}

const PURCHASE = ['transaction', 'trans', 'tran', 'txn', 'purchase', 'invoice', 'receipt'];
const MONEY = ['amount', 'amt', 'cost'];
const QUANTITY_OR_TOTAL =
  /qty|quantity|gallon|lit(re|er)|volume|kwh|total|amount|amt|cost|paid|^(gals?|l|ltrs?|units)$/;

const VEHICLE_NEEDED: ImportQuestion = violation(
  'vehicle_needed',
  'vehicleId',
  'No column was found for the unit number. Choose one, or the vehicle that the whole file is for.',
);

const categoryCell = choiceCell<ExpenseCategory>({
  repair: [
    NAMES.repair,
    'repairs',
    'maintenance',
    'service',
    'oil change',
    'parts',
    'tires',
    'tyres',
  ],
  fuel: [NAMES.fuel, 'diesel', 'gas', 'gasoline', 'petrol', 'unleaded', 'charging'],
  registration: [NAMES.registration, 'reg', 'tags'],
  inspection: [NAMES.inspection, 'insp', 'mot'],
  other: [NAMES.other, 'misc', 'toll', 'tolls', 'parking', 'insurance', 'wash'],
});

function holdsCategories({ texts }: ColumnClues): boolean {
  return mostOf(texts, (text) => !(categoryCell(text, null) instanceof Unreadable));
}

/** Beside either, "Price" is that of one gallon or one part. */
function hasNoQuantityOrTotal({ headingKeys }: ColumnClues): boolean {
  return !headingKeys.some((key) => QUANTITY_OR_TOTAL.test(key));
}

export const expenseFile: FileFormat<ExpenseValues> = {
  fields: {
    date: {
      label: 'Date',
      names: [
        'date',
        ...namesFrom([...PURCHASE, 'expense', 'service', 'post', 'posted'], ['date']),
      ],
      read: dateCell,
      holds: 'dates',
      required: true,
    },
    unitNumber: unitNumberField,
    amount: {
      label: 'Amount',
      // A fuel card's net cost is what was paid, after discounts.
      names: [
        'net cost',
        ...namesFrom(['total'], [...MONEY, 'price', 'paid', 'charge', 'due', '']),
        ...namesFrom([...MONEY, 'price', 'grand', 'line', 'invoice'], ['total']),
        ...namesFrom(['total', ...MONEY], ['(incl. tax)', '(incl. VAT)', '(inc. VAT)']),
        ...['amount', 'amt', 'amount paid', 'total fuel cost', 'fuel cost', 'cost', 'net amount'],
        ...onlyIf(hasNoQuantityOrTotal, ['price']),
      ],
      read: amountCell,
      holds: 'amounts',
      required: true,
    },
    category: {
      label: 'Category',
      names: [
        'category',
        'expense category',
        'expense type',
        'cat',
        ...onlyIf(holdsCategories, ['type']),
      ],
      read: categoryCell,
    },
    vendor: {
      label: 'Vendor',
      names: namesFrom(
        ['vendor', 'merchant', 'supplier', 'payee', 'shop', 'station'],
        ['name', ''],
      ),
      read: formCell(newExpenseSchema, 'vendor'),
      holds: 'words',
    },
    currency: { label: 'Currency', names: ['currency'], read: unlessPlaceholder((text) => text) },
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
