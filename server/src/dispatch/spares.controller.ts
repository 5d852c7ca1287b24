import type { Page } from '@dutylane/domain/api/page';
import { type SpareOptions, type Swap, swapSchema } from '@dutylane/domain/dispatch/spares';
import type { Shift } from '@dutylane/domain/schedule/shift';
import { Controller, Get } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody } from '../http/input';
import { SparesService } from './spares.service';

@Controller('vehicles/:id')
export class SparesController {
  constructor(private readonly spares: SparesService) {}

  @Get('spares')
  @Allow('fleet.manage')
  options(@Sender() caller: Caller, @Id() id: string): Promise<SpareOptions> {
    return this.spares.options(caller, id);
  }

  @Action('swap')
  @Allow('fleet.manage')
  swap(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(swapSchema) swap: Swap,
  ): Promise<Page<Shift>> {
    return this.spares.swap(caller, id, swap);
  }
}
