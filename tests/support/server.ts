import { PushFake } from '../../dev/push-fake';
import { createServer } from '../../server/src/create-server';
import { openDatabase } from '../../server/src/database/database';
import { HourlyJobs } from '../../server/src/jobs/hourly-jobs';
import { readSettings } from '../../server/src/settings';
import { TestClock } from './clock';

/** The real server on a loopback port, with a clock that tests set and a push fake that they read. */
export async function startServer(
  databaseUrl,
  { clock = new TestClock(), makePush = () => new PushFake(), settings: overrides } = {},
) {
  const settings = { ...readSettings({ DATABASE_URL: databaseUrl }), poolSize: 5, ...overrides };
  const db = openDatabase(settings);
  const push = makePush(db);
  const logLines = [];
  const record = (details, message) => logLines.push({ ...details, message });

  const nest = await createServer({
    settings,
    db,
    clock,
    push,
    log: { info: record, error: record },
  });
  await nest.listen(0, '127.0.0.1');
  const runJobs = () => nest.get(HourlyJobs).run();
  await runJobs();

  return {
    url: await nest.getUrl(),
    databaseUrl,
    nest,
    db,
    clock,
    push,
    logLines,
    runJobs,
    stop: () => nest.close(),
  };
}
