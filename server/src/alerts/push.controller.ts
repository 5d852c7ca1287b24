import {
  type DeviceToken,
  deviceTokenSchema,
  type PushStatus,
} from '@dutylane/domain/alerts/alert';
import { Controller, Get, Put } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { ValidBody } from '../http/input';
import { PushGateway } from './push-gateway';

@Controller('me/push')
export class PushController {
  constructor(private readonly gateway: PushGateway) {}

  @Get()
  @Allow('company.use')
  status(): PushStatus {
    return { delivers: this.gateway.delivers };
  }

  @Put()
  @Allow('company.use')
  async register(
    @Sender() caller: Caller,
    @ValidBody(deviceTokenSchema) token: DeviceToken,
  ): Promise<PushStatus> {
    await this.gateway.register({ ...token, sessionId: caller.sessionId });
    return this.status();
  }
}
