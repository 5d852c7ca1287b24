/** The real server, in a process of its own because Jest's phone presets cannot load it. */
import { createTestDatabase } from '../../support/database';
import { startServer } from '../../support/server';

const database = await createTestDatabase();
const server = await startServer(database.url);

const answers = {
  runJobs: () => server.runJobs(),
  pushes: () => server.push.sent,
};

async function stop() {
  await server.stop();
  await database.drop();
  process.exit();
}

if (!process.connected) await stop();
process.on('disconnect', stop);
process.on('message', async (question) => process.send({ answer: await answers[question]() }));
process.send({ answer: server.url });
