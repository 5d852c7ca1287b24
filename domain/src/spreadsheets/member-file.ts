import { newMemberSchema } from '../team/member';
import { type Role, ROLE_NAMES } from '../team/permissions';
import { type CellReader, choiceCell, formCell, inPlainDigits, quoted, Unreadable } from './cells';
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
const PHONE = ['mobile', 'mobile phone', 'cell', 'cell phone', 'phone', 'telephone', 'tel', 'ph'];

const nameCell = formCell(newMemberSchema, 'displayName');

const roleCell = choiceCell<Role>({
  admin: [ROLE_NAMES.admin, 'administrator'],
  fleet: [ROLE_NAMES.fleet, 'fleet', 'fleet mgr'],
  driver: [ROLE_NAMES.driver, 'courier', ...namesFrom(['delivery', 'truck', 'bus'], ['driver'])],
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
      names: ['name', ...namesFrom(['full', 'display', ...PERSON], ['name']), ...PERSON],
      read: wholeNameCell,
      required: true,
    },
    firstName: {
      label: 'First name',
      names: ['first name', 'given name', 'forename', 'first', 'fname'],
      read: nameCell,
      required: true,
    },
    lastName: {
      label: 'Last name',
      names: ['last name', 'family name', 'surname', 'last', 'lname'],
      read: nameCell,
    },
    role: { label: 'Role', names: ['role', 'position', 'job title'], read: roleCell },
    phone: {
      label: 'Phone',
      names: [...namesFrom(PHONE, ['', 'number']), 'contact number'],
      read: inPlainDigits(formCell(newMemberSchema, 'phone')),
    },
    maxHoursPerWeek: {
      label: 'Weekly limit',
      names: [
        'weekly limit',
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
  questions: (has) =>
    has('displayName') || has('firstName') ? [] : [columnNeeded('displayName', 'name')],
};
