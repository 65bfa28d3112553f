import { foldText } from '@bike/core/text/fold';
import { RiderError } from '../errors.ts';
import type { Trip, TripEdit } from './trip.ts';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 20_000;

/** Why a typed name cannot be saved, or null when it can. */
export function nameProblem(name: string): string | null {
  const { length } = [...oneLine(name)];
  if (length === 0) return 'Enter a name.';
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters.` : null;
}

/** Shortens a name that came from a file, without cutting a character in half. */
export function fitName(name: string): string {
  const characters = [...oneLine(name)];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** Shortens notes that came from a file or a merge, without cutting a character in half. */
export function fitNotes(notes: string): string {
  return notes.slice(0, MAX_NOTES_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

type Labels = Required<TripEdit> & Pick<Trip, 'startPlace'>;

/** The columns that hold a trip's words, tidied. Throws when one breaks its limit. */
export function labelColumns({
  name,
  notes,
  bike,
  inTotals,
  startPlace,
}: Labels): Labels & Pick<Trip, 'searchText'> {
  const problem = nameProblem(name);
  if (problem) throw new RiderError(problem);
  if (notes.length > MAX_NOTES_LENGTH)
    throw new RiderError(`Notes hold at most ${MAX_NOTES_LENGTH} characters.`);
  const tidy = { name: oneLine(name), notes: notes.replaceAll('\0', ''), bike: fitName(bike ?? '') || null };
  return {
    ...tidy,
    inTotals,
    startPlace,
    searchText: foldText([tidy.name, tidy.notes, startPlace].join('\n')),
  };
}

function oneLine(text: string): string {
  return text.replace(/[\s\0]+/g, ' ').trim();
}
