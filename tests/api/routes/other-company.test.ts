import { expect, it } from 'vitest';
import { serverForThisFile } from '../../support/file-server';
import { fullCompany } from './full-company';
import { callRoute, validCall } from './requests';
import { ROUTES } from './route-table';

const server = await serverForThisFile();
const ours = await fullCompany(server);
const other = await fullCompany(server);

const COMPANY_ROUTES = ROUTES.filter(({ who }) => !who.includes('newcomer'));

/** In the same order for every company. */
function recordIdsOf(company) {
  return Object.values(company).flatMap((record) => record.id ?? record.uid ?? []);
}

/** A copy of the fields for each id in them, with that id swapped for the other company's. */
function withEachIdSwapped(fields, company) {
  const text = JSON.stringify(fields);
  const otherIds = recordIdsOf(other);
  return recordIdsOf(company).flatMap((id, index) =>
    text.includes(id) ? [JSON.parse(text.replace(id, otherIds[index]))] : [],
  );
}

for (const route of COMPANY_ROUTES) {
  const company = route.prepare ? await fullCompany(server) : ours;
  const { sender, fields } = await validCall(server, route, company);
  const variants = withEachIdSwapped(fields, company);
  if (variants.length === 0) continue;

  it(`${route.name} finds nothing under another company’s id`, async () => {
    for (const variant of variants) {
      const { status, body } = await callRoute(sender, route, variant);

      if (route.filters && status === 200) expect(body.items).toEqual([]);
      else expect(status, JSON.stringify(body)).toBe(404);
    }
  });
}

it('gives a company the same answers after another has added its own records', async () => {
  const company = await fullCompany(server);
  const readEverything = () =>
    Promise.all(
      COMPANY_ROUTES.filter(({ method }) => method === 'GET').map(async (route) => {
        const { sender, fields } = await validCall(server, route, company);
        const unfiltered = route.filters ? { from: fields.from, to: fields.to } : fields;
        return [route.name, (await callRoute(sender, route, unfiltered)).body];
      }),
    );
  const before = await readEverything();

  await fullCompany(server);

  expect(await readEverything()).toEqual(before);
});
