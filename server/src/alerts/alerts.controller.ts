import {
  type Alert,
  type AlertPage,
  type ReadAll,
  readAllSchema,
} from '@dutylane/domain/alerts/alert';
import { type PageQuery, pageQuerySchema } from '@dutylane/domain/api/queries';
import { Controller, Get } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody, ValidQuery } from '../http/input';
import { AlertsService } from './alerts.service';

@Controller('alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @Allow('company.use')
  list(
    @Sender() caller: Caller,
    @ValidQuery(pageQuerySchema) query: PageQuery,
  ): Promise<AlertPage> {
    return this.alerts.list(caller, query);
  }

  @Action('read')
  @Allow('company.use')
  markAllRead(
    @Sender() caller: Caller,
    @ValidBody(readAllSchema) input: ReadAll,
  ): Promise<{ unreadCount: number }> {
    return this.alerts.markAllRead(caller, input);
  }

  @Action(':id/read')
  @Allow('company.use')
  markRead(@Sender() caller: Caller, @Id() id: string): Promise<Alert> {
    return this.alerts.markRead(caller, id);
  }

  @Action(':id/dismiss')
  @Allow('company.use')
  dismiss(@Sender() caller: Caller, @Id() id: string): Promise<Alert> {
    return this.alerts.markRead(caller, id, { dismissed: true });
  }
}
