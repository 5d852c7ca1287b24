/** `npm run dev` */
import { runCommand } from '../server/src/run-command';
import { PREVIEW_ORIGIN, readDevOptions } from './addresses';
import { DEMO_LOGINS } from './demo/logins';
import { seedDemo } from './demo/seed-demo';
import { ensureDevDatabase } from './postgres';
import { runProcesses } from './processes';
import { type DevServerOptions, startDevServer } from './server';

async function prepareDemo(options: DevServerOptions): Promise<void> {
  const server = await startDevServer(options);
  await seedDemo(server.url);
  await server.runJobs();
  await server.stop();
}

function printWelcome(apiPort: number): void {
  console.log(`
Phone     Scan the QR code below with Expo Go, on this computer's network
Browser   ${PREVIEW_ORIGIN}
API       http://localhost:${apiPort}

Test logins`);
  for (const [role, { email, password }] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${role.padEnd(8)}${email.padEnd(21)}password: ${password}`);
  }
  console.log();
}

await runCommand(async () => {
  const options = readDevOptions();
  await ensureDevDatabase();
  await prepareDemo(options);
  printWelcome(options.port);
  await runProcesses(options.port);
});
