import { expect, test } from 'vitest';
import { simulate } from '../../dev/offline/simulation';
import { serverForThisFile } from '../support/file-server';
import { newAdmin } from '../support/people';

const server = await serverForThisFile();

test.each([11, 2027, 48_611])(
  'through faults and restarts, each write ends saved once or under "Not sent" (seed %i)',
  async (seed) => {
    const admin = await newAdmin(server);

    const tally = await simulate({ admin, login: admin.login, writes: 80, seed });

    expect(tally).toMatchObject({ lost: [], doubled: [], wronglyRefused: [] });
    expect(tally.saved).toBeGreaterThan(50);
    expect(tally.restarts).toBeGreaterThan(1);
  },
);
