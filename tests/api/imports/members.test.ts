import { beforeEach, expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin } from '../../support/people';
import { addMember, itemsOf } from '../../support/records';
import { importFile, lines, placesIn } from './files';

const server = await serverForThisFile();

let admin;
beforeEach(async () => {
  admin = await newAdmin(server);
});

const importMembers = (...rows) => importFile(admin, 'members', lines(...rows));
const colleagues = async () =>
  (await itemsOf(admin, '/members')).filter(({ uid }) => uid !== admin.uid);

it('adds a member with no account yet', async () => {
  await importMembers('Name;Role;Mobile;Max hours', 'Ana Ruiz;FLEET MANAGER;+1 312 555 0142;37,5');

  expect(await colleagues()).toMatchObject([
    {
      displayName: 'Ana Ruiz',
      role: 'fleet',
      phone: '+1 312 555 0142',
      maxHoursPerWeek: 37.5,
      accountId: null,
    },
  ]);
});

it('makes drivers of a plain list of names', async () => {
  await importMembers('Driver', 'Ruiz, Ana');

  expect(await colleagues()).toMatchObject([{ displayName: 'Ruiz, Ana', role: 'driver' }]);
});

it.each([
  'First name,Last name',
  'Name,Surname',
  'Name (First),Name (Last)',
  'Driver,Driver Last Name',
  'Employee First Name,Employee Last Name',
])('joins the columns %s', async (header) => {
  await importMembers(header, 'Ana,Ruiz');

  expect(await colleagues()).toMatchObject([{ displayName: 'Ana Ruiz' }]);
});

it.each([
  ['Ana Ruiz,Ruiz', 'Ana Ruiz'],
  ['Ana Lisa,Li', 'Ana Lisa Li'],
])('gives the surname of "%s" exactly once', async (row, displayName) => {
  await importMembers('Name,Surname', row);

  expect(await colleagues()).toMatchObject([{ displayName }]);
});

it('adds someone who has left as deactivated', async () => {
  await importMembers('Name,Status', 'Ana Ruiz,Terminated');

  expect(await colleagues()).toMatchObject([{ active: false }]);
});

it('changes only the filled cells of the member who has the name', async () => {
  await addMember(admin, { role: 'fleet', phone: '555 0100' });

  await importMembers('Name,Role,Phone,Weekly limit', 'ben  okafor,,,40');

  expect(await colleagues()).toMatchObject([
    { displayName: 'Ben Okafor', role: 'fleet', phone: '555 0100', maxHoursPerWeek: 40 },
  ]);
});

it('never demotes the last admin', async () => {
  const report = await importMembers('Name,Role', `${admin.name},Driver`);

  expect(placesIn(report)).toEqual([[2, 'Role']]);
  expect((await admin.get('/me')).member.role).toBe('admin');
});

it('keeps an earlier invite from giving back a role that the file took away', async () => {
  const { uid } = await addMember(admin, { role: 'admin' });
  const { code } = await admin.post('/invites', { role: 'admin', memberUid: uid });
  const ben = await newAccount(server);

  await importMembers('Name,Role', 'Ben Okafor,Driver');

  expect((await ben.post('/company/join', { code })).role).toBe('driver');
});

it('tells namesakes apart by phone, however often the file is imported', async () => {
  const file = ['Name,Phone', 'Ana Ruiz,555 0100', 'Ana Ruiz,555 0199'];
  await importMembers(...file);

  expect(await importMembers(...file)).toMatchObject({ created: 0, unchanged: 2 });
});

it('names a repeated row that no phone number sets apart', async () => {
  const report = await importMembers('Name,Phone', 'Ana Ruiz,555 0100', 'Ana Ruiz,');

  expect(placesIn(report)).toEqual([[3, 'Name']]);
});

it('does not guess which of two stored namesakes a row means', async () => {
  await addMember(admin);
  await addMember(admin);

  const report = await importMembers('Name,Weekly limit', 'Ben Okafor,40');

  expect(placesIn(report)).toEqual([[2, 'Name']]);
});

it('adds nobody called Driver from a file with no headings', async () => {
  expect(await importMembers('Ana Ruiz,Driver', 'Ben Okafor,Driver')).toMatchObject({ created: 0 });
});

it.each([
  ['CDL Driver', 'driver'],
  ['Mechanic', 'fleet'],
  ['Dispatcher', 'admin'],
])('gives a %s the role %s', async (title, role) => {
  await importMembers('Name,Position', `Ana Ruiz,${title}`);

  expect(await colleagues()).toMatchObject([{ role }]);
});

it.each(['Day shift,', 'Total employees: 5,'])('makes no member of the row "%s"', async (row) => {
  const report = await importMembers('Name,Phone', 'Ana Ruiz,', 'Ben Crew,555 0100', row);

  expect(placesIn(report)).toEqual([[4, null]]);
});

it('keeps phone numbers out of the answer, which is stored for replays', async () => {
  const report = await importMembers('Name,Phone', 'Ana Ruiz,555 0100');

  expect(JSON.stringify(report)).not.toContain('555 0100');
});
