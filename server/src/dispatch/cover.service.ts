import { oneDay } from '@dutylane/domain/calendar/dates';
import {
  candidatesFor,
  type Cover,
  type CoverOptions,
  nextGap,
  vacancyIn,
} from '@dutylane/domain/dispatch/cover';
import { coverageOf, type SlotCoverage, type SlotKey } from '@dutylane/domain/schedule/coverage';
import type { Shift } from '@dutylane/domain/schedule/shift';
import type { Slot } from '@dutylane/domain/schedule/slots';
import { clockLabel, timesOf } from '@dutylane/domain/schedule/timing';
import { Injectable } from '@nestjs/common';
import { CompanyData } from '../database/company-data';
import { found } from '../database/rows';
import type { Scope } from '../database/scope';
import type { Caller } from '../http/access';
import { conflict } from '../http/refusal';
import { loadRoster } from '../schedule/load-roster';
import { loadStaffing } from '../schedule/slot-queries';
import { assignCover } from './assign-cover';

async function loadSlot(
  scope: Scope,
  { ruleId, date }: SlotKey,
): Promise<{ slot: Slot; coverage: SlotCoverage }> {
  const { slots, crews, timezone, absences } = await loadStaffing(scope, oneDay(date));
  const slot = found(
    slots.filter(({ rule }) => rule.id === ruleId),
    'slot',
  );
  return {
    slot,
    coverage: coverageOf(slot, crews, timezone, absences),
  };
}

@Injectable()
export class CoverService {
  constructor(private readonly data: CompanyData) {}

  async options(caller: Caller, key: SlotKey): Promise<CoverOptions> {
    const view = this.data.view(caller);
    const { slot, coverage } = await loadSlot(view, key);
    const gap = nextGap(coverage, view.now);
    if (!gap) return { slot: coverage, gap: null, shift: null, available: [], unavailable: [] };

    const vacancy = vacancyIn(gap, slot, view.now, view.company.timezone);
    const roster = await loadRoster(view, oneDay(vacancy.when.date));
    return {
      slot: coverage,
      gap,
      shift: timesOf(vacancy.when),
      ...candidatesFor(vacancy, roster, { slot }),
    };
  }

  assign(caller: Caller, cover: Cover): Promise<Shift> {
    return this.data.write(caller, async (write) => {
      const { slot, coverage } = await loadSlot(write, cover);
      const gap = nextGap(coverage, write.now);
      if (!gap) throw conflict('already_covered', 'This slot no longer needs cover.');
      if (clockLabel(gap) !== clockLabel(cover)) {
        throw conflict('gap_changed', `The time that needs cover is now ${clockLabel(gap)}.`);
      }
      return assignCover(
        write,
        vacancyIn(gap, slot, write.now, write.company.timezone),
        cover.driverUid,
      );
    });
  }
}
