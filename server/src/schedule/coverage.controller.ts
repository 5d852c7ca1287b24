import { dateRangeSchema } from '@dutylane/domain/api/queries';
import type { DateRange } from '@dutylane/domain/calendar/dates';
import type { CoveragePage } from '@dutylane/domain/schedule/coverage';
import { Controller, Get } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { ValidQuery } from '../http/input';
import { CoverageService } from './coverage.service';

@Controller('coverage')
export class CoverageController {
  constructor(private readonly coverage: CoverageService) {}

  @Get()
  @Allow('company.use')
  list(
    @Sender() caller: Caller,
    @ValidQuery(dateRangeSchema) range: DateRange,
  ): Promise<CoveragePage> {
    return this.coverage.list(caller, range);
  }
}
