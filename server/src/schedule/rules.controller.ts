import type { Page } from '@dutylane/domain/api/page';
import {
  type NewRule,
  newRuleSchema,
  type Rule,
  type RuleChangePreview,
  type RuleEdit,
  ruleEditSchema,
} from '@dutylane/domain/schedule/rule';
import { Controller, Get, Patch, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Action, Id, ValidBody } from '../http/input';
import { RulesService } from './rules.service';

@Controller('rules')
export class RulesController {
  constructor(private readonly rules: RulesService) {}

  @Get()
  @Allow('schedule.manage')
  list(@Sender() caller: Caller): Promise<Page<Rule>> {
    return this.rules.list(caller);
  }

  @Post()
  @Allow('schedule.manage')
  add(@Sender() caller: Caller, @ValidBody(newRuleSchema) rule: NewRule): Promise<Rule> {
    return this.rules.add(caller, rule);
  }

  @Action(':id/preview')
  @Allow('schedule.manage')
  previewEdit(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(ruleEditSchema) edit: RuleEdit,
  ): Promise<RuleChangePreview> {
    return this.rules.previewEdit(caller, id, edit);
  }

  @Patch(':id')
  @Allow('schedule.manage')
  edit(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(ruleEditSchema) edit: RuleEdit,
  ): Promise<Rule> {
    return this.rules.edit(caller, id, edit);
  }

  @Action(':id/preview-end')
  @Allow('schedule.manage')
  previewEnd(@Sender() caller: Caller, @Id() id: string): Promise<RuleChangePreview> {
    return this.rules.previewEnd(caller, id);
  }

  @Action(':id/end')
  @Allow('schedule.manage')
  end(@Sender() caller: Caller, @Id() id: string): Promise<Rule> {
    return this.rules.end(caller, id);
  }
}
