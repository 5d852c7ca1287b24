/** Calls the API as any outside program would. The demo seed, the tests and the benchmarks share it. */
import { createHash, randomBytes } from 'node:crypto';
import { APP_ID } from '@dutylane/domain/accounts/account';

export interface Answer<Body = unknown> {
  status: number;
  headers: Headers;
  body: Body;
}

export interface Login {
  email: string;
  password: string;
}

function isSentAsIs(body: unknown): body is string | Uint8Array | FormData | URLSearchParams {
  return (
    typeof body === 'string' ||
    [Uint8Array, FormData, URLSearchParams].some((kind) => body instanceof kind)
  );
}

async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type') ?? '';
  if (type.includes('json')) return response.json();
  return type.startsWith('image/') ? Buffer.from(await response.arrayBuffer()) : response.text();
}

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Gives the answer whatever its status. A plain object is sent as JSON. */
  async send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer<Body>> {
    const isJson = body !== undefined && !isSentAsIs(body);
    const response = await fetch(this.baseUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isSentAsIs(body) ? body : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: (await readBody(response)) as Body,
    };
  }

  /** Gives the body, and throws if the request was refused. */
  async call<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Body> {
    const answer = await this.send<Body>(method, path, body, headers);
    if (answer.status >= 400)
      throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get<Body>(path: string): Promise<Body> {
    return this.call('GET', path);
  }

  post<Body>(path: string, body?: unknown): Promise<Body> {
    return this.call('POST', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Body> {
    return this.call('PATCH', path, body);
  }

  put<Body>(path: string, body: unknown): Promise<Body> {
    return this.call('PUT', path, body);
  }
}

/** What the app makes up before it opens the sign-in page. */
export function newHandBack(): { codeVerifier: string; fields: Record<string, string> } {
  const codeVerifier = randomBytes(32).toString('base64url');
  const fields = {
    redirect_uri: `${APP_ID}://signed-in`,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    state: randomBytes(8).toString('hex'),
  };
  return { codeVerifier, fields };
}

/** Submits one of the sign-in forms, and gives the session's token. */
export async function submitForm(
  visitor: ApiClient,
  path: string,
  typed: Record<string, string>,
): Promise<string> {
  const { codeVerifier, fields } = newHandBack();
  const answer = await visitor.send('POST', path, new URLSearchParams({ ...typed, ...fields }));
  const location = answer.headers.get('location');
  if (!location)
    throw new Error(`POST ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);

  const code = new URL(location).searchParams.get('code');
  const { token } = await visitor.post<{ token: string }>('/auth/session', { code, codeVerifier });
  return token;
}

export async function signUp(
  baseUrl: string,
  account: Login & { name: string },
): Promise<ApiClient> {
  const token = await submitForm(new ApiClient(baseUrl), '/auth/sign-up', { ...account });
  return new ApiClient(baseUrl, token);
}

export async function signIn(baseUrl: string, { email, password }: Login): Promise<ApiClient> {
  const token = await submitForm(new ApiClient(baseUrl), '/auth/sign-in', { email, password });
  return new ApiClient(baseUrl, token);
}
