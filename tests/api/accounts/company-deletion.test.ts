import { expect, it } from 'vitest';
import { tablesHolding } from '../../support/database';
import { serverForThisFile } from '../../support/file-server';
import { newAdmin, newColleague } from '../../support/people';
import { itemsOf, violationCodes } from '../../support/records';
import { fullCompany } from '../routes/full-company';
import { postForm } from '../sign-in/forms';

const server = await serverForThisFile();

const CONFIRMATION = { companyName: 'Test Haul' };
const deleteOnPage = ({ login }) =>
  postForm(server, '/account/delete-company', { ...login, ...CONFIRMATION });

async function tablesOfCompanyData() {
  const { rows } = await server.db.$client.query(
    "select table_name from information_schema.columns where column_name = 'company_id'",
  );
  return rows.map((row) => row.table_name);
}

async function adminWithRowsInEveryTable() {
  const { admin } = await fullCompany(server);
  await admin.call('POST', '/rules/generate', {}, { 'idempotency-key': 'generate' });
  const [generated] = await itemsOf(admin, '/shifts?from=2027-06-09&to=2027-06-09');
  await admin.post(`/shifts/${generated.id}/cancel`);
  await server.runJobs();
  return admin;
}

it('deletes every kind of record that the company had', async () => {
  const admin = await adminWithRowsInEveryTable();

  await admin.post('/company/delete', CONFIRMATION);

  expect(await tablesHolding(server.db, admin.companyId)).toEqual([]);
});

it('leaves another company its rows in every table', async () => {
  const admin = await newAdmin(server);
  const neighbour = await adminWithRowsInEveryTable();

  await admin.post('/company/delete', CONFIRMATION);

  const kept = await tablesHolding(server.db, neighbour.companyId);
  expect(kept.sort()).toEqual(['companies', ...(await tablesOfCompanyData())].sort());
});

it('leaves the members their accounts', async () => {
  const admin = await newAdmin(server);
  const driver = await newColleague(admin);

  await admin.post('/company/delete', CONFIRMATION);

  expect(await driver.get('/me')).toMatchObject({ member: null, company: null });
});

it('needs the name of the company typed out', async () => {
  const admin = await newAdmin(server);

  const answer = await admin.send('POST', '/company/delete', { companyName: 'Test' });

  expect(violationCodes(answer)).toEqual(['wrong_name']);
});

it('lets an admin do it on the page', async () => {
  const admin = await newAdmin(server);

  await deleteOnPage(admin);

  expect((await admin.get('/me')).company).toBeNull();
});

it('refuses a driver on the page', async () => {
  const driver = await newColleague(await newAdmin(server));

  expect((await deleteOnPage(driver)).body.code).toBe('not_allowed');
});

it('refuses a deactivated admin on the page', async () => {
  const admin = await newAdmin(server);
  const formerAdmin = await newColleague(admin, { role: 'admin' });
  await admin.patch(`/members/${formerAdmin.uid}`, { active: false });

  expect((await deleteOnPage(formerAdmin)).body.code).toBe('member_deactivated');
});
