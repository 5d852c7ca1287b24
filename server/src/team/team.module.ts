import { Module } from '@nestjs/common';
import { SignInModule } from '../sign-in/sign-in.module';
import { CompanyController } from './company.controller';
import { CompanyService } from './company.service';
import { CompanySetupService } from './company-setup.service';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({
  imports: [SignInModule],
  controllers: [CompanyController, MembersController, InvitesController],
  providers: [CompanySetupService, CompanyService, MembersService, InvitesService],
})
export class TeamModule {}
