import type { Company, CompanyEdit } from '@dutylane/domain/team/company';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { nextVersion, only } from '../database/rows';
import { inCompany, type Write } from '../database/scope';
import { companies } from '../database/tables/companies';
import { expenses } from '../database/tables/expenses';
import { shifts } from '../database/tables/schedule';
import type { Caller } from '../http/access';
import { invalidField } from '../http/refusal';

async function refuseIfShiftsExist(write: Write): Promise<void> {
  const [anyShift] = await write.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(inCompany(write, shifts))
    .limit(1);
  if (anyShift)
    throw invalidField(
      'timezone_fixed',
      'timezone',
      'The timezone cannot change once there are shifts.',
    );
}

@Injectable()
export class CompanyService {
  constructor(private readonly data: CompanyData) {}

  edit(caller: Caller, edit: CompanyEdit): Promise<Company> {
    return this.data.write(caller, async (write) => {
      const { company, db } = write;
      const version = nextVersion(company, edit.version);
      if (edit.timezone && edit.timezone !== company.timezone) await refuseIfShiftsExist(write);
      if (edit.currency && edit.currency !== company.currency) {
        // A company has one currency, so its amounts are relabelled. They are never converted.
        await db
          .update(expenses)
          .set({ currency: edit.currency })
          .where(inCompany(write, expenses));
      }
      return only(
        await db
          .update(companies)
          .set({ ...edit, version })
          .where(eq(companies.id, company.id))
          .returning(),
      );
    });
  }
}
