import { beforeEach, describe, expect, it } from 'vitest';
import { tablesHolding } from '../../support/database';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import { addRequest, addShift, itemsOf, violationCodes } from '../../support/records';
import { canSignIn, isSignedIn, openPage, postForm, WRONG_PASSWORD } from '../sign-in/forms';

const server = await serverForThisFile();

let admin, driver;
beforeEach(async () => {
  admin = await newAdmin(server);
  driver = await newColleague(admin, { name: 'Ana Ruiz' });
});

const recordOf = async ({ uid }) =>
  (await itemsOf(admin, '/members')).find((member) => member.uid === uid);
const deactivate = ({ uid }) => admin.patch(`/members/${uid}`, { active: false });
const deleteInApp = (person) => person.send('POST', '/me/delete', person.login);

describe.each([
  ['leaving in the app', (person) => person.send('POST', '/company/leave')],
  ['leaving on the page', (person) => postForm(server, '/account/leave', person.login)],
  ['deleting the account in the app', deleteInApp],
  [
    'deleting the account on the page',
    (person) => postForm(server, '/account/delete', person.login),
  ],
])('%s', (_way, depart) => {
  it('leaves the company an employment record with no account', async () => {
    await depart(driver);

    expect(await recordOf(driver)).toMatchObject({
      displayName: 'Ana Ruiz',
      active: false,
      accountId: null,
    });
  });

  it('is refused to the last admin', async () => {
    const answer = await depart(admin);

    expect(violationCodes(answer)).toEqual(['last_admin']);
    expect(await recordOf(admin)).toMatchObject({ active: true });
  });
});

describe('leaving', () => {
  it('cancels future shifts and keeps past ones', async () => {
    await addShift(admin, { driverUid: driver.uid, date: '2027-05-31' });
    await addShift(admin, { driverUid: driver.uid, date: '2027-06-07' });

    await driver.post('/company/leave');

    const shifts = await itemsOf(admin, '/shifts?from=2027-05-31&to=2027-06-07');
    expect(shifts.map(({ status }) => status)).toEqual(['scheduled', 'cancelled']);
  });

  it('cancels pending requests', async () => {
    const request = await addRequest(driver);

    await driver.post('/company/leave');

    expect(await admin.get(`/timeoff/${request.id}`)).toMatchObject({ status: 'cancelled' });
  });

  it('tells the admins', async () => {
    await driver.post('/company/leave');

    expect(await itemsOf(admin, '/alerts')).toMatchObject([{ title: 'Ana Ruiz left the company' }]);
  });

  it('ends access to the company', async () => {
    await driver.post('/company/leave');

    expect((await driver.send('GET', '/vehicles')).body.code).toBe('no_company');
  });

  it('is open to an admin who has handed over', async () => {
    await admin.patch(`/members/${driver.uid}`, { role: 'admin' });

    await admin.post('/company/leave');

    expect(await admin.get('/me')).toMatchObject({ member: null, company: null });
  });

  it('lets a deactivated member join a new employer', async () => {
    const newEmployer = await newAdmin(server, { name: 'Other Haul' });
    const { code } = await newEmployer.post('/invites', { role: 'driver' });
    await deactivate(driver);

    await postForm(server, '/account/leave', driver.login);
    await driver.post('/company/join', { code });

    expect((await driver.get('/me')).company.name).toBe('Other Haul');
  });
});

describe('deleting an account', () => {
  it('ends its sign-ins and its password', async () => {
    await deleteInApp(driver);

    expect(await isSignedIn(driver)).toBe(false);
    expect(await canSignIn(server, driver.login)).toBe(false);
  });

  it('leaves neither the email nor the phone number anywhere in the database', async () => {
    const phone = '+1 312 555 0142';
    await admin.call('PATCH', `/members/${driver.uid}`, { phone }, { 'idempotency-key': 'phone' });

    await deleteInApp(driver);

    expect(await tablesHolding(server.db, driver.login.email)).toEqual([]);
    expect(await tablesHolding(server.db, phone)).toEqual([]);
  });

  it('works for someone in no company', async () => {
    const sam = await newAccount(server);

    await deleteInApp(sam);

    expect(await canSignIn(server, sam.login)).toBe(false);
  });

  it('works on the page for a deactivated member', async () => {
    await deactivate(driver);

    await postForm(server, '/account/delete', driver.login);

    expect(await canSignIn(server, driver.login)).toBe(false);
  });

  it('needs the password in the app', async () => {
    const answer = await driver.send('POST', '/me/delete', { password: WRONG_PASSWORD });

    expect(violationCodes(answer)).toEqual(['wrong_password']);
  });

  it('says on the page which records the company keeps', async () => {
    expect((await openPage(server, '/account/delete')).body).toContain(
      'keeps its employment records',
    );
  });
});

it.each(['/account/leave', '/account/delete', '/account/delete-company'])(
  '%s needs the password',
  async (path) => {
    const typed = { email: admin.login.email, password: WRONG_PASSWORD, companyName: 'Test Haul' };

    expect(violationCodes(await postForm(server, path, typed))).toEqual(['wrong_password']);
  },
);
