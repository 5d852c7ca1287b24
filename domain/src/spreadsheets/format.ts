/** What each kind of import declares, so that one reader serves them all. */
import { violation } from '../api/problem';
import type { CellReader } from './cells';
import type { ImportOptions, ImportQuestion } from './import';

export interface FieldFormat<Value = unknown> {
  label: string;
  /** What its column is usually called, the surest name first. */
  names: string[];
  read: CellReader<Value>;
  /** If the field has a column, a row that leaves it empty is left out. */
  required?: boolean;
}

export interface FileFormat<Values> {
  fields: { [Name in keyof Values]-?: FieldFormat<Values[Name]> };
  /** What must be asked of a file that has columns for only some of the fields. */
  questions: (has: (field: keyof Values) => boolean, options: ImportOptions) => ImportQuestion[];
}

export function fieldsOf<Values>(format: FileFormat<Values>): [string, FieldFormat][] {
  return Object.entries<FieldFormat>(format.fields);
}

export function columnNeeded(field: string, what: string): ImportQuestion {
  return violation('column_needed', field, `No column was found for the ${what}. Choose one.`);
}

/** Each subject with each ending: "unit number", "unit id", "truck number", "truck id". */
export function namesFrom(subjects: string[], endings: string[]): string[] {
  return subjects.flatMap((subject) => endings.map((ending) => `${subject} ${ending}`));
}
