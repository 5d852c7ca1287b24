import { Module } from '@nestjs/common';
import { SignInModule } from '../sign-in/sign-in.module';
import { AccountPagesController } from './account-pages.controller';
import { AccountsController } from './accounts.controller';
import { DeparturesService } from './departures.service';
import { ResetCodesService } from './reset-codes.service';

@Module({
  imports: [SignInModule],
  controllers: [AccountsController, AccountPagesController],
  providers: [DeparturesService, ResetCodesService],
})
export class AccountsModule {}
