import type { DateRange } from '@dutylane/domain/calendar/dates';
import type { CoveragePage } from '@dutylane/domain/schedule/coverage';
import { Injectable } from '@nestjs/common';
import { CompanyData } from '../database/company-data';
import type { Caller } from '../http/access';
import { loadCoverage } from './slot-queries';

@Injectable()
export class CoverageService {
  constructor(private readonly data: CompanyData) {}

  list(caller: Caller, range: DateRange): Promise<CoveragePage> {
    return loadCoverage(this.data.view(caller), range);
  }
}
