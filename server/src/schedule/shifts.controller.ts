import type { Page } from '@dutylane/domain/api/page';
import {
  type NewShift,
  newShiftSchema,
  type OwnShifts,
  type Shift,
  type ShiftEdit,
  shiftEditSchema,
  type ShiftQuery,
  shiftQuerySchema,
} from '@dutylane/domain/schedule/shift';
import { Controller, Get, Patch, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody, ValidQuery } from '../http/input';
import { ShiftsService } from './shifts.service';

@Controller()
export class ShiftsController {
  constructor(private readonly shifts: ShiftsService) {}

  @Get('shifts')
  @Allow('company.use')
  list(
    @Sender() caller: Caller,
    @ValidQuery(shiftQuerySchema) query: ShiftQuery,
  ): Promise<Page<Shift>> {
    return this.shifts.list(caller, query);
  }

  @Get('me/shifts')
  @Allow('company.use')
  listOwn(@Sender() caller: Caller): Promise<OwnShifts> {
    return this.shifts.listOwn(caller);
  }

  @Get('shifts/:id')
  @Allow('company.use')
  find(@Sender() caller: Caller, @Id() id: string): Promise<Shift> {
    return this.shifts.find(caller, id);
  }

  @Post('shifts')
  @Allow('company.use')
  add(@Sender() caller: Caller, @ValidBody(newShiftSchema) shift: NewShift): Promise<Shift> {
    return this.shifts.add(caller, shift);
  }

  @Patch('shifts/:id')
  @Allow('company.use')
  edit(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(shiftEditSchema) edit: ShiftEdit,
  ): Promise<Shift> {
    return this.shifts.edit(caller, id, edit);
  }

  @Action('shifts/:id/cancel')
  @Allow('company.use')
  cancel(@Sender() caller: Caller, @Id() id: string): Promise<Shift> {
    return this.shifts.cancel(caller, id);
  }
}
