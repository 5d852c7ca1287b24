import { randomUUID } from 'node:crypto';
import { signUp } from '../../dev/api-client';

/** Someone signed in who has no company yet: an API client that also knows its login. */
export async function newAccount(server, name = 'Sam Lee') {
  const login = { email: `${randomUUID()}@example.com`, password: 'gravel lantern orchard' };
  return Object.assign(await signUp(server.url, { name, ...login }), { name, login });
}

async function asMember(person) {
  const { member } = await person.get('/me');
  return Object.assign(person, { uid: member.uid, companyId: member.companyId });
}

/** Creates a company and gives its admin. */
export async function newAdmin(server, company = {}) {
  const admin = await newAccount(server, 'Dana Price');
  await admin.post('/company', { name: 'Test Haul', timezone: 'America/Chicago', ...company });
  return asMember(admin);
}

/** Someone with an account, who joins the admin's company by invite. */
export async function newColleague(admin, { role = 'driver', name = 'Ana Ruiz' } = {}) {
  const person = await newAccount({ url: admin.baseUrl }, name);
  const { code } = await admin.post('/invites', { role });
  await person.post('/company/join', { code });
  return asMember(person);
}
