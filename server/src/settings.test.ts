import { expect, it } from 'vitest';
import { readSettings } from './settings';

const DATABASE_URL = 'postgres://dutylane:secret@127.0.0.1:5432/dutylane';

it('needs only the database, and by default listens on loopback and trusts no proxy', () => {
  expect(readSettings({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    poolSize: 10,
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: 0,
    pushRelayUrl: null,
    logLevel: 'info',
    signInRedirects: ['com.dutylane.app://signed-in'],
  });
});

it('takes an empty setting for one that is not set', () => {
  expect(readSettings({ DATABASE_URL, PORT: '', PUSH_RELAY_URL: '' })).toMatchObject({
    port: 3000,
    pushRelayUrl: null,
  });
});

it.each([
  'postgresql:///dutylane?host=/run/postgresql',
  'postgres://dutylane@/dutylane?host=/run/postgresql',
])('accepts the socket address %s', (address) => {
  expect(readSettings({ DATABASE_URL: address }).databaseUrl).toBe(address);
});

it.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/dutylane'],
  ['DATABASE_POOL_SIZE', '1'],
  ['HOST', 'http://127.0.0.1'],
  ['PORT', '65536'],
  ['TRUSTED_PROXIES', 'true'],
  ['PUSH_RELAY_URL', '127.0.0.1:8088'],
  ['PUSH_RELAY_URL', 'http://user:secret@127.0.0.1:8088'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s in one line that names it', (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(new RegExp(`^${name} .*$`));
});

it('does not repeat a mistaken address, which may hold a password', () => {
  expect(() => readSettings({ DATABASE_URL: 'dutylane:secret@127.0.0.1' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
