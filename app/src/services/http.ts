import { API_MARK_HEADER, IDEMPOTENCY_HEADER } from '@dutylane/domain/api/headers';
import type { Problem } from '@dutylane/domain/api/problem';
import { type AxiosResponse, create } from 'axios';

const TIMEOUT_MS = 15_000;
/** For uploads, and for work such as Generate that the server may rightly take long over. */
const SLOW_TIMEOUT_FACTOR = 8;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  contentType?: string;
  idempotencyKey?: string;
  slow?: boolean;
  /** Calls the request off. That says nothing of the connection, so `onReach` doesn't hear of it. */
  signal?: AbortSignal;
}

/** `status` is null when nothing came back, or what came back was not from our API. */
export interface Failure {
  ok: false;
  status: number | null;
  problem: Problem;
}

export type Reply<Data = unknown> = { ok: true; data: Data; text: string } | Failure;

/** Never rejects: whatever goes wrong comes back as a failure. */
export type Send = <Data>(request: HttpRequest, token?: string) => Promise<Reply<Data>>;

export function localProblem(code: string, message: string): Problem {
  return { code, message, violations: [] };
}

const NO_ANSWER: Failure = {
  ok: false,
  status: null,
  problem: localProblem('no_answer', 'The server did not answer. Check your connection.'),
};

/** Whether the very same request may work later. */
export function isPassing({ status }: Failure): boolean {
  return status === null || status === 408 || status === 429 || status >= 500;
}

function replyOf<Data>({ status, headers, data: text }: AxiosResponse<string>): Reply<Data> {
  if (!headers[API_MARK_HEADER]) return NO_ANSWER;
  const data: unknown = String(headers['content-type']).includes('json') ? JSON.parse(text) : text;
  return status < 400
    ? { ok: true, data: data as Data, text }
    : { ok: false, status, problem: data as Problem };
}

/** `onReach` hears after each request whether the server answered. */
export function createSend(
  serverUrl: string,
  onReach: (reached: boolean) => void,
  timeoutMs = TIMEOUT_MS,
): Send {
  const client = create({ baseURL: serverUrl, responseType: 'text', validateStatus: null });

  return async <Data>(request: HttpRequest, token?: string) => {
    const reply = await client
      .request<string>({
        method: request.method,
        url: request.path,
        data: request.body,
        timeout: request.slow ? timeoutMs * SLOW_TIMEOUT_FACTOR : timeoutMs,
        signal: request.signal,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Content-Type': request.contentType,
          [IDEMPOTENCY_HEADER]: request.idempotencyKey,
        },
      })
      .then(replyOf<Data>)
      .catch(() => NO_ANSWER);
    if (!request.signal?.aborted) onReach(reply !== NO_ANSWER);
    return reply;
  };
}

export function withQuery(
  path: string,
  query: Record<string, string | number | boolean | null | undefined>,
): string {
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined || value === null ? [] : `${key}=${encodeURIComponent(value)}`,
  );
  return pairs.length === 0 ? path : `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}`;
}
