import type { Identity } from '@dutylane/domain/accounts/account';
import type { Company } from '@dutylane/domain/team/company';
import type { Member } from '@dutylane/domain/team/member';
import { can, type Permission } from '@dutylane/domain/team/permissions';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { notAllowed, Refusal } from './refusal';

/**
 * Who a route is for: `anyone` needs no token, `any-token` admits even a deactivated member,
 * `account` admits someone with no company yet, and a permission needs an active member who has it.
 */
export type Access = 'anyone' | 'any-token' | 'account' | Permission;

/** Every route declares this. One that doesn't is refused. */
export const Allow = Reflector.createDecorator<Access>();

export interface SignedIn extends Identity {
  sessionId: string;
  /** The request's Idempotency-Key, with a digest of what it asked for. */
  idempotency: { key: string; fingerprint: string } | null;
}

/** The sender of a request to a route that needs a permission. */
export interface Caller extends SignedIn {
  member: Member;
  company: Company;
  permission: Permission;
}

export interface GuardedRequest extends Request {
  sender?: SignedIn & { permission?: Permission };
}

/** Hands a handler its `SignedIn` or its `Caller`. */
export const Sender = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<GuardedRequest>().sender,
);

export function refuseIfDeactivated(member: Member | null): void {
  if (member && !member.active) {
    throw new Refusal(
      403,
      'member_deactivated',
      'Your company has deactivated you. Ask your admin, or leave the company from the sign-in page.',
    );
  }
}

export function noCompany(): Refusal {
  return new Refusal(403, 'no_company', 'This account is not in a company.');
}

export function admit(member: Member | null, permission: Permission): Member {
  if (!member) throw noCompany();
  refuseIfDeactivated(member);
  if (!can(member, permission)) throw notAllowed();
  return member;
}
