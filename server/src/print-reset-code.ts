/** The operator's command for an admin who has forgotten their password. */
import { spacedCode } from '@dutylane/domain/accounts/typed-code';
import { eq } from 'drizzle-orm';
import { issueResetCode } from './accounts/reset-codes';
import { systemClock } from './clock';
import { openDatabase } from './database/database';
import { accounts } from './database/tables/accounts';
import { runCommand } from './run-command';
import { readSettings, SettingsError } from './settings';

await runCommand(async () => {
  const email = process.argv[2]?.trim().toLowerCase();
  if (!email) throw new SettingsError('Usage: npm run reset-code -- someone@example.com');

  const db = openDatabase(readSettings(process.env));
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  if (!account) throw new SettingsError(`No account has the email ${email}.`);

  const { code, expiresAt } = await issueResetCode(db, account, systemClock.now());
  console.log(`Reset code for ${email}: ${spacedCode(code)} (works once, until ${expiresAt})`);
  await db.$client.end();
});
