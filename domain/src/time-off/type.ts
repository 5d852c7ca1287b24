import * as yup from 'yup';
import * as field from '../api/fields';
import { compareNames } from '../text/compare-names';

export const TYPE_KEYS = ['vacation', 'sick', 'personal', 'other'] as const;
export type TypeKey = (typeof TYPE_KEYS)[number];

export interface TimeOffType {
  id: string;
  companyId: string;
  name: string;
  /** Every type that an admin adds has the key `other`. */
  key: TypeKey;
  paid: boolean;
  unlimited: boolean;
  version: number;
}

export const STARTING_TYPES: Pick<TimeOffType, 'name' | 'key' | 'paid' | 'unlimited'>[] = [
  { name: 'Vacation', key: 'vacation', paid: true, unlimited: false },
  { name: 'Sick', key: 'sick', paid: true, unlimited: false },
  { name: 'Personal', key: 'personal', paid: true, unlimited: false },
  { name: 'Other', key: 'other', paid: false, unlimited: true },
];

export function compareTypes(a: TimeOffType, b: TimeOffType): number {
  return TYPE_KEYS.indexOf(a.key) - TYPE_KEYS.indexOf(b.key) || compareNames(a.name, b.name);
}

const details = {
  name: field.filledText('Name', 60),
  paid: field.flag('Paid'),
  unlimited: field.flag('No limit'),
};

export const newTypeSchema = yup.object({
  ...details,
  id: field.id('Id'),
  name: details.name.required(),
});
export type NewType = yup.InferType<typeof newTypeSchema>;

export const typeEditSchema = yup.object({ ...details, version: field.version() });
export type TypeEdit = yup.InferType<typeof typeEditSchema>;
