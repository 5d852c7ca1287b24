import type { Page } from '@dutylane/domain/api/page';
import {
  type Issue,
  type IssueQuery,
  issueQuerySchema,
  type NewIssue,
  newIssueSchema,
  type NewNote,
  newNoteSchema,
  type RepairClosing,
  repairClosingSchema,
  type StatusMove,
  statusMoveSchema,
} from '@dutylane/domain/fleet/issue';
import { Controller, Get, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody, ValidQuery } from '../http/input';
import { IssuesService } from './issues.service';

@Controller('issues')
export class IssuesController {
  constructor(private readonly issues: IssuesService) {}

  @Get()
  @Allow('company.use')
  list(
    @Sender() caller: Caller,
    @ValidQuery(issueQuerySchema) query: IssueQuery,
  ): Promise<Page<Issue>> {
    return this.issues.list(caller, query);
  }

  @Get(':id')
  @Allow('company.use')
  find(@Sender() caller: Caller, @Id() id: string): Promise<Issue> {
    return this.issues.find(caller, id);
  }

  @Post()
  @Allow('company.use')
  report(@Sender() caller: Caller, @ValidBody(newIssueSchema) report: NewIssue): Promise<Issue> {
    return this.issues.report(caller, report);
  }

  @Action(':id/status')
  @Allow('fleet.manage')
  move(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(statusMoveSchema) move: StatusMove,
  ): Promise<Issue> {
    return this.issues.move(caller, id, move);
  }

  @Action(':id/notes')
  @Allow('fleet.manage')
  addNote(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(newNoteSchema) { note }: NewNote,
  ): Promise<Issue> {
    return this.issues.addNote(caller, id, note);
  }

  @Action(':id/close')
  @Allow('fleet.manage')
  close(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(repairClosingSchema) closing: RepairClosing,
  ): Promise<Issue> {
    return this.issues.close(caller, id, closing);
  }
}
