/**
 * Every route of the server.
 *
 * - `who` may call it.
 * - `input` makes a valid query or body from a `fullCompany`. It is sent by the admin unless `as`
 *   names someone else, after `prepare`, and as JSON unless `format` says otherwise.
 * - `filters` marks a list whose ids only narrow it.
 * - `endsAccess` marks a call that leaves its sender unable to make the next.
 */
import { randomUUID } from 'node:crypto';
import { newHandBack } from '../../../dev/api-client';
import { expenseInput, issueInput, ruleInput, shiftInput } from '../../support/records';
import { NEW_PASSWORD, newCode } from '../sign-in/forms';

const ADMIN = ['admin'];
const MANAGERS = [...ADMIN, 'fleet'];
const MEMBERS = [...MANAGERS, 'driver'];
const ACCOUNTS = [...MEMBERS, 'newcomer'];
const ANY_TOKEN = [...ACCOUNTS, 'deactivated'];
const ANYONE = [...ANY_TOKEN, 'visitor'];

const WEEK = { from: '2027-06-07', to: '2027-06-13' };
const COMPANY = { name: 'New Haul', timezone: 'America/Chicago', currency: 'USD' };
const TYPE = { name: 'Jury duty', paid: true, unlimited: false };
const VEHICLE = {
  unitNumber: '15',
  plate: 'P 1234',
  makeModel: 'Volvo VNL',
  year: 2020,
  registrationExpiry: '2028-01-31',
  nextInspection: '2028-02-29',
};

const created = (input) => ({ id: randomUUID(), ...input });
const edited = ({ version }, input) => ({ version, ...input });
const handBack = (typed) => ({ ...newHandBack().fields, ...typed });

const aMember = ({ spare }) => ({
  displayName: 'Chen Wei',
  role: 'driver',
  phone: '312 555 0142',
  maxHoursPerWeek: 40,
  workdays: [1, 2],
  unavailableWeekdays: [0],
  usualVehicleId: spare.id,
});
const aShift = ({ standIn, spare }) =>
  shiftInput({ driverUid: standIn.uid, vehicleId: spare.id, override: ['rest'] });
const aRule = ({ standIn }) =>
  ruleInput({
    name: 'Days',
    driverUids: [standIn.uid],
    validTo: '2027-12-31',
    runsOnHolidays: true,
  });
const aSeat = ({ rule }) => shiftInput({ ruleId: rule.id, date: '2027-06-08' });
const anExpense = ({ vehicle, issue }) =>
  expenseInput({ vehicleId: vehicle.id, issueId: issue.id, vendor: 'Depot Garage' });

const offerShift = ({ driver, shift }) => driver.post(`/shifts/${shift.id}/offer`);
const groundVehicle = ({ admin, vehicle }) =>
  admin.post(`/vehicles/${vehicle.id}/take-out-of-service`);

const form = (input) => ({ who: ANYONE, format: 'form', input });

const PAGES = {
  'GET /pages.css': { who: ANYONE },
  'GET /auth/sign-in': { who: ANYONE, input: () => handBack() },
  'GET /auth/sign-up': { who: ANYONE, input: () => handBack() },
  'GET /auth/reset': { who: ANYONE, input: () => handBack() },
  'POST /auth/sign-in': form(({ admin }) => handBack(admin.login)),
  'POST /auth/sign-up': form(() =>
    handBack({ name: 'Sam Lee', email: `${randomUUID()}@example.com`, password: NEW_PASSWORD }),
  ),
  'POST /auth/reset': form(async ({ admin, driver }) => {
    const { email, code } = await admin.post(`/members/${driver.uid}/reset-code`);
    return handBack({ email, code, newPassword: NEW_PASSWORD });
  }),
  'GET /account': { who: ANYONE },
  'GET /account/leave': { who: ANYONE },
  'GET /account/delete': { who: ANYONE },
  'GET /account/delete-company': { who: ANYONE },
  'POST /account/leave': form(({ driver }) => driver.login),
  'POST /account/delete': form(({ driver }) => driver.login),
  'POST /account/delete-company': form(({ admin }) => ({
    ...admin.login,
    companyName: 'Test Haul',
  })),
};

