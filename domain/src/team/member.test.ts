import { describe, expect, it } from 'vitest';
import { profileEditSchema } from './member';

describe('a phone number', () => {
  it.each(['+1 312 555 0142', '(312) 555-0142', '030/1234567', '312.555.0142 ext. 12', ''])(
    'may be "%s"',
    (phone) => {
      expect(profileEditSchema.isValidSync({ phone })).toBe(true);
    },
  );

  it.each(['ask Dana', '+()', '(--)', '1..'])('may not be "%s"', (phone) => {
    expect(profileEditSchema.isValidSync({ phone })).toBe(false);
  });
});
