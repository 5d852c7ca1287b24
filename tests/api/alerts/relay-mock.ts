import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A loopback stand-in for gorush. `answer` gives `{ status, body }`, or null to never answer. */
export async function startRelayMock() {
  const relay = {
    requests: [],
    answer: (notifications) => ({ status: 200, body: { counts: notifications.length, logs: [] } }),
  };

  const server = createServer(async (request, response) => {
    const { notifications } = await json(request);
    relay.requests.push({ path: request.url, notifications });
    const answer = relay.answer(notifications);
    if (answer) response.writeHead(answer.status).end(JSON.stringify(answer.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(relay, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  });
}
