import { APP_ID } from '@dutylane/domain/accounts/account';
import * as field from '@dutylane/domain/api/fields';
import { validate } from '@dutylane/domain/api/validate';
import * as yup from 'yup';

export abstract class Settings {
  abstract databaseUrl: string;
  abstract poolSize: number;
  abstract host: string;
  abstract port: number;
  /** How many reverse proxies stand in front, and so whose X-Forwarded headers are believed. */
  abstract trustedProxies: number;
  abstract pushRelayUrl: string | null;
  abstract logLevel: string;
  /** The only addresses that the sign-in page hands a code to. */
  abstract signInRedirects: string[];
}

/** Its message has one line for each mistake. */
export class SettingsError extends Error {}

function isPostgresAddress(address: string): boolean {
  // The address of a Unix socket may have a user and no host, which pg reads but URL does not.
  return /^postgres(ql)?:\/\//.test(address) && URL.canParse(address.replace('@/', '@socket/'));
}

/** fetch refuses an address that holds a user name or a password. */
function isRelayAddress(address: string): boolean {
  return /^https?:\/\/[^@]+$/.test(address) && URL.canParse(address);
}

function address(
  name: string,
  isValid: (address: string) => boolean,
  example: string,
): yup.StringSchema {
  const message = `${name} must be an address such as ${example}.`;
  return field.text(name, 2000).test('address', message, (value) => !value || isValid(value));
}

const environmentSchema = yup.object({
  DATABASE_URL: address(
    'DATABASE_URL',
    isPostgresAddress,
    'postgres://user:password@host:5432/dutylane',
  ).required(),
  DATABASE_POOL_SIZE: field.wholeNumber('DATABASE_POOL_SIZE', 2, 200).default(10),
  HOST: field
    .text('HOST', 253)
    .matches(/^[\w.:-]+$/, 'HOST must be a host name or an IP address.')
    .default('127.0.0.1'),
  PORT: field.wholeNumber('PORT', 0, 65535).default(3000),
  TRUSTED_PROXIES: field.wholeNumber('TRUSTED_PROXIES', 0, 10).default(0),
  PUSH_RELAY_URL: address(
    'PUSH_RELAY_URL',
    isRelayAddress,
    'http://127.0.0.1:8088, with no user name or password',
  ),
  LOG_LEVEL: field.choice('LOG_LEVEL', ['info', 'error', 'silent']).default('info'),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonEmpty = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = validate(environmentSchema, nonEmpty);
  if (!result.valid)
    throw new SettingsError(result.violations.map((each) => each.message).join('\n'));

  const { value } = result;
  return {
    databaseUrl: value.DATABASE_URL,
    poolSize: value.DATABASE_POOL_SIZE,
    host: value.HOST,
    port: value.PORT,
    trustedProxies: value.TRUSTED_PROXIES,
    pushRelayUrl: value.PUSH_RELAY_URL ?? null,
    logLevel: value.LOG_LEVEL,
    signInRedirects: [`${APP_ID}://signed-in`],
  };
}
