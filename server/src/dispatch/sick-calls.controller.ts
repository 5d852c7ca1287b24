import {
  type SickCall,
  type SickCallOptions,
  type SickCallResult,
  sickCallSchema,
  type SickRequest,
  sickRequestSchema,
} from '@dutylane/domain/dispatch/sick-call';
import type { TimeOffRequest } from '@dutylane/domain/time-off/request';
import { Controller, Get, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Id, ValidBody, ValidQuery } from '../http/input';
import { SickCallsService } from './sick-calls.service';

@Controller('shifts/:id')
export class SickCallsController {
  constructor(private readonly sickCalls: SickCallsService) {}

  @Get('sick-call')
  @Allow('timeOff.manage')
  options(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidQuery(sickCallSchema) call: SickCall,
  ): Promise<SickCallOptions> {
    return this.sickCalls.options(caller, id, call);
  }

  @Post('sick-call')
  @Allow('timeOff.manage')
  record(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(sickCallSchema) call: SickCall,
  ): Promise<SickCallResult> {
    return this.sickCalls.record(caller, id, call);
  }

  @Post('sick-request')
  @Allow('company.use')
  request(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(sickRequestSchema) request: SickRequest,
  ): Promise<TimeOffRequest> {
    return this.sickCalls.request(caller, id, request);
  }
}
