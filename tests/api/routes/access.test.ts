import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { ApiClient } from '../../../dev/api-client';
import { serverForThisFile } from '../../support/file-server';
import { newAccount, newAdmin, newColleague } from '../../support/people';
import { ROUTES } from './route-table';

const server = await serverForThisFile();

const LISTED = ROUTES.map(({ name }) => name).sort();
const REFUSAL_OF = {
  visitor: '401 signed_out',
  deactivated: '403 member_deactivated',
  newcomer: '403 no_company',
  driver: '403 not_allowed',
  fleet: '403 not_allowed',
};

async function oneOfEachCaller() {
  const admin = await newAdmin(server);
  const deactivated = await newColleague(admin, { role: 'admin' });
  await admin.patch(`/members/${deactivated.uid}`, { active: false });
  return {
    visitor: new ApiClient(server.url),
    deactivated,
    newcomer: await newAccount(server),
    driver: await newColleague(admin),
    fleet: await newColleague(admin, { role: 'fleet' }),
    admin,
  };
}

/** The ids are made up and there is no body, so a 404 or a 422 counts as getting past the guard. */
async function verdictOn(caller, { method, pattern }) {
  const { status, body } = await caller.send(method, pattern.replace(/:\w+/g, randomUUID()));
  return status < 400 || status === 404 || status === 422 ? 'admitted' : `${status} ${body.code}`;
}

const sharedCallers = await oneOfEachCaller();

it('has every route of the server in the table', () => {
  const { stack } = server.nest.getHttpAdapter().getInstance().router;

  const served = stack
    .filter(({ route }) => route)
    .flatMap(({ route }) =>
      Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
    );

  expect([...new Set(served)].sort()).toEqual(LISTED);
});

it('has every route of the table in docs/api.md', () => {
  const page = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8');

  const documented = [...page.matchAll(/^\| `([A-Z]+ \/\S*)`/gm)].map(([, name]) => name);

  expect(documented.sort()).toEqual(LISTED);
});

for (const route of ROUTES) {
  it(`${route.name} admits only: ${route.who.join(', ')}`, async () => {
    const callers = route.endsAccess ? await oneOfEachCaller() : sharedCallers;

    for (const [kind, caller] of Object.entries(callers)) {
      const expected = route.who.includes(kind) ? 'admitted' : REFUSAL_OF[kind];
      expect(await verdictOn(caller, route), kind).toBe(expected);
    }
  });
}
