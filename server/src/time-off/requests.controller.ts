import type { Page } from '@dutylane/domain/api/page';
import {
  type Denial,
  denialSchema,
  type NewRequest,
  newRequestSchema,
  type RequestQuery,
  requestQuerySchema,
  type TimeOffRequest,
} from '@dutylane/domain/time-off/request';
import type { RequestReview } from '@dutylane/domain/time-off/review';
import { Controller, Get, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody, ValidQuery } from '../http/input';
import { RequestsService } from './requests.service';
import { ReviewService } from './review.service';

@Controller('timeoff')
export class RequestsController {
  constructor(
    private readonly requests: RequestsService,
    private readonly reviews: ReviewService,
  ) {}

  @Get()
  @Allow('company.use')
  list(
    @Sender() caller: Caller,
    @ValidQuery(requestQuerySchema) query: RequestQuery,
  ): Promise<Page<TimeOffRequest>> {
    return this.requests.list(caller, query);
  }

  @Get(':id')
  @Allow('company.use')
  find(@Sender() caller: Caller, @Id() id: string): Promise<TimeOffRequest> {
    return this.requests.find(caller, id);
  }

  @Get(':id/review')
  @Allow('timeOff.manage')
  review(@Sender() caller: Caller, @Id() id: string): Promise<RequestReview> {
    return this.reviews.review(caller, id);
  }

  @Post()
  @Allow('company.use')
  file(
    @Sender() caller: Caller,
    @ValidBody(newRequestSchema) request: NewRequest,
  ): Promise<TimeOffRequest> {
    return this.requests.file(caller, request);
  }

  @Action(':id/approve')
  @Allow('timeOff.manage')
  approve(@Sender() caller: Caller, @Id() id: string): Promise<TimeOffRequest> {
    return this.requests.approve(caller, id);
  }

  @Action(':id/deny')
  @Allow('timeOff.manage')
  deny(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(denialSchema) { reason }: Denial,
  ): Promise<TimeOffRequest> {
    return this.requests.deny(caller, id, reason);
  }

  @Action(':id/cancel')
  @Allow('company.use')
  cancel(@Sender() caller: Caller, @Id() id: string): Promise<TimeOffRequest> {
    return this.requests.cancel(caller, id);
  }
}
