import type { Holiday, NewHoliday } from '@dutylane/domain/schedule/holiday';
import {
  type GenerationSummary,
  type NewRule,
  type Rule,
  type RuleChangePreview,
  type RuleEdit,
  ruleLabel,
} from '@dutylane/domain/schedule/rule';
import { type Change, changesOf, type Command, type Origin } from './change';
import { listRead } from './read';

const ruleChanges = changesOf<Rule>('rule', '/rules');
const holidayChanges = changesOf<Holiday>('holiday', '/holidays');

export const rules = listRead<Rule>('/rules', { subject: 'rule' });
export const holidays = listRead<Holiday>('/holidays', { subject: 'holiday' });

export function addRule(input: NewRule, { id, company }: Origin): Change {
  const rule: Rule = {
    name: '',
    validTo: null,
    runsOnHolidays: false,
    ...input,
    id,
    companyId: company.id,
    lastGeneratedThrough: null,
    lastGeneratedOn: null,
    version: 1,
  };
  return ruleChanges.add(`New rule: ${ruleLabel(rule)}`, rule, { ...input, id });
}

export function previewEdit(rule: Rule, edit: RuleEdit): Command<RuleChangePreview> {
  return { method: 'POST', path: `/rules/${rule.id}/preview`, body: edit };
}

export function editRule(rule: Rule, edit: RuleEdit): Change {
  return ruleChanges.edit(`Changes to the rule ${ruleLabel(rule)}`, { ...rule, ...edit }, edit);
}

export function previewEnd(rule: Rule): Command<RuleChangePreview> {
  return { method: 'POST', path: `/rules/${rule.id}/preview-end` };
}

export function endRule(rule: Rule, today: string): Change {
  return ruleChanges.act(`Ending the rule ${ruleLabel(rule)}`, { ...rule, validTo: today }, 'end');
}

export const generate: Command<GenerationSummary> = {
  method: 'POST',
  path: '/rules/generate',
  slow: true,
};

export function addHoliday(input: NewHoliday, { id, company }: Origin): Change {
  return holidayChanges.add(
    `New holiday: ${input.name}`,
    { ...input, id, companyId: company.id },
    { ...input, id },
  );
}

export function removeHoliday(holiday: Holiday): Change {
  return holidayChanges.remove(`Removing ${holiday.name}`, holiday);
}
