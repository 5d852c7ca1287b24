import { once } from 'node:events';
import { createServer, type IncomingMessage, request, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { API_MARK_HEADER } from '@dutylane/domain/api/headers';

/**
 * With `lost answer` and `timeout`, the server does the work and the phone never hears of it.
 * The others don't reach the server. A number is that status, answered as our API would.
 */
export type Fault =
  'no signal' | 'lost answer' | 'timeout' | 'login page' | 'gateway page' | number;

interface SeenRequest {
  method: string;
  path: string;
  body: string;
}

function answerWithPage(response: ServerResponse, status: number, title: string): void {
  response.writeHead(status, { 'content-type': 'text/html' }).end(`<h1>${title}</h1>`);
}

function answerAsApi(response: ServerResponse, status: number): void {
  response
    .writeHead(status, { 'content-type': 'application/json', [API_MARK_HEADER]: '1' })
    .end(JSON.stringify({ code: `status_${status}`, message: 'That failed.', violations: [] }));
}

/** A bad network between a phone and a server, both on 127.0.0.1. */
export class FaultProxy {
  /** Decides what becomes of each request. Undefined lets it through. */
  faultFor: (request: SeenRequest) => Fault | undefined = () => undefined;
  /** The writes that reached the server, in order. */
  readonly writes: SeenRequest[] = [];
  private readonly listener = createServer((incoming, response) => {
    this.handle(incoming, response).catch(() => response.destroy());
  });

  private constructor(private readonly serverPort: string) {}

  static async before(serverUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(new URL(serverUrl).port);
    await once(proxy.listener.listen(0, '127.0.0.1'), 'listening');
    return proxy;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  failAll(fault: Fault): void {
    this.faultFor = () => fault;
  }

  failWrites(fault: Fault): void {
    this.faultFor = ({ method }) => (method === 'GET' ? undefined : fault);
  }

  heal(): void {
    this.faultFor = () => undefined;
  }

  stop(): void {
    this.listener.close();
    this.listener.closeAllConnections();
  }

  private async handle(incoming: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const { method = 'GET', url: path = '/', headers } = incoming;
    const body = await buffer(incoming);
    const seen = { method, path, body: body.toString() };
    const fault = this.faultFor(seen);

    if (fault === 'no signal') return response.destroy();
    if (fault === 'login page') return answerWithPage(response, 200, 'Sign in to the Wi-Fi');
    if (fault === 'gateway page') return answerWithPage(response, 404, 'No such site');
    if (typeof fault === 'number') return answerAsApi(response, fault);

    if (method !== 'GET') this.writes.push(seen);
    const onward = request({ host: '127.0.0.1', port: this.serverPort, method, path, headers });
    const [answer] = (await once(onward.end(body), 'response')) as [IncomingMessage];
    const answerBody = await buffer(answer);

    if (fault === 'lost answer') return response.destroy();
    if (fault === 'timeout') return undefined;
    return response.writeHead(answer.statusCode ?? 502, answer.headers).end(answerBody);
  }
}
