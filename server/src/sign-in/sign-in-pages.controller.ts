import {
  credentialsSchema,
  newAccountSchema,
  passwordResetSchema,
} from '@dutylane/domain/accounts/account';
import { Controller, Get, Ip, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Allow } from '../http/access';
import { checked } from '../http/input';
import { type FormPage, sendPage, showErrorsOn } from '../pages/form-page';
import { Settings } from '../settings';
import { CredentialsService, type ProvenAccount } from './credentials.service';
import { type HandBack, handBackSchema, handBackUrl } from './hand-back';
import { PasswordsService } from './passwords.service';
import { SessionsService } from './sessions.service';
import { BAD_LINK_PAGE, resetForm, signInForm, signUpForm } from './sign-in-forms';

type Form = (handBack: HandBack) => FormPage;

/** The pages that the app opens in the system browser. They set no cookie, since phones are shared. */
@Controller('auth')
export class SignInPagesController {
  constructor(
    private readonly settings: Settings,
    private readonly credentials: CredentialsService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
  ) {}

  @Get('sign-in')
  @Allow('anyone')
  showSignIn(@Res() response: Response): void {
    this.show(response, signInForm);
  }

  @Post('sign-in')
  @Allow('anyone')
  signIn(@Res() response: Response): Promise<void> {
    return this.submit(response, signInForm, (body) =>
      this.credentials.verify(checked(credentialsSchema, body)),
    );
  }

  @Get('sign-up')
  @Allow('anyone')
  showSignUp(@Res() response: Response): void {
    this.show(response, signUpForm);
  }

  @Post('sign-up')
  @Allow('anyone')
  signUp(@Res() response: Response, @Ip() address: string): Promise<void> {
    return this.submit(response, signUpForm, (body) =>
      this.credentials.createAccount(checked(newAccountSchema, body), address),
    );
  }

  @Get('reset')
  @Allow('anyone')
  showReset(@Res() response: Response): void {
    this.show(response, resetForm);
  }

  @Post('reset')
  @Allow('anyone')
  reset(@Res() response: Response): Promise<void> {
    return this.submit(response, resetForm, (body) =>
      this.passwords.reset(checked(passwordResetSchema, body)),
    );
  }

  private show(response: Response, form: Form): void {
    sendPage(response, form(this.readHandBack(response, response.req.query)));
  }

  private async submit(
    response: Response,
    form: Form,
    identify: (body: unknown) => Promise<ProvenAccount>,
  ): Promise<void> {
    const body: unknown = response.req.body;
    const handBack = this.readHandBack(response, body);
    showErrorsOn(response, form(handBack));
    const code = await this.sessions.issueCode(await identify(body), handBack.code_challenge);
    response.redirect(303, handBackUrl(handBack, code));
  }

  private readHandBack(response: Response, input: unknown): HandBack {
    showErrorsOn(response, BAD_LINK_PAGE);
    return checked(handBackSchema(this.settings.signInRedirects), input);
  }
}
