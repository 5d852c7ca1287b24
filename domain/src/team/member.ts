import * as yup from 'yup';
import * as field from '../api/fields';
import { type Role, ROLES } from './permissions';

export const DEFAULT_MAX_HOURS_PER_WEEK = 60;

/** What every member may know of a colleague. */
export interface MemberName {
  uid: string;
  displayName: string;
  active: boolean;
}

/** What a fleet manager may know of a colleague. */
export interface Colleague extends MemberName {
  companyId: string;
  role: Role;
  phone: string;
}

/** The whole record, for admins and for the member themselves. */
export interface Member extends Colleague {
  /** Null for someone who was added by name and has not joined yet. */
  accountId: string | null;
  maxHoursPerWeek: number;
  /** The work week that time off is charged against. Null follows the member's rules. */
  workdays: number[] | null;
  unavailableWeekdays: number[];
  usualVehicleId: string | null;
  pushEnabled: boolean;
  version: number;
}

export function isWholeMember(colleague: Colleague): colleague is Member {
  return 'accountId' in colleague;
}

/** Three or more digits with any usual punctuation, and perhaps an extension. */
const PHONE_NUMBER = /^[+( ]*(\d[ ()+./-]*){3,}((x|ext\.?) ?\d+)?$/i;

const details = {
  displayName: field.filledText('Name', 100),
  role: field.choice('Role', ROLES),
  phone: field.text('Phone', 40).matches(PHONE_NUMBER, {
    message: 'Enter a phone number such as +1 312 555 0142.',
    excludeEmptyString: true,
  }),
  maxHoursPerWeek: field.hours('Weekly limit', 1, 168),
  workdays: field.weekdays('Work week').min(1, 'Choose at least one workday.').nullable(),
  unavailableWeekdays: field.weekdays('Days not available'),
  usualVehicleId: field.id('Usual vehicle').nullable(),
};

export const newMemberSchema = yup.object({
  ...details,
  id: field.id('Id'),
  displayName: details.displayName.required(),
  role: details.role.required(),
});
export type NewMember = yup.InferType<typeof newMemberSchema>;

export const memberEditSchema = yup.object({
  ...details,
  active: field.flag('Active'),
  version: field.version(),
});
export type MemberEdit = yup.InferType<typeof memberEditSchema>;

/** What members change about themselves. */
export const profileEditSchema = yup.object({
  phone: details.phone,
  unavailableWeekdays: details.unavailableWeekdays,
  pushEnabled: field.flag('Notifications'),
  version: field.version(),
});
export type ProfileEdit = yup.InferType<typeof profileEditSchema>;
