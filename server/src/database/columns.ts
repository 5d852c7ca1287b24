import {
  type AnyPgColumn,
  customType,
  foreignKey,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';

/** As PostgreSQL gives every shift's start and end: "2027-01-12 06:00:00+00". */
const WHOLE_SECOND_IN_UTC = /^.{19}\+00$/;

/** A week has thousands of instants, and going through `Date` is slow. */
function isoTextOf(stored: string): string {
  if (!WHOLE_SECOND_IN_UTC.test(stored)) return new Date(stored).toISOString();
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.000Z`;
}

/** An instant that is read and written as ISO 8601 text in UTC, as the API gives it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: isoTextOf,
});

/** A foreign key that includes the company, so that an id cannot reach another company's record. */
export function sameCompany(
  name: string,
  columns: [companyId: AnyPgColumn, id: AnyPgColumn],
  foreignColumns: [companyId: AnyPgColumn, id: AnyPgColumn],
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns });
}
