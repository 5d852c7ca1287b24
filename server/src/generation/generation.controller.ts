import type { GenerationSummary } from '@dutylane/domain/schedule/rule';
import { Controller } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id } from '../http/input';
import { GenerationService } from './generation.service';

@Controller('rules')
export class GenerationController {
  constructor(private readonly generation: GenerationService) {}

  @Action('generate')
  @Allow('schedule.manage')
  generateAll(@Sender() caller: Caller): Promise<GenerationSummary> {
    return this.generation.generateAll(caller);
  }

  @Action(':id/generate')
  @Allow('schedule.manage')
  generateOne(@Sender() caller: Caller, @Id() id: string): Promise<GenerationSummary> {
    return this.generation.generateOne(caller, id);
  }
}
