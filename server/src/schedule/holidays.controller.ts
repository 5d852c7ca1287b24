import type { Page } from '@dutylane/domain/api/page';
import { type Holiday, type NewHoliday, newHolidaySchema } from '@dutylane/domain/schedule/holiday';
import { Controller, Delete, Get, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Id, ValidBody } from '../http/input';
import { HolidaysService } from './holidays.service';

@Controller('holidays')
export class HolidaysController {
  constructor(private readonly holidays: HolidaysService) {}

  @Get()
  @Allow('company.use')
  list(@Sender() caller: Caller): Promise<Page<Holiday>> {
    return this.holidays.list(caller);
  }

  @Post()
  @Allow('company.manage')
  add(
    @Sender() caller: Caller,
    @ValidBody(newHolidaySchema) holiday: NewHoliday,
  ): Promise<Holiday> {
    return this.holidays.add(caller, holiday);
  }

  @Delete(':id')
  @Allow('company.manage')
  remove(@Sender() caller: Caller, @Id() id: string): Promise<Holiday> {
    return this.holidays.remove(caller, id);
  }
}
