import { lastDateToGenerate } from '@dutylane/domain/planner/horizon';
import { planShifts } from '@dutylane/domain/planner/plan';
import type { GenerationSummary, Rule } from '@dutylane/domain/schedule/rule';
import type { Slot } from '@dutylane/domain/schedule/slots';
import { Injectable } from '@nestjs/common';
import { CompanyData } from '../database/company-data';
import type { Write } from '../database/scope';
import type { Caller } from '../http/access';
import { inSlices } from '../in-slices';
import { tellDrivers } from '../schedule/shift-alerts';
import { lastsUntil, loadRule, loadRules } from '../schedule/slot-queries';
import { loadPlanning } from './load-planning';
import { markGenerated, saveDuties } from './save-plan';

async function generate(write: Write, rules: Rule[]): Promise<GenerationSummary> {
  const lastDateOf = (rule: Rule): string =>
    lastDateToGenerate(rule, write.now, write.company.timezone);
  const isAskedFor = ({ rule, when }: Slot): boolean =>
    rules.some(({ id }) => id === rule.id) && when.date <= lastDateOf(rule);

  const { roster, exclusions, upcoming } = await loadPlanning(write);
  const slots = upcoming.filter(isAskedFor);
  const laterSlots = upcoming.filter((slot) => !isAskedFor(slot));
  const plan = await inSlices(planShifts({ roster, slots, laterSlots, exclusions }));

  tellDrivers(write, await saveDuties(write, plan.duties), 'Added to your schedule');
  await markGenerated(write, rules, lastDateOf);
  return { created: plan.duties.length, shortSlots: plan.shortSlots };
}

@Injectable()
export class GenerationService {
  constructor(private readonly data: CompanyData) {}

  generateAll(caller: Caller): Promise<GenerationSummary> {
    return this.data.write(caller, async (write) =>
      generate(write, await loadRules(write, lastsUntil(write.today))),
    );
  }

  generateOne(caller: Caller, id: string): Promise<GenerationSummary> {
    return this.data.write(caller, async (write) => generate(write, [await loadRule(write, id)]));
  }
}
