import type { FileFormat } from '@dutylane/domain/spreadsheets/format';
import type { ImportOptions } from '@dutylane/domain/spreadsheets/import';
import type { Plan } from '@dutylane/domain/spreadsheets/plan';
import type { ReadRow } from '@dutylane/domain/spreadsheets/read-rows';
import type { Scope, Write } from '../database/scope';

/** One kind of import. A preview stops after `plan`. */
export interface Importer<Values, New, Stored> {
  format: FileFormat<Values>;
  plan(scope: Scope, rows: ReadRow<Values>[], options: ImportOptions): Promise<Plan<New, Stored>>;
  save(write: Write, plan: Plan<New, Stored>): Promise<void>;
}
