import type { z } from 'zod';

/**
 * - `editable`: the rider's to change. Edits sync, repairs carry them on, and Undo carries them back.
 * - `inherited`: set once, and handed on to the results of a repair.
 * - `own`: belongs to this very trip, so the results of a repair get theirs afresh.
 */
export type Role = 'editable' | 'inherited' | 'own';

export interface FieldRules<Value> {
  /** What is stored for a given value. Throws for one that cannot be. */
  tidy?(value: Value): Value;
  /** One value for trips that are merged, given in order of time. Without this rule, the first. */
  combine?(values: readonly Value[]): Value;
  /** A list of texts, in which rival edits of two devices are merged member by member. */
  readonly isSet?: boolean;
}

export interface Field<Its extends Role, Column, Schema extends z.ZodType> extends FieldRules<
  z.output<Schema>
> {
  readonly role: Its;
  readonly column: Column;
  /** What is accepted from the cloud and from archives. */
  readonly schema: Schema;
}

const fieldOf =
  <Its extends Role>(role: Its) =>
  <Column, Schema extends z.ZodType>(
    column: Column,
    schema: Schema,
    rules: FieldRules<z.output<Schema>> = {},
  ): Field<Its, Column, Schema> => ({ role, column, schema, ...rules });

export const editable = fieldOf('editable');
export const inherited = fieldOf('inherited');
export const own = fieldOf('own');
