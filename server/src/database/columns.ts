import {
  type AnyPgColumn,
  customType,
  foreignKey,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';

/** An instant that is read and written as ISO 8601 text in UTC, as the API gives it. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

/** A foreign key that includes the company, so that an id cannot reach another company's record. */
export function sameCompany(
  name: string,
  columns: [companyId: AnyPgColumn, id: AnyPgColumn],
  foreignColumns: [companyId: AnyPgColumn, id: AnyPgColumn],
): ForeignKeyBuilder {
  return foreignKey({ name, columns, foreignColumns });
}
