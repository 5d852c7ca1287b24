import type { Page } from '@dutylane/domain/api/page';
import type { AttentionItem } from '@dutylane/domain/dispatch/attention';
import { Controller, Get } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { AttentionService } from './attention.service';

@Controller('attention')
export class AttentionController {
  constructor(private readonly attention: AttentionService) {}

  @Get()
  @Allow('fleet.manage')
  list(@Sender() caller: Caller): Promise<Page<AttentionItem>> {
    return this.attention.list(caller);
  }
}
