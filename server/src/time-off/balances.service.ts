import { type Page, wholeList } from '@dutylane/domain/api/page';
import { addDays, LAST_YEAR, wholeYear, yearOf } from '@dutylane/domain/calendar/dates';
import {
  type Allowance,
  type AllowanceInput,
  type Balance,
  balanceOf,
  type BalanceQuery,
} from '@dutylane/domain/time-off/balance';
import {
  BASIS_DAYS_BACK,
  type BasisQuery,
  type RequestBasis,
} from '@dutylane/domain/time-off/review';
import { compareTypes } from '@dutylane/domain/time-off/type';
import { Injectable } from '@nestjs/common';
import { CompanyData } from '../database/company-data';
import { only } from '../database/rows';
import { allowances } from '../database/tables/time-off';
import type { Caller } from '../http/access';
import { loadMember, loadSubject } from '../team/member-queries';
import { loadBasis, loadLedger } from './load-basis';
import { loadType, loadTypes } from './request-queries';

@Injectable()
export class BalancesService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller, query: BalanceQuery): Promise<Page<Balance>> {
    const view = this.data.view(caller);
    const member = await loadSubject(view, query.memberUid, 'timeOff.manage');
    const year = query.year ?? yearOf(view.today);
    const ledger = await loadLedger(view, member.uid, wholeYear(year));
    const types = await loadTypes(view);
    return wholeList(types.sort(compareTypes).map((type) => balanceOf(type, year, ledger)));
  }

  async basis(caller: Caller, query: BasisQuery): Promise<RequestBasis> {
    const view = this.data.view(caller);
    const member = await loadSubject(view, query.memberUid, 'timeOff.manage');
    const from = query.from ?? addDays(view.today, -BASIS_DAYS_BACK);
    return loadBasis(view, member, { from, to: wholeYear(LAST_YEAR).to });
  }

  setAllowance(caller: Caller, memberUid: string, allowance: AllowanceInput): Promise<Allowance> {
    return this.data.write(caller, async (write) => {
      await loadMember(write, memberUid);
      await loadType(write, allowance.typeId);
      return only(
        await write.db
          .insert(allowances)
          .values({ ...allowance, memberUid, companyId: write.company.id })
          .onConflictDoUpdate({
            target: [allowances.memberUid, allowances.typeId, allowances.year],
            set: { hours: allowance.hours },
          })
          .returning(),
      );
    });
  }
}