const ACCOUNT = {
  'GET /health': { who: ANYONE },
  'POST /auth/session': {
    who: ANYONE,
    input: ({ admin }) => newCode({ url: admin.baseUrl }, admin.login),
  },
  'POST /auth/signout': { who: ANY_TOKEN, endsAccess: true },
  'GET /me': { who: ACCOUNTS },
  'PATCH /me': {
    who: MEMBERS,
    input: () => ({
      phone: '312 555 0142',
      unavailableWeekdays: [0],
      pushEnabled: true,
      version: 1,
    }),
  },
  'POST /me/password': {
    who: ACCOUNTS,
    input: ({ admin }) => ({ password: admin.login.password, newPassword: NEW_PASSWORD }),
  },
  'POST /me/delete': {
    who: ACCOUNTS,
    as: 'driver',
    input: ({ driver }) => ({ password: driver.login.password }),
  },
  'GET /me/push': { who: MEMBERS },
  'PUT /me/push': { who: MEMBERS, input: () => ({ platform: 'ios', token: 'a-device' }) },
  'GET /alerts': { who: MEMBERS, input: () => ({ cursor: '' }) },
  'POST /alerts/read': { who: MEMBERS, input: () => ({ through: 1 }) },
  'POST /alerts/:id/read': { who: MEMBERS },
  'POST /alerts/:id/dismiss': { who: MEMBERS },
};

const TEAM = {
  'POST /company': { who: ACCOUNTS, as: 'newcomer', input: () => created(COMPANY) },
  'POST /company/join': {
    who: ACCOUNTS,
    as: 'newcomer',
    input: ({ invite }) => ({ code: invite.code }),
  },
  'PATCH /company': {
    who: ADMIN,
    input: () => ({ ...COMPANY, reminderLeadDays: 14, minRestHours: 10, version: 1 }),
  },
  'POST /company/leave': { who: MEMBERS, as: 'driver', endsAccess: true },
  'POST /company/delete': { who: ADMIN, input: () => ({ companyName: 'Test Haul' }) },
  'GET /invites': { who: ADMIN },
  'POST /invites': {
    who: ADMIN,
    input: ({ standIn }) => created({ role: 'driver', memberUid: standIn.uid }),
  },
  'POST /invites/:id/revoke': { who: ADMIN },
  'GET /members': { who: MANAGERS },
  'GET /members/names': { who: MEMBERS },
  'POST /members': { who: ADMIN, input: (company) => created(aMember(company)) },
  'PATCH /members/:uid': {
    who: ADMIN,
    input: (company) => ({ ...aMember(company), active: true, version: 2 }),
  },
  'POST /members/:uid/reset-code': { who: ADMIN },
};

const SCHEDULE = {
  'GET /shifts': {
    who: MEMBERS,
    filters: true,
    input: ({ driver }) => ({ ...WEEK, driverUid: driver.uid }),
  },
  'GET /me/shifts': { who: MEMBERS },
  'GET /shifts/:id': { who: MEMBERS },
  'POST /shifts': { who: MEMBERS, input: (company) => created(aShift(company)) },
  'PATCH /shifts/:id': { who: MEMBERS, input: (company) => edited(company.shift, aShift(company)) },
  'POST /shifts/:id/cancel': { who: MEMBERS },
  'GET /coverage': { who: MEMBERS, input: () => WEEK },
  'GET /rules': { who: ADMIN },
  'POST /rules': { who: ADMIN, input: (company) => created(aRule(company)) },
  'PATCH /rules/:id': { who: ADMIN, input: (company) => edited(company.rule, aRule(company)) },
  'POST /rules/:id/preview': { who: ADMIN, input: aRule },
  'POST /rules/:id/preview-end': { who: ADMIN },
  'POST /rules/:id/end': { who: ADMIN },
  'POST /rules/generate': { who: ADMIN },
  'POST /rules/:id/generate': { who: ADMIN },
  'GET /holidays': { who: MEMBERS },
  'POST /holidays': { who: ADMIN, input: () => created({ date: '2027-09-06', name: 'Labor Day' }) },
  'DELETE /holidays/:id': { who: ADMIN },
};

