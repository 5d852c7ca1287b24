import {
  type Company,
  type CompanyEdit,
  companyEditSchema,
  type NewCompany,
  newCompanySchema,
} from '@dutylane/domain/team/company';
import { type Join, joinSchema } from '@dutylane/domain/team/invite';
import type { Member } from '@dutylane/domain/team/member';
import { Controller, Patch, Post } from '@nestjs/common';
import { Allow, type Caller, Sender, type SignedIn } from '../http/access';
import { ValidBody } from '../http/input';
import { CompanyService } from './company.service';
import { CompanySetupService } from './company-setup.service';

@Controller('company')
export class CompanyController {
  constructor(
    private readonly setup: CompanySetupService,
    private readonly company: CompanyService,
  ) {}

  @Post()
  @Allow('account')
  create(
    @Sender() signedIn: SignedIn,
    @ValidBody(newCompanySchema) company: NewCompany,
  ): Promise<Company> {
    return this.setup.create(signedIn, company);
  }

  @Post('join')
  @Allow('account')
  join(@Sender() signedIn: SignedIn, @ValidBody(joinSchema) { code }: Join): Promise<Member> {
    return this.setup.join(signedIn, code);
  }

  @Patch()
  @Allow('company.manage')
  edit(
    @Sender() caller: Caller,
    @ValidBody(companyEditSchema) edit: CompanyEdit,
  ): Promise<Company> {
    return this.company.edit(caller, edit);
  }
}
