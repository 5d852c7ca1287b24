import { Module } from '@nestjs/common';
import { AlertsController } from './alerts.controller';
import { AlertsService } from './alerts.service';
import { PushController } from './push.controller';
import { Pusher } from './pusher';

@Module({
  controllers: [AlertsController, PushController],
  providers: [AlertsService, Pusher],
  exports: [Pusher],
})
export class AlertsModule {}