const DISPATCH = {
  'GET /attention': { who: MANAGERS },
  'GET /cover': { who: ADMIN, input: ({ rule }) => ({ ruleId: rule.id, date: '2027-06-08' }) },
  'POST /cover': {
    who: ADMIN,
    input: (company) => ({ ...aSeat(company), driverUid: company.standIn.uid }),
  },
  'GET /openings': { who: MEMBERS, input: () => WEEK },
  'POST /openings/take': { who: MEMBERS, as: 'driver', input: aSeat },
  'POST /shifts/:id/offer': { who: MEMBERS, as: 'driver' },
  'POST /shifts/:id/withdraw-offer': { who: MEMBERS, as: 'driver', prepare: offerShift },
  'POST /shifts/:id/take': { who: MEMBERS, prepare: offerShift },
  'GET /shifts/:id/sick-call': { who: ADMIN, input: () => ({ wentHomeAt: '10:00' }) },
  'POST /shifts/:id/sick-call': {
    who: ADMIN,
    input: ({ standIn }) => ({ wentHomeAt: '10:00', standInUid: standIn.uid }),
  },
  'POST /shifts/:id/sick-request': { who: MEMBERS, as: 'driver', input: () => created() },
  'GET /vehicles/:id/spares': { who: MANAGERS },
  'POST /vehicles/:id/swap': {
    who: MANAGERS,
    prepare: groundVehicle,
    input: ({ spare, shift }) => ({ spareId: spare.id, shiftIds: [shift.id] }),
  },
};

const TIME_OFF = {
  'GET /timeoff/types': { who: MEMBERS },
  'POST /timeoff/types': { who: ADMIN, input: () => created(TYPE) },
  'PATCH /timeoff/types/:id': { who: ADMIN, input: ({ type }) => edited(type, TYPE) },
  'PUT /members/:uid/allowance': {
    who: ADMIN,
    input: ({ type }) => ({ typeId: type.id, year: 2027, hours: 40 }),
  },
  'GET /timeoff/balances': {
    who: MEMBERS,
    input: ({ driver }) => ({ year: 2027, memberUid: driver.uid }),
  },
  'GET /timeoff/basis': {
    who: MEMBERS,
    input: ({ driver }) => ({ from: WEEK.from, memberUid: driver.uid }),
  },
  'GET /timeoff': {
    who: MEMBERS,
    filters: true,
    input: ({ type, driver }) => ({
      status: 'pending',
      typeId: type.id,
      memberUid: driver.uid,
      cursor: '',
    }),
  },
  'GET /timeoff/:id': { who: MEMBERS },
  'GET /timeoff/:id/review': { who: ADMIN },
  'POST /timeoff': {
    who: MEMBERS,
    input: ({ type, driver }) =>
      created({
        typeId: type.id,
        driverUid: driver.uid,
        startDate: WEEK.from,
        endDate: WEEK.from,
        partialHours: 2,
        partialStart: '09:00',
        note: 'Dentist',
      }),
  },
  'POST /timeoff/:id/approve': { who: ADMIN },
  'POST /timeoff/:id/deny': { who: ADMIN, input: () => ({ reason: 'Peak week' }) },
  'POST /timeoff/:id/cancel': { who: MEMBERS },
};

