import { rootCause } from './database/errors';
import { SettingsError } from './settings';

/** Runs an entry point. A failure to start is told in plain lines, with no stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const { message, code } = rootCause(error);
    console.error(
      error instanceof SettingsError ? message : `Dutylane could not start: ${message || code}`,
    );
    process.exit(1);
  }
}
