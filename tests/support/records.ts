/** Valid inputs and saved records, so that a test states only what matters to it. June 7 is a Monday. */

export const shiftInput = (fields) => ({
  date: '2027-06-07',
  startTime: '06:00',
  endTime: '14:00',
  ...fields,
});

export const ruleInput = (fields) => ({
  weekdays: [1, 2, 3, 4, 5],
  startTime: '06:00',
  endTime: '14:00',
  minDrivers: 2,
  maxDrivers: 3,
  driverUids: [],
  validFrom: '2027-01-01',
  ...fields,
});

export const issueInput = (fields) => ({
  category: 'brakes',
  severity: 'low',
  description: 'Pedal goes soft',
  ...fields,
});

export const expenseInput = (fields) => ({
  date: '2027-06-01',
  category: 'repair',
  amountCents: 45000,
  ...fields,
});

/** `type` is a type's key. The end date is the start date unless it is given. */
export async function requestInput(
  person,
  { type = 'vacation', startDate = '2027-06-07', ...fields } = {},
) {
  return { typeId: (await typeOf(person, type)).id, startDate, endDate: startDate, ...fields };
}

export async function typeOf(person, key) {
  const { items } = await person.get('/timeoff/types');
  return items.find((type) => type.key === key);
}

/** A member with no account. */
export const addMember = (admin, fields) =>
  admin.post('/members', { displayName: 'Ben Okafor', role: 'driver', ...fields });
export const addShift = (person, fields) => person.post('/shifts', shiftInput(fields));
export const addRule = (admin, fields) => admin.post('/rules', ruleInput(fields));
export const addVehicle = (manager, fields) =>
  manager.post('/vehicles', { unitNumber: '12', ...fields });
export const addIssue = (person, fields) => person.post('/issues', issueInput(fields));
export const addExpense = (manager, fields) => manager.post('/expenses', expenseInput(fields));
export const addRequest = async (person, fields) =>
  person.post('/timeoff', await requestInput(person, fields));

export async function addApprovedTimeOff(admin, fields) {
  const request = await addRequest(admin, fields);
  return admin.post(`/timeoff/${request.id}/approve`);
}

export async function itemsOf(person, path) {
  return (await person.get(path)).items;
}

/** The codes of a refusal's violations. */
export const violationCodes = (answer) => answer.body.violations.map((violation) => violation.code);

/** A refusal's status and code, as "409 offer_gone". */
export const refusalOf = (answer) => `${answer.status} ${answer.body.code}`;

/** The fields that a refusal's violations name. */
export const violationFields = (answer) =>
  answer.body.violations.map((violation) => violation.field);

/** The scheduled shifts that start on these dates, earliest first. */
export async function scheduledShifts(person, from = '2027-06-07', to = from) {
  const shifts = await itemsOf(person, `/shifts?from=${from}&to=${to}`);
  return shifts.filter((shift) => shift.status === 'scheduled');
}

export const coverageOn = (person, date = '2027-06-07') =>
  itemsOf(person, `/coverage?from=${date}&to=${date}`);

/** A rule for the week of June 7 alone, with its shifts generated. */
export async function addGeneratedWeek(admin, fields) {
  const rule = await addRule(admin, { validFrom: '2027-06-07', validTo: '2027-06-13', ...fields });
  await admin.post(`/rules/${rule.id}/generate`);
  return rule;
}
