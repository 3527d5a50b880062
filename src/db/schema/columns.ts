import { sql } from 'drizzle-orm';
import {
  check,
  integer,
  text,
  type CheckBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { FORMATS, MODES } from '@/lacrosse/formats';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builder types. */
export function defineFlag(defaultValue = false) {
  return integer({ mode: 'boolean' }).notNull().default(defaultValue);
}

export function defineJson<Value>() {
  return text({ mode: 'json' }).$type<Value>();
}

export function defineVariantColumns() {
  return { mode: text({ enum: MODES }).notNull(), format: text({ enum: FORMATS }).notNull() };
}
/* eslint-enable @typescript-eslint/explicit-function-return-type */

export function checkRange(column: SQLiteColumn, min: number, max: number): CheckBuilder {
  return check(`${column.name}_range`, sql.raw(`"${column.name}" between ${min} and ${max}`));
}

export function checkEnum(column: SQLiteColumn): CheckBuilder {
  const values = (column.enumValues ?? []).map((value) => `'${value}'`).join(', ');
  return check(`${column.name}_enum`, sql.raw(`"${column.name}" in (${values})`));
}

export function checkNameLength(): CheckBuilder {
  return check('name_length', sql.raw(`length("name") between 1 and ${MAX_NAME_LENGTH}`));
}
