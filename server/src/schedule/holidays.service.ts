import { type Page, wholeList } from '@dutylane/domain/api/page';
import type { Holiday, NewHoliday } from '@dutylane/domain/schedule/holiday';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { found } from '../database/rows';
import { inCompany, isAnyOf, type Write } from '../database/scope';
import { holidays, rules, shifts } from '../database/tables/schedule';
import type { Caller } from '../http/access';
import { invalidField } from '../http/refusal';
import { tellDrivers } from './shift-alerts';
import { cancelShifts } from './shift-changes';
import { loadFutureShifts } from './shift-queries';
import { loadRules } from './slot-queries';

/** Cancels what Generate would not have made, had it known of the holiday. */
async function clearGeneratedShifts(write: Write, holiday: Holiday): Promise<void> {
  const resting = await loadRules(write, eq(rules.runsOnHolidays, false));
  const generated = await loadFutureShifts(
    write,
    eq(shifts.date, holiday.date),
    eq(shifts.pinned, false),
    isAnyOf(
      shifts.ruleId,
      resting.map((rule) => rule.id),
    ),
  );
  await cancelShifts(write, generated, 'holiday');
  tellDrivers(write, generated, `Cancelled for ${holiday.name}`);
}

@Injectable()
export class HolidaysService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller): Promise<Page<Holiday>> {
    const view = this.data.view(caller);
    return wholeList(
      await view.db.select().from(holidays).where(inCompany(view, holidays)).orderBy(holidays.date),
    );
  }

  add(caller: Caller, input: NewHoliday): Promise<Holiday> {
    return this.data.write(caller, async (write) => {
      const [holiday] = await write.db
        .insert(holidays)
        .values({ ...input, companyId: write.company.id })
        .onConflictDoNothing({ target: [holidays.companyId, holidays.date] })
        .returning();
      if (!holiday)
        throw invalidField('already_holiday', 'date', 'That date is already a holiday.');
      await clearGeneratedShifts(write, holiday);
      return holiday;
    });
  }

  remove(caller: Caller, id: string): Promise<Holiday> {
    return this.data.write(caller, async (write) => {
      const isThisHoliday = inCompany(write, holidays, eq(holidays.id, id));
      return found(await write.db.delete(holidays).where(isThisHoliday).returning(), 'holiday');
    });
  }
}
