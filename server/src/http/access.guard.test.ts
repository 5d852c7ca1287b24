import 'reflect-metadata';
import { Reflector } from '@nestjs/core';
import { expect, it } from 'vitest';
import { AccessGuard } from './access.guard';

it('refuses a route that does not say who it is for', async () => {
  const undeclaredHandler = () => 'private data';

  const verdict = new AccessGuard(new Reflector()).canActivate({
    getHandler: () => undeclaredHandler,
  });

  await expect(verdict).rejects.toMatchObject({ status: 403, code: 'not_allowed' });
});
