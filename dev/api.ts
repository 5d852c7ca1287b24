/** The API's process, which `npm run dev` restarts when the source changes. */
import { runCommand } from '../server/src/run-command';
import { readDevOptions } from './addresses';
import { startDevServer } from './server';

await runCommand(async () => {
  await startDevServer(readDevOptions());
});
