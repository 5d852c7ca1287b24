import { expect, test } from 'vitest';
import { secureServerUrl } from './server-url';

test('an HTTPS address is taken, without its spaces and last slash', () => {
  expect(secureServerUrl(' https://duty.example/api/ ')).toBe('https://duty.example/api');
});

test.each([
  undefined,
  '',
  'http://duty.example',
  'http://127.0.0.1:3000',
  'duty.example',
  'https://',
  'https://duty example',
])('%j is refused as an address', (address) => {
  expect(secureServerUrl(address)).toBeNull();
});
