import { type Account, credentialsSchema } from '@dutylane/domain/accounts/account';
import { companyDeletionSchema } from '@dutylane/domain/team/company';
import { Controller, Get, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Allow } from '../http/access';
import { checked } from '../http/input';
import { type FormPage, sendPage, showErrorsOn } from '../pages/form-page';
import { CredentialsService } from '../sign-in/credentials.service';
import {
  ACCOUNT_PAGE,
  DELETE_ACCOUNT_FORM,
  DELETE_COMPANY_FORM,
  LEAVE_FORM,
} from './account-forms';
import { DeparturesService } from './departures.service';

/** Each form takes the email and password itself, so the pages need no sign-in and no cookie. */
@Controller('account')
export class AccountPagesController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly departures: DeparturesService,
  ) {}

  @Get()
  @Allow('anyone')
  showChoices(@Res() response: Response): void {
    sendPage(response, ACCOUNT_PAGE);
  }

  @Get('leave')
  @Allow('anyone')
  showLeave(@Res() response: Response): void {
    sendPage(response, LEAVE_FORM);
  }

  @Post('leave')
  @Allow('anyone')
  leave(@Res() response: Response): Promise<void> {
    return this.submit(response, LEAVE_FORM, 'You have left the company', (account) =>
      this.departures.leaveCompany(account),
    );
  }

  @Get('delete')
  @Allow('anyone')
  showDeleteAccount(@Res() response: Response): void {
    sendPage(response, DELETE_ACCOUNT_FORM);
  }

  @Post('delete')
  @Allow('anyone')
  deleteAccount(@Res() response: Response): Promise<void> {
    return this.submit(response, DELETE_ACCOUNT_FORM, 'Your account is deleted', (account) =>
      this.departures.deleteAccount(account),
    );
  }

  @Get('delete-company')
  @Allow('anyone')
  showDeleteCompany(@Res() response: Response): void {
    sendPage(response, DELETE_COMPANY_FORM);
  }

  @Post('delete-company')
  @Allow('anyone')
  deleteCompany(@Res() response: Response): Promise<void> {
    return this.submit(response, DELETE_COMPANY_FORM, 'The company is deleted', (account) =>
      this.departures.deleteCompany(
        account,
        checked(companyDeletionSchema, response.req.body).companyName,
      ),
    );
  }

  private async submit(
    response: Response,
    form: FormPage,
    outcome: string,
    act: (account: Account) => Promise<void>,
  ): Promise<void> {
    showErrorsOn(response, form);
    await act(await this.credentials.verify(checked(credentialsSchema, response.req.body)));
    sendPage(response, { title: outcome, paragraphs: ['You can close this page.'] });
  }
}
