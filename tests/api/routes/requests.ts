import { newAccount } from '../../support/people';
import { photoForm } from './full-company';

/** The record that the id after each of these path segments names. */
const RECORD_AFTER = {
  alerts: 'alert',
  expenses: 'expense',
  holidays: 'holiday',
  invites: 'invite',
  issues: 'issue',
  rules: 'rule',
  shifts: 'shift',
  timeoff: 'request',
  types: 'type',
  vehicles: 'vehicle',
};

function pathParams({ pattern }, company) {
  const valueOf = {
    id: (segment) => company[RECORD_AFTER[segment]].id,
    uid: () => company.driver.uid,
    digest: () => company.issue.photoPaths[0].split('/').at(-1),
    token: () => company.feed.path.split('/').at(-2),
  };
  const params = [...pattern.matchAll(/(\w+)\/:(\w+)/g)];
  return Object.fromEntries(
    params.map(([, segment, name]) => [`:${name}`, valueOf[name](segment)]),
  );
}

/** A call that the route accepts. Its `fields` are the input and the path's parameters, such as `:id`. */
export async function validCall(server, route, company) {
  await route.prepare?.(company);
  return {
    sender: route.as === 'newcomer' ? await newAccount(server) : company[route.as ?? 'admin'],
    fields: { ...pathParams(route, company), ...(await route.input?.(company)) },
  };
}

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

/** A list becomes a repeated name. */
function urlEncoded(input) {
  const given = Object.entries(input).filter(([, value]) => value !== undefined);
  return new URLSearchParams(
    given.flatMap(([name, value]) => [value].flat().map((each) => [name, asText(each)])),
  );
}

export function callRoute(sender, { method, pattern, format }, fields, headers) {
  const path = pattern.replace(/:\w+/g, (name) => encodeURIComponent(asText(fields[name])));
  const input = Object.fromEntries(
    Object.entries(fields).filter(([name]) => !name.startsWith(':')),
  );

  if (method === 'GET')
    return sender.send(method, `${path}?${urlEncoded(input)}`, undefined, headers);
  if (format === 'form') return sender.send(method, path, urlEncoded(input), headers);
  if (format === 'photo') return sender.send(method, path, photoForm(), headers);
  if (format === 'csv') {
    const { file, ...options } = input;
    return sender.send(method, `${path}?${urlEncoded(options)}`, asText(file), {
      ...headers,
      'content-type': 'text/csv',
    });
  }
  return sender.send(method, path, input, headers);
}