const FLEET = {
  'GET /vehicles': { who: MEMBERS },
  'GET /vehicles/:id': { who: MEMBERS },
  'POST /vehicles': { who: MANAGERS, input: () => created(VEHICLE) },
  'PATCH /vehicles/:id': { who: MANAGERS, input: ({ vehicle }) => edited(vehicle, VEHICLE) },
  'POST /vehicles/:id/retire': { who: MANAGERS },
  'POST /vehicles/:id/take-out-of-service': { who: MANAGERS },
  'POST /vehicles/:id/return-to-service': {
    who: MANAGERS,
    prepare: groundVehicle,
    input: () => ({ reason: 'Checked' }),
  },
  'GET /issues': {
    who: MEMBERS,
    filters: true,
    input: ({ vehicle, driver }) => ({
      vehicleId: vehicle.id,
      reportedBy: driver.uid,
      resolved: false,
      cursor: '',
    }),
  },
  'GET /issues/:id': { who: MEMBERS },
  'POST /issues': {
    who: MEMBERS,
    input: ({ vehicle }) => created(issueInput({ vehicleId: vehicle.id })),
  },
  'POST /issues/:id/status': {
    who: MANAGERS,
    input: () => ({ status: 'in_repair', note: 'Booked' }),
  },
  'POST /issues/:id/notes': { who: MANAGERS, input: () => ({ note: 'Pads ordered' }) },
  'POST /issues/:id/close': {
    who: MANAGERS,
    input: () => ({ note: 'Done', amountCents: 45000, vendor: 'Garage', returnToService: false }),
  },
  'POST /issues/:id/photos': { who: MEMBERS, format: 'photo' },
  'GET /issues/:id/photos/:digest': { who: MEMBERS },
  'GET /expenses': {
    who: MANAGERS,
    filters: true,
    input: ({ vehicle, issue }) => ({
      vehicleId: vehicle.id,
      issueId: issue.id,
      year: 2027,
      cursor: '',
    }),
  },
  'GET /expenses/:id': { who: MANAGERS },
  'POST /expenses': { who: MANAGERS, input: (company) => created(anExpense(company)) },
  'PATCH /expenses/:id': {
    who: MANAGERS,
    input: (company) => edited(company.expense, anExpense(company)),
  },
  'DELETE /expenses/:id': { who: MANAGERS },
};

const FILES = {
  'POST /imports/vehicles': {
    who: MANAGERS,
    format: 'csv',
    input: () => ({
      file: 'Unit,Plate\n15,P 1234',
      dryRun: false,
      dateOrder: undefined,
      columns: '',
    }),
  },
  'POST /imports/members': {
    who: ADMIN,
    format: 'csv',
    input: () => ({ file: 'Name,Phone\nChen Wei,312 555 0142', dryRun: false, columns: '' }),
  },
  'POST /imports/expenses': {
    who: MANAGERS,
    format: 'csv',
    input: ({ vehicle }) => ({
      file: 'Date,Amount\n2027-05-20,48.70',
      category: 'fuel',
      vehicleId: vehicle.id,
      columns: 'date:1,amount:2',
    }),
  },
  'GET /exports/hours': { who: ADMIN, input: () => WEEK },
  'GET /exports/timeoff': { who: ADMIN, input: () => ({ year: 2027 }) },
  'GET /exports/vehicles': { who: MANAGERS },
  'GET /exports/expenses': { who: MANAGERS, input: () => ({ year: 2027 }) },
  'GET /calendar-feed': { who: MEMBERS },
  'POST /calendar-feed': { who: MEMBERS },
  'DELETE /calendar-feed': { who: MEMBERS },
  'GET /calendar-feed/:token/shifts.ics': { who: ANYONE },
};

const TABLE = {
  ...PAGES,
  ...ACCOUNT,
  ...TEAM,
  ...SCHEDULE,
  ...DISPATCH,
  ...TIME_OFF,
  ...FLEET,
  ...FILES,
};

export const ROUTES = Object.entries(TABLE).map(([name, route]) => {
  const [method, pattern] = name.split(' ');
  return { name, method, pattern, ...route };
});
