import type { Page } from '@dutylane/domain/api/page';
import { dateRangeSchema } from '@dutylane/domain/api/queries';
import type { DateRange } from '@dutylane/domain/calendar/dates';
import { type Opening, type Seat, seatSchema } from '@dutylane/domain/dispatch/openings';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { Controller, Get, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody, ValidQuery } from '../http/input';
import { OpeningsService } from './openings.service';

@Controller()
export class OpeningsController {
  constructor(private readonly openings: OpeningsService) {}

  @Get('openings')
  @Allow('company.use')
  list(
    @Sender() caller: Caller,
    @ValidQuery(dateRangeSchema) range: DateRange,
  ): Promise<Page<Opening>> {
    return this.openings.list(caller, range);
  }

  @Post('openings/take')
  @Allow('company.use')
  takeSeat(@Sender() caller: Caller, @ValidBody(seatSchema) seat: Seat): Promise<Shift> {
    return this.openings.takeSeat(caller, seat);
  }

  @Action('shifts/:id/offer')
  @Allow('company.use')
  offer(@Sender() caller: Caller, @Id() id: string): Promise<Shift> {
    return this.openings.setOffered(caller, id, true);
  }

  @Action('shifts/:id/withdraw-offer')
  @Allow('company.use')
  withdrawOffer(@Sender() caller: Caller, @Id() id: string): Promise<Shift> {
    return this.openings.setOffered(caller, id, false);
  }

  @Action('shifts/:id/take')
  @Allow('company.use')
  takeOffer(@Sender() caller: Caller, @Id() id: string): Promise<Shift> {
    return this.openings.takeOffer(caller, id);
  }
}
