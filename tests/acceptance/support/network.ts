import { API_MARK_HEADER } from '@dutylane/domain/api/headers';

const realFetch = globalThis.fetch;

/** What lies between the app and the server. */
export class Network {
  /** `silent` takes requests and never answers them. `failing` is our server without its database. */
  state: 'up' | 'down' | 'silent' | 'failing' = 'up';
  requestsUnderWay = 0;

  constructor() {
    // The app's axios passes a Request. The tests' own calls pass an address, and always get through.
    globalThis.fetch = (input, options) =>
      input instanceof Request ? this.carry(input) : realFetch(input, options);
  }

  private async carry(request) {
    if (this.state === 'down') throw new TypeError('Network request failed');
    if (this.state === 'failing') {
      const problem = { code: 'unavailable', message: 'The server is busy.', violations: [] };
      return Response.json(problem, { status: 503, headers: { [API_MARK_HEADER]: '1' } });
    }
    if (this.state === 'silent') {
      return new Promise((_resolve, reject) =>
        request.signal.addEventListener('abort', () => reject(request.signal.reason)),
      );
    }

    this.requestsUnderWay += 1;
    try {
      const response = await realFetch(request);
      await response.clone().arrayBuffer();
      return response;
    } finally {
      this.requestsUnderWay -= 1;
    }
  }
}
