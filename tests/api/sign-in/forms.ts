import { ApiClient, newHandBack } from '../../../dev/api-client';

export const BROWSER = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };
export const NEW_PASSWORD = 'meadow anchor violin';
export const WRONG_PASSWORD = 'not the right password';

/** Submits one of the server's forms, with a valid hand-back unless `typed` replaces it. */
export function postForm(server, path, typed, headers) {
  const form = new URLSearchParams({ ...newHandBack().fields, ...typed });
  return new ApiClient(server.url).send('POST', path, form, headers);
}

export function openPage(server, path, query) {
  const search = new URLSearchParams({ ...newHandBack().fields, ...query });
  return new ApiClient(server.url).send('GET', `${path}?${search}`, undefined, BROWSER);
}

/** Signs in on the page, and gives what the app would then exchange for a token. */
export async function newCode(server, login) {
  const { codeVerifier, fields } = newHandBack();
  const { headers } = await postForm(server, '/auth/sign-in', { ...login, ...fields });
  return { code: new URL(headers.get('location')).searchParams.get('code'), codeVerifier };
}

export function exchange(server, codeAndVerifier) {
  return new ApiClient(server.url).send('POST', '/auth/session', codeAndVerifier);
}

export async function canSignIn(server, login) {
  return (await postForm(server, '/auth/sign-in', login)).status === 303;
}

export async function isSignedIn(person) {
  return (await person.send('GET', '/me')).status === 200;
}

export function resetPassword(server, { email, code, newPassword = NEW_PASSWORD }) {
  return postForm(server, '/auth/reset', { email, code, newPassword });
}
