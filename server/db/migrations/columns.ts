import type { ColumnDefinitionBuilder as Column } from "kysely";

// Landed migrations use these, so they never change. Dates and instants are ISO 8601 text on both databases.

export const primaryKey = (column: Column) => column.primaryKey().notNull();
export const required = (column: Column) => column.notNull();

/** The row goes when its owner does. Give the column an index, or each delete scans the table. */
export const ownedBy = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");

export const optionallyOwnedBy = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete("cascade");

/** The row outlives what it points at. */
export const pointsAt = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete("set null");
