import type { Page } from '@dutylane/domain/api/page';
import { type Invite, type NewInvite, newInviteSchema } from '@dutylane/domain/team/invite';
import { Controller, Get, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody } from '../http/input';
import { InvitesService } from './invites.service';

@Controller('invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get()
  @Allow('team.manage')
  list(@Sender() caller: Caller): Promise<Page<Invite>> {
    return this.invites.list(caller);
  }

  @Post()
  @Allow('team.manage')
  create(@Sender() caller: Caller, @ValidBody(newInviteSchema) invite: NewInvite): Promise<Invite> {
    return this.invites.create(caller, invite);
  }

  @Action(':id/revoke')
  @Allow('team.manage')
  revoke(@Sender() caller: Caller, @Id() id: string): Promise<Invite> {
    return this.invites.revoke(caller, id);
  }
}
