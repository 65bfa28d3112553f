import { foldText } from '@bike/core/text/fold';
import { z } from 'zod';
import type { Field, Role } from './field.ts';
import { TRIP_FIELDS } from './fields.ts';

// What every list of a trip's fields is made from.

type Fields = typeof TRIP_FIELDS;
export type FieldName<Its extends Role = Role> = {
  [Name in keyof Fields]: Fields[Name]['role'] extends Its ? Name : never;
}[keyof Fields];
export type FieldValues<Name extends FieldName = FieldName> = {
  readonly [Each in Name]: z.output<Fields[Each]['schema']>;
};
type DefaultedName = {
  [Name in keyof Fields]: Fields[Name]['schema'] extends z.ZodDefault ? Name : never;
}[keyof Fields];

type Towns = { readonly towns: readonly string[] | null };

const fields: Record<FieldName, Field<Role, unknown, z.ZodType>> = TRIP_FIELDS;

export const FIELD_NAMES = Object.keys(fields) as FieldName[];
export const EDITABLE_FIELDS = namesOf('editable');
export const INHERITED_FIELDS = namesOf('inherited');

function namesOf<Its extends Role>(role: Its): FieldName<Its>[] {
  return FIELD_NAMES.filter((name): name is FieldName<Its> => fields[name].role === role);
}

export function mapFields<Name extends FieldName>(
  names: readonly Name[],
  valueOf: (name: Name) => unknown,
): FieldValues<Name> {
  return Object.fromEntries(names.map((name) => [name, valueOf(name)])) as FieldValues<Name>;
}

/** Every field's column, or every field's schema. */
export function partOfEachField<Part extends 'column' | 'schema'>(
  part: Part,
): { [Name in FieldName]: Fields[Name][Part] } {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, fields[name][part]])) as never;
}

export function pickFields<Name extends FieldName>(
  names: readonly Name[],
  trip: FieldValues<NoInfer<Name>>,
): FieldValues<Name> {
  return mapFields(names, (name) => trip[name]);
}

export function withDefaults(given: Omit<FieldValues, DefaultedName> & Partial<FieldValues>): FieldValues {
  return mapFields(FIELD_NAMES, (name) =>
    given[name] === undefined ? z.parse(fields[name].schema, undefined) : given[name],
  );
}

/** For one trip, its own values. */
export function combineFields<Name extends FieldName>(
  names: readonly Name[],
  trips: readonly FieldValues<NoInfer<Name>>[],
): FieldValues<Name> {
  return mapFields(names, (name) => {
    const values = trips.map((trip) => trip[name]);
    return values.length > 1 && fields[name].combine ? fields[name].combine(values) : values[0];
  });
}

export function differIn<Name extends FieldName>(
  name: Name,
  a: FieldValues<NoInfer<Name>>,
  b: FieldValues<NoInfer<Name>>,
): boolean {
  return JSON.stringify(a[name]) !== JSON.stringify(b[name]);
}

/** The columns that an edit can change, as they are stored. Throws when a value breaks its limit. */
export function editedColumns(
  trip: FieldValues & Towns,
): FieldValues<FieldName<'editable'>> & { searchText: string } {
  const tidy = mapFields(EDITABLE_FIELDS, (name) =>
    fields[name].tidy ? fields[name].tidy(trip[name]) : trip[name],
  );
  const isIndoor = tidy.isIndoor || (!trip.hasPlaces && trip.source !== 'manual');
  return {
    ...tidy,
    inTotals: tidy.inTotals && trip.kind === 'ride',
    isIndoor,
    searchText: searchTextOf({ ...trip, ...tidy, isIndoor }),
  };
}

export function searchTextOf({
  name,
  notes,
  startPlace,
  tags,
  isIndoor,
  towns,
}: FieldValues & Towns): string {
  return foldText([name, notes, startPlace, ...tags, ...((!isIndoor && towns) || [])].join('\n'));
}

/** Undefined for a field that is no set. */
export function membersOf<Name extends FieldName>(
  name: Name,
  trip: FieldValues<NoInfer<Name>>,
): readonly string[] | undefined {
  return fields[name].isSet ? (trip[name] as readonly string[]) : undefined;
}
