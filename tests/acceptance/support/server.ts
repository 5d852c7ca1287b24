import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const VITE_NODE = join(__dirname, '../../../node_modules/.bin/vite-node');

/** One server and database for a test file, standing at TEST_NOW. Each test makes its own company. */
export function serverForThisFile() {
  let child;
  let exited;

  async function nextAnswer() {
    const message = await Promise.race([once(child, 'message'), exited.then(() => null)]);
    if (!message) throw new Error('The server stopped. Its error is printed above.');
    return message[0].answer;
  }

  function ask(question) {
    child.send(question);
    return nextAnswer();
  }

  const server = {
    url: '',
    runJobs: () => ask('runJobs'),
    pushesTo: async ({ uid }) => (await ask('pushes')).filter((push) => push.uid === uid),
  };

  beforeAll(async () => {
    child = fork(VITE_NODE, [join(__dirname, 'server-process.ts')], { execArgv: [] });
    exited = once(child, 'exit');
    server.url = await nextAnswer();
  });

  afterAll(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });

  return server;
}
