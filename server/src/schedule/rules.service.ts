import { type Page, wholeList } from '@dutylane/domain/api/page';
import {
  checkRule,
  hasRuleEnded,
  type NewRule,
  type Rule,
  type RuleChangePreview,
  type RuleEdit,
} from '@dutylane/domain/schedule/rule';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { nextVersion, only } from '../database/rows';
import { inCompany, isAnyOf, type Scope, type Write } from '../database/scope';
import { rules } from '../database/tables/schedule';
import { members } from '../database/tables/team';
import type { Caller } from '../http/access';
import { invalidField, notFound, refuseIfAny } from '../http/refusal';
import { applyRuleChange, loadRuleChange } from './rule-changes';
import { loadRule, loadRules } from './slot-queries';

async function refuseIfFaulty(scope: Scope, rule: NewRule): Promise<void> {
  refuseIfAny(checkRule(rule));
  const drivers = await scope.db
    .select({ displayName: members.displayName, active: members.active })
    .from(members)
    .where(inCompany(scope, members, isAnyOf(members.uid, rule.driverUids)));
  if (drivers.length < rule.driverUids.length) throw notFound('member');
  const inactive = drivers.find((driver) => !driver.active);
  if (inactive)
    throw invalidField('driver_inactive', 'driverUids', `${inactive.displayName} is deactivated.`);
}

async function edited(scope: Scope, rule: Rule, edit: RuleEdit): Promise<Rule> {
  const after = { ...rule, ...edit, version: nextVersion(rule, edit.version) };
  await refuseIfFaulty(scope, after);
  return after;
}

/** Today's slot still runs. A rule that had not begun is left with no dates at all. */
function ended(scope: Scope, rule: Rule): Rule {
  if (hasRuleEnded(rule, scope.today)) return rule;
  return { ...rule, validTo: scope.today, version: nextVersion(rule) };
}

async function preview(scope: Scope, before: Rule, after: Rule): Promise<RuleChangePreview> {
  const { moved, cancelled, kept } = await loadRuleChange(scope, before, after);
  return { moved: moved.length, cancelled: cancelled.length, kept: kept.length };
}

async function save(write: Write, before: Rule, after: Rule): Promise<Rule> {
  await applyRuleChange(write, await loadRuleChange(write, before, after));
  return only(await write.db.update(rules).set(after).where(eq(rules.id, before.id)).returning());
}

@Injectable()
export class RulesService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller): Promise<Page<Rule>> {
    return wholeList(await loadRules(this.data.view(caller)));
  }

  add(caller: Caller, rule: NewRule): Promise<Rule> {
    return this.data.write(caller, async (write) => {
      await refuseIfFaulty(write, rule);
      return only(
        await write.db
          .insert(rules)
          .values({ ...rule, companyId: write.company.id })
          .returning(),
      );
    });
  }

  async previewEdit(caller: Caller, id: string, edit: RuleEdit): Promise<RuleChangePreview> {
    const view = this.data.view(caller);
    const rule = await loadRule(view, id);
    return preview(view, rule, await edited(view, rule, edit));
  }

  edit(caller: Caller, id: string, edit: RuleEdit): Promise<Rule> {
    return this.data.write(caller, async (write) => {
      const rule = await loadRule(write, id);
      return save(write, rule, await edited(write, rule, edit));
    });
  }

  async previewEnd(caller: Caller, id: string): Promise<RuleChangePreview> {
    const view = this.data.view(caller);
    const rule = await loadRule(view, id);
    return preview(view, rule, ended(view, rule));
  }

  end(caller: Caller, id: string): Promise<Rule> {
    return this.data.write(caller, async (write) => {
      const rule = await loadRule(write, id);
      return save(write, rule, ended(write, rule));
    });
  }
}
