import { type Page, wholeList } from '@dutylane/domain/api/page';
import { compareNames } from '@dutylane/domain/text/compare-names';
import {
  compareTypes,
  type NewType,
  type TimeOffType,
  type TypeEdit,
} from '@dutylane/domain/time-off/type';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CompanyData } from '../database/company-data';
import { nextVersion, only } from '../database/rows';
import type { Scope } from '../database/scope';
import { timeOffTypes } from '../database/tables/time-off';
import type { Caller } from '../http/access';
import { invalidField } from '../http/refusal';
import { loadType, loadTypes } from './request-queries';

async function refuseIfNameTaken(scope: Scope, name: string, ownId?: string): Promise<void> {
  const types = await loadTypes(scope);
  if (types.some((type) => type.id !== ownId && compareNames(type.name, name) === 0)) {
    throw invalidField('name_taken', 'name', 'Another type already has this name.');
  }
}

@Injectable()
export class TypesService {
  constructor(private readonly data: CompanyData) {}

  async list(caller: Caller): Promise<Page<TimeOffType>> {
    const types = await loadTypes(this.data.view(caller));
    return wholeList(types.sort(compareTypes));
  }

  add(caller: Caller, type: NewType): Promise<TimeOffType> {
    return this.data.write(caller, async (write) => {
      await refuseIfNameTaken(write, type.name);
      return only(
        await write.db
          .insert(timeOffTypes)
          .values({ ...type, companyId: write.company.id })
          .returning(),
      );
    });
  }

  edit(caller: Caller, id: string, edit: TypeEdit): Promise<TimeOffType> {
    return this.data.write(caller, async (write) => {
      const version = nextVersion(await loadType(write, id), edit.version);
      if (edit.name) await refuseIfNameTaken(write, edit.name, id);
      return only(
        await write.db
          .update(timeOffTypes)
          .set({ ...edit, version })
          .where(eq(timeOffTypes.id, id))
          .returning(),
      );
    });
  }
}
