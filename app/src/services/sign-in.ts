import type { Device } from '../device/device';
import { type Failure, localProblem, type Reply, type Send, withQuery } from './http';

export type SignInDevice = Pick<Device, 'signInBrowser' | 'randomId' | 'sha256Base64'>;

function toBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function failure(code: string, message: string): Failure {
  return { ok: false, status: null, problem: localProblem(code, message) };
}

/** Runs the server's sign-in page under PKCE, for a token. Null if the person closed the page. */
export async function signInThroughBrowser(
  serverUrl: string,
  device: SignInDevice,
  send: Send,
): Promise<Reply<{ token: string }> | null> {
  // Otherwise a server that is down would show as the browser's own error page.
  const health = await send({ method: 'GET', path: '/health' });
  if (!health.ok) return health;

  const codeVerifier = device.randomId() + device.randomId();
  const state = device.randomId();
  const pageUrl = withQuery(`${serverUrl}/auth/sign-in`, {
    redirect_uri: device.signInBrowser.redirectUri,
    code_challenge: toBase64Url(await device.sha256Base64(codeVerifier)),
    state,
  });
  let redirect: string | null;
  try {
    redirect = await device.signInBrowser.open(pageUrl);
  } catch {
    return failure(
      'no_browser',
      'The sign-in page did not open. Check that this phone has a browser.',
    );
  }
  if (!redirect) return null;

  const handedBack = new URL(redirect).searchParams;
  if (handedBack.get('state') !== state) {
    return failure('wrong_state', 'That sign-in was not started here.');
  }
  return send({
    method: 'POST',
    path: '/auth/session',
    body: { code: handedBack.get('code'), codeVerifier },
  });
}
