import type { Page } from '@dutylane/domain/api/page';
import {
  type Allowance,
  type AllowanceInput,
  allowanceSchema,
  type Balance,
  type BalanceQuery,
  balanceQuerySchema,
} from '@dutylane/domain/time-off/balance';
import {
  type BasisQuery,
  basisQuerySchema,
  type RequestBasis,
} from '@dutylane/domain/time-off/review';
import { Controller, Get, Put } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Id, ValidBody, ValidQuery } from '../http/input';
import { BalancesService } from './balances.service';

@Controller()
export class BalancesController {
  constructor(private readonly balances: BalancesService) {}

  @Get('timeoff/balances')
  @Allow('company.use')
  list(
    @Sender() caller: Caller,
    @ValidQuery(balanceQuerySchema) query: BalanceQuery,
  ): Promise<Page<Balance>> {
    return this.balances.list(caller, query);
  }

  @Get('timeoff/basis')
  @Allow('company.use')
  basis(
    @Sender() caller: Caller,
    @ValidQuery(basisQuerySchema) query: BasisQuery,
  ): Promise<RequestBasis> {
    return this.balances.basis(caller, query);
  }

  @Put('members/:uid/allowance')
  @Allow('timeOff.manage')
  setAllowance(
    @Sender() caller: Caller,
    @Id('uid') uid: string,
    @ValidBody(allowanceSchema) allowance: AllowanceInput,
  ): Promise<Allowance> {
    return this.balances.setAllowance(caller, uid, allowance);
  }
}
