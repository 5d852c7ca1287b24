/** What each kind of import declares, so that one reader serves them all. */
import { violation } from '../api/problem';
import type { CellReader } from './cells';
import type { ImportOptions, ImportQuestion } from './import';

/** What there is to go by when a heading has several meanings. */
export interface ColumnClues {
  /** The column's first values. */
  texts: string[];
  /** All of the file's headings, in the form "unitnumber". */
  headingKeys: string[];
}

/** A heading that means a field only in some files. */
export interface VagueName {
  name: string;
  fits: (clues: ColumnClues) => boolean;
}

export interface FieldFormat<Value = unknown> {
  label: string;
  /** What its column is usually called, the surest name first. */
  names: (string | VagueName)[];
  read: CellReader<Value>;
  /** Dates need an order. A comma can split an amount, which shows as figures among words. */
  holds?: 'dates' | 'amounts' | 'words';
  /** If the field has a column, a row that leaves it empty is left out. */
  required?: boolean;
}

export interface FileFormat<Values> {
  fields: { [Name in keyof Values]-?: FieldFormat<Values[Name]> };
  /** Headings that, past the first column, are more likely a row's value. */
  alsoValues?: string[];
  /** What must be asked of a file that has columns for only some of the fields. */
  questions: (has: (field: keyof Values) => boolean, options: ImportOptions) => ImportQuestion[];
}

export function fieldsOf<Values>(format: FileFormat<Values>): [string, FieldFormat][] {
  return Object.entries<FieldFormat>(format.fields);
}

export function columnNeeded(field: string, what: string): ImportQuestion {
  return violation('column_needed', field, `No column was found for the ${what}. Choose one.`);
}

export function onlyIf(fits: VagueName['fits'], names: string[]): VagueName[] {
  return names.map((name) => ({ name, fits }));
}

export function mostOf(texts: string[], test: (text: string) => boolean): boolean {
  return texts.filter(test).length > texts.length / 2;
}

/** Each subject with each ending: "unit number", "unit id", "truck number", "truck id". */
export function namesFrom(subjects: string[], endings: string[]): string[] {
  return subjects.flatMap((subject) => endings.map((ending) => `${subject} ${ending}`));
}
