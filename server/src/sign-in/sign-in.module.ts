import { Module } from '@nestjs/common';
import { StyleController } from '../pages/style.controller';
import { CredentialsService } from './credentials.service';
import { PasswordsService } from './passwords.service';
import { SessionsController } from './sessions.controller';
import { SessionsService } from './sessions.service';
import { SignInPagesController } from './sign-in-pages.controller';
import { Throttle } from './throttle';

@Module({
  controllers: [SignInPagesController, SessionsController, StyleController],
  providers: [CredentialsService, PasswordsService, SessionsService, Throttle],
  exports: [CredentialsService, PasswordsService, SessionsService, Throttle],
})
export class SignInModule {}
