import { type Page, wholeList } from '@dutylane/domain/api/page';
import type { DateRange } from '@dutylane/domain/calendar/dates';
import type { SlotCoverage } from '@dutylane/domain/schedule/coverage';
import { Injectable } from '@nestjs/common';
import { CompanyData } from '../database/company-data';
import type { Caller } from '../http/access';
import { loadCoverage } from './slot-queries';

@Injectable()
export class CoverageService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller, range: DateRange): Promise<Page<SlotCoverage>> {
    return wholeList(await loadCoverage(this.data.view(caller), range));
  }
}
