import { IDEMPOTENCY_HEADER } from '@dutylane/domain/api/headers';
import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { digestOf } from '../sign-in/secrets';
import { SessionsService } from '../sign-in/sessions.service';
import {
  type Access,
  admit,
  Allow,
  type GuardedRequest,
  refuseIfDeactivated,
  type SignedIn,
} from './access';
import { invalidField, notAllowed, Refusal } from './refusal';

const MAX_KEY_LENGTH = 255;

function idempotencyOf(request: Request): SignedIn['idempotency'] {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidField(
      'invalid',
      'Idempotency-Key',
      `The key must have at most ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const body: unknown = request.body;
  const content = Buffer.isBuffer(body) ? digestOf(body) : JSON.stringify(body ?? {});
  return { key, fingerprint: digestOf(`${request.method} ${request.originalUrl} ${content}`) };
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.get(Allow, context.getHandler()) as Access | undefined;
    if (!access) throw notAllowed();
    if (access === 'anyone') return true;

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    const session = token && (await this.sessions.resume(token));
    if (!session) throw new Refusal(401, 'signed_out', 'Sign in to continue.');

    request.sender = { ...session, idempotency: idempotencyOf(request) };
    if (access === 'any-token') return true;

    refuseIfDeactivated(session.member);
    if (access === 'account') return true;

    admit(session.member, access);
    request.sender.permission = access;
    return true;
  }
}
