import type { Page } from '@dutylane/domain/api/page';
import {
  type NewType,
  newTypeSchema,
  type TimeOffType,
  type TypeEdit,
  typeEditSchema,
} from '@dutylane/domain/time-off/type';
import { Controller, Get, Patch, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Id, ValidBody } from '../http/input';
import { TypesService } from './types.service';

@Controller('timeoff/types')
export class TypesController {
  constructor(private readonly types: TypesService) {}

  @Get()
  @Allow('company.use')
  list(@Sender() caller: Caller): Promise<Page<TimeOffType>> {
    return this.types.list(caller);
  }

  @Post()
  @Allow('timeOff.manage')
  add(@Sender() caller: Caller, @ValidBody(newTypeSchema) type: NewType): Promise<TimeOffType> {
    return this.types.add(caller, type);
  }

  @Patch(':id')
  @Allow('timeOff.manage')
  edit(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(typeEditSchema) edit: TypeEdit,
  ): Promise<TimeOffType> {
    return this.types.edit(caller, id, edit);
  }
}
