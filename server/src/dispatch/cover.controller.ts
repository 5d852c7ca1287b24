import {
  type Cover,
  type CoverOptions,
  coverSchema,
  slotKeySchema,
} from '@dutylane/domain/dispatch/cover';
import type { SlotKey } from '@dutylane/domain/schedule/coverage';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { Controller, Get, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { ValidBody, ValidQuery } from '../http/input';
import { CoverService } from './cover.service';

@Controller('cover')
export class CoverController {
  constructor(private readonly cover: CoverService) {}

  @Get()
  @Allow('schedule.manage')
  options(
    @Sender() caller: Caller,
    @ValidQuery(slotKeySchema) slot: SlotKey,
  ): Promise<CoverOptions> {
    return this.cover.options(caller, slot);
  }

  @Post()
  @Allow('schedule.manage')
  assign(@Sender() caller: Caller, @ValidBody(coverSchema) cover: Cover): Promise<Shift> {
    return this.cover.assign(caller, cover);
  }
}
