import {
  type CodeExchange,
  codeExchangeSchema,
  type Identity,
} from '@dutylane/domain/accounts/account';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { Allow, Sender, type SignedIn } from '../http/access';
import { Action, ValidBody } from '../http/input';
import { SessionsService } from './sessions.service';

@Controller()
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Action('auth/session')
  @Allow('anyone')
  start(@ValidBody(codeExchangeSchema) exchange: CodeExchange): Promise<{ token: string }> {
    return this.sessions.start(exchange);
  }

  @Get('me')
  @Allow('account')
  identity(@Sender() { account, member, company }: SignedIn): Identity {
    return { account, member, company };
  }

  @Post('auth/signout')
  @HttpCode(204)
  @Allow('any-token')
  signOut(@Sender() signedIn: SignedIn): Promise<void> {
    return this.sessions.end(signedIn.sessionId);
  }
}
