import type { Page } from '@dutylane/domain/api/page';
import {
  type Colleague,
  type Member,
  type MemberEdit,
  memberEditSchema,
  type MemberName,
  type NewMember,
  newMemberSchema,
  type ProfileEdit,
  profileEditSchema,
} from '@dutylane/domain/team/member';
import { Controller, Get, Patch, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Id, ValidBody } from '../http/input';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('members')
  @Allow('team.view')
  list(@Sender() caller: Caller): Promise<Page<Colleague>> {
    return this.members.list(caller);
  }

  @Get('members/names')
  @Allow('company.use')
  listNames(@Sender() caller: Caller): Promise<Page<MemberName>> {
    return this.members.listNames(caller);
  }

  @Post('members')
  @Allow('team.manage')
  add(@Sender() caller: Caller, @ValidBody(newMemberSchema) member: NewMember): Promise<Member> {
    return this.members.add(caller, member);
  }

  @Patch('members/:uid')
  @Allow('team.manage')
  edit(
    @Sender() caller: Caller,
    @Id('uid') uid: string,
    @ValidBody(memberEditSchema) edit: MemberEdit,
  ): Promise<Member> {
    return this.members.edit(caller, uid, edit);
  }

  @Patch('me')
  @Allow('company.use')
  editProfile(
    @Sender() caller: Caller,
    @ValidBody(profileEditSchema) edit: ProfileEdit,
  ): Promise<Member> {
    return this.members.editProfile(caller, edit);
  }
}
