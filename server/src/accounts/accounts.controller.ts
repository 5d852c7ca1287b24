import {
  type AccountDeletion,
  accountDeletionSchema,
  type PasswordChange,
  passwordChangeSchema,
  type ResetCode,
} from '@dutylane/domain/accounts/account';
import { type CompanyDeletion, companyDeletionSchema } from '@dutylane/domain/team/company';
import { Controller, HttpCode, Post } from '@nestjs/common';
import { Allow, type Caller, Sender, type SignedIn } from '../http/access';
import { Id, ValidBody } from '../http/input';
import { CredentialsService } from '../sign-in/credentials.service';
import { PasswordsService } from '../sign-in/passwords.service';
import { DeparturesService } from './departures.service';
import { ResetCodesService } from './reset-codes.service';

@Controller()
export class AccountsController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly passwords: PasswordsService,
    private readonly resetCodes: ResetCodesService,
    private readonly departures: DeparturesService,
  ) {}

  @Post('me/password')
  @HttpCode(204)
  @Allow('account')
  changePassword(
    @Sender() signedIn: SignedIn,
    @ValidBody(passwordChangeSchema) change: PasswordChange,
  ): Promise<void> {
    return this.passwords.change(signedIn, change);
  }

  @Post('members/:uid/reset-code')
  @Allow('team.manage')
  issueResetCode(@Sender() caller: Caller, @Id('uid') uid: string): Promise<ResetCode> {
    return this.resetCodes.issueFor(caller, uid);
  }

  @Post('company/leave')
  @HttpCode(204)
  @Allow('company.use')
  leaveCompany(@Sender() { account }: Caller): Promise<void> {
    return this.departures.leaveCompany(account);
  }

  @Post('company/delete')
  @HttpCode(204)
  @Allow('company.manage')
  deleteCompany(
    @Sender() { account }: Caller,
    @ValidBody(companyDeletionSchema) input: CompanyDeletion,
  ): Promise<void> {
    return this.departures.deleteCompany(account, input.companyName);
  }

  @Post('me/delete')
  @HttpCode(204)
  @Allow('account')
  async deleteAccount(
    @Sender() { account }: SignedIn,
    @ValidBody(accountDeletionSchema) { password }: AccountDeletion,
  ): Promise<void> {
    await this.credentials.verify({ email: account.email, password }, 'That is not your password.');
    await this.departures.deleteAccount(account);
  }
}
