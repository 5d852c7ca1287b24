import { pino } from 'pino';
import { RelayPushGateway } from './alerts/relay-push-gateway';
import { systemClock } from './clock';
import { createServer } from './create-server';
import { openDatabase } from './database/database';
import { listen } from './listen';
import { migrateDatabase } from './migrate';
import { runCommand } from './run-command';
import { readSettings } from './settings';

await runCommand(async () => {
  const settings = readSettings(process.env);
  await migrateDatabase(settings.databaseUrl);

  const log = pino({ level: settings.logLevel });
  const db = openDatabase(settings);
  const push = new RelayPushGateway(db, settings.pushRelayUrl);
  const server = await createServer({ settings, db, clock: systemClock, push, log });
  server.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  const address = await listen(server, settings);
  log.info({ address }, 'listening');
});
