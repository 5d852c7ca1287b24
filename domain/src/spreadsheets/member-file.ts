import { newMemberSchema } from '../team/member';
import { type Role, ROLE_NAMES } from '../team/permissions';
import {
  type CellReader,
  choiceCell,
  formCell,
  inPlainDigits,
  quoted,
  unlessPlaceholder,
  Unreadable,
} from './cells';
import { columnNeeded, type FileFormat, namesFrom } from './format';

export interface MemberValues {
  displayName?: string;
  firstName?: string;
  lastName?: string;
  role?: Role;
  phone?: string;
  maxHoursPerWeek?: number;
  status?: 'active' | 'inactive';
}

const PERSON = ['driver', 'employee', 'member', 'staff'];
const FIRST_NAME = ['first name', 'given name', 'forename', 'name (first)', 'first', 'fname'];
const LAST_NAME = ['last name', 'family name', 'surname', 'name (last)', 'last', 'lname'];
const WHOLE_NAME = ['name', ...namesFrom(['full', 'display', ...PERSON], ['name'])];
const PHONE = ['mobile', 'mobile phone', 'cell', 'cell phone', 'phone', 'telephone', 'tel', 'ph'];

const nameCell = formCell(newMemberSchema, 'displayName');

const DRIVER_KINDS = ['delivery', 'truck', 'bus', 'van', 'cdl', 'hgv', 'route', 'relief', 'lead'];

const roleCell = choiceCell<Role>({
  admin: [ROLE_NAMES.admin, 'administrator', 'dispatcher', 'owner'],
  fleet: [ROLE_NAMES.fleet, 'fleet', 'fleet mgr', 'mechanic'],
  driver: [ROLE_NAMES.driver, 'courier', ...namesFrom(DRIVER_KINDS, ['driver'])],
});

/** In a file with no headings, the first "Driver" passes for the heading of the names. */
const wholeNameCell: CellReader<string> = (text, dateOrder) =>
  roleCell(text, dateOrder) instanceof Unreadable
    ? nameCell(text, dateOrder)
    : new Unreadable(`${quoted(text)} is a role, not a name. Check the file’s headings.`);

export const memberFile: FileFormat<MemberValues> = {
  fields: {
    displayName: {
      label: 'Name',
      names: [
        ...namesFrom(WHOLE_NAME, ['', '(full)', '(last, first)', '(first, last)']),
        ...PERSON,
      ],
      read: wholeNameCell,
      required: true,
    },
    firstName: {
      label: 'First name',
      names: [...FIRST_NAME, ...namesFrom([...PERSON, 'legal'], FIRST_NAME)],
      read: nameCell,
      required: true,
    },
    lastName: {
      label: 'Last name',
      names: [...LAST_NAME, ...namesFrom([...PERSON, 'legal'], LAST_NAME)],
      read: nameCell,
    },
    role: { label: 'Role', names: ['role', 'position', 'job title'], read: roleCell },
    phone: {
      label: 'Phone',
      names: [
        ...namesFrom(PHONE, ['', 'number', '(mobile)', '(cell)', '(work)', '(home)']),
        'contact number',
        'work phone',
      ],
      read: unlessPlaceholder(inPlainDigits(formCell(newMemberSchema, 'phone'))),
    },
    maxHoursPerWeek: {
      label: 'Weekly limit',
      names: [
        ...namesFrom(['weekly limit'], ['', '(hours)', '(hrs)', '(h)']),
        ...namesFrom(['max hours', 'maximum hours', 'max hrs'], ['per week', 'week', 'wk', '']),
        ...namesFrom(['max weekly', 'weekly'], ['hours', 'hrs']),
        'hours per week',
      ],
      read: inPlainDigits(formCell(newMemberSchema, 'maxHoursPerWeek')),
    },
    status: {
      label: 'Status (new members only)',
      names: ['status', 'active'],
      read: choiceCell({
        active: ['Active', 'yes', 'y', 'true', '1', 'full time', 'part time', 'on leave'],
        inactive: ['Inactive', 'no', 'n', 'false', '0', 'deactivated', 'terminated', 'left'],
      }),
    },
  },
  alsoValues: [ROLE_NAMES.driver],
  questions: (has) =>
    has('displayName') || has('firstName') ? [] : [columnNeeded('displayName', 'name')],
};
