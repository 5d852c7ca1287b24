import type { NewRule } from '@dutylane/domain/schedule/rule';
import type { NewCompany } from '@dutylane/domain/team/company';
import type { Role } from '@dutylane/domain/team/permissions';
import type { TypeKey } from '@dutylane/domain/time-off/type';
import { DEMO_LOGINS } from './logins';

export const COMPANY: NewCompany = { name: 'Lakeshore Cartage', timezone: 'America/Chicago' };
export const ADMIN_PHONE = '+1 312 555 0100';

interface DemoPerson {
  name: string;
  /** Someone with no email was added by name, and has no account. */
  email?: string;
  /** A driver, unless it is given. */
  role?: Role;
  phone: string;
  usualUnit?: string;
  maxHoursPerWeek?: number;
}

export const PEOPLE: DemoPerson[] = [
  { ...DEMO_LOGINS.fleet, role: 'fleet', phone: '+1 312 555 0101' },
  { ...DEMO_LOGINS.driver, phone: '+1 312 555 0142', usualUnit: '7' },
  { name: 'Ben Okafor', email: 'ben@example.com', phone: '+1 312 555 0117', usualUnit: '12' },
  { name: 'Carla Nguyen', email: 'carla@example.com', phone: '+1 773 555 0163', usualUnit: '4' },
  { name: 'Devon Brooks', email: 'devon@example.com', phone: '+1 773 555 0128', usualUnit: '9' },
  { name: 'Elena Petrova', email: 'elena@example.com', phone: '+1 312 555 0184', usualUnit: '14' },
  { name: 'Farid Haddad', email: 'farid@example.com', phone: '+1 708 555 0139', usualUnit: '15' },
  { name: 'Grace Kim', email: 'grace@example.com', phone: '+1 847 555 0151', usualUnit: '18' },
  { name: 'Hank Kowalski', phone: '+1 708 555 0176', usualUnit: '9' },
  { name: 'Imani Carter', email: 'imani@example.com', phone: '+1 773 555 0195', usualUnit: '30' },
  { name: 'Jorge Medina', email: 'jorge@example.com', phone: '+1 312 555 0109', usualUnit: '31' },
  { name: 'Kevin Doyle', phone: '+1 630 555 0122', usualUnit: '32' },
  { name: 'Lucy Tran', phone: '+1 847 555 0188', maxHoursPerWeek: 24 },
];

/** Has no account yet, and an open personal invite. */
export const INVITED_PERSON = 'Hank Kowalski';

interface DemoRule extends Omit<NewRule, 'driverUids' | 'validFrom'> {
  drivers: string[];
}

export const RULES: DemoRule[] = [
  {
    name: 'Morning deliveries',
    weekdays: [1, 2, 3, 4, 5],
    startTime: '06:00',
    endTime: '14:00',
    minDrivers: 3,
    maxDrivers: 4,
    drivers: ['Ana Ruiz', 'Ben Okafor', 'Carla Nguyen', 'Devon Brooks'],
  },
  {
    name: 'Afternoon pickups',
    weekdays: [1, 2, 3, 4, 5, 6],
    startTime: '14:00',
    endTime: '22:00',
    minDrivers: 2,
    maxDrivers: 3,
    drivers: ['Elena Petrova', 'Farid Haddad', 'Grace Kim', 'Hank Kowalski'],
  },
  {
    name: 'Night linehaul',
    weekdays: [0, 1, 2, 3, 4],
    startTime: '22:00',
    endTime: '06:00',
    minDrivers: 2,
    maxDrivers: 2,
    drivers: ['Imani Carter', 'Jorge Medina', 'Kevin Doyle'],
  },
];

/** Dates in these tables count Mondays to Fridays from today, so 1 is the next working day. */
export const HOLIDAY = { name: 'Founders’ Day', workday: 12 };

export const ALLOWANCES: { type: TypeKey; hours: number }[] = [
  { type: 'vacation', hours: 80 },
  { type: 'sick', hours: 40 },
  { type: 'personal', hours: 24 },
];

interface DemoRequest {
  by: string;
  type: TypeKey;
  workdays: [first: number, last: number];
  note: string;
  partialHours?: number;
  partialStart?: string;
  /** A request with no decision stays pending. */
  decision?: 'approve' | 'deny';
  reason?: string;
}

export const REQUESTS: DemoRequest[] = [
  // These two overlap, which leaves the next two mornings short.
  {
    by: 'Carla Nguyen',
    type: 'vacation',
    workdays: [1, 3],
    note: 'Visiting my parents.',
    decision: 'approve',
  },
  {
    by: 'Devon Brooks',
    type: 'sick',
    workdays: [1, 2],
    note: 'Wisdom teeth coming out.',
    decision: 'approve',
  },
  {
    by: 'Ana Ruiz',
    type: 'vacation',
    workdays: [18, 20],
    note: 'Camping with the kids.',
    decision: 'approve',
  },
  {
    by: 'Ana Ruiz',
    type: 'personal',
    workdays: [2, 2],
    note: 'Waiting in for a delivery.',
    decision: 'deny',
    reason: 'Two morning drivers are already off. Any other day that week works.',
  },
  { by: 'Ben Okafor', type: 'vacation', workdays: [3, 5], note: 'My sister’s wedding.' },
  {
    by: 'Ana Ruiz',
    type: 'personal',
    workdays: [8, 8],
    note: 'Parent-teacher meeting.',
    partialHours: 3,
    partialStart: '11:00',
  },
  { by: 'Imani Carter', type: 'vacation', workdays: [14, 18], note: '' },
];
