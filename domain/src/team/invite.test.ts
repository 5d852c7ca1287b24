import { describe, expect, it } from 'vitest';
import { inviteStatus } from './invite';

const EXPIRY = '2027-06-08T15:00:00.000Z';
const invite = { expiresAt: EXPIRY, usedBy: null, revoked: false };

describe('an invite', () => {
  it('is open until its expiry', () => {
    expect(inviteStatus(invite, new Date('2027-06-08T14:59:59Z'))).toBe('open');
  });

  it('is expired from its expiry on', () => {
    expect(inviteStatus(invite, new Date(EXPIRY))).toBe('expired');
  });

  it('still shows as used after its expiry', () => {
    expect(inviteStatus({ ...invite, usedBy: 'ana' }, new Date(EXPIRY))).toBe('used');
  });

  it('still shows as revoked after its expiry', () => {
    expect(inviteStatus({ ...invite, revoked: true }, new Date(EXPIRY))).toBe('revoked');
  });
});
