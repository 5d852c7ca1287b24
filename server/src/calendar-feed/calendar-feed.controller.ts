import type { CalendarFeed, NewCalendarFeed } from '@dutylane/domain/spreadsheets/calendar-feed';
import { Controller, Delete, Get, Header, Param, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { CalendarFeedService } from './calendar-feed.service';

@Controller('calendar-feed')
export class CalendarFeedController {
  constructor(private readonly feeds: CalendarFeedService) {}

  @Get()
  @Allow('company.use')
  find(@Sender() caller: Caller): Promise<CalendarFeed> {
    return this.feeds.find(caller);
  }

  @Post()
  @Allow('company.use')
  create(@Sender() caller: Caller): Promise<NewCalendarFeed> {
    return this.feeds.create(caller);
  }

  @Delete()
  @Allow('company.use')
  revoke(@Sender() caller: Caller): Promise<CalendarFeed> {
    return this.feeds.revoke(caller);
  }

  /** A calendar app cannot sign in, so the token in the address is its only proof. */
  @Get(':token/shifts.ics')
  @Allow('anyone')
  @Header('Content-Type', 'text/calendar; charset=utf-8')
  read(@Param('token') token: string): Promise<string> {
    return this.feeds.read(token);
  }
}
