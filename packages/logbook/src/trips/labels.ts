import { foldText } from '@bike/core/text/fold';
import { RiderError } from '../errors.ts';
import type { TripProblem } from './problems.ts';

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 20_000;

/** Why a typed name cannot be saved, or null when it can. */
export function nameProblem(name: string): TripProblem | null {
  const { length } = [...oneLine(name)];
  if (length === 0) return { code: 'name-empty' };
  return length > MAX_NAME_LENGTH ? { code: 'name-too-long', max: MAX_NAME_LENGTH } : null;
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

/** Throws when the name breaks its limits. */
export function tidyName(name: string): string {
  const problem = nameProblem(name);
  if (problem) throw new RiderError(problem);
  return oneLine(name);
}

/** Throws when the notes are too long. */
export function tidyNotes(notes: string): string {
  if (notes.length > MAX_NOTES_LENGTH)
    throw new RiderError({ code: 'notes-too-long', max: MAX_NOTES_LENGTH });
  return notes.replaceAll('\0', '');
}

export const isSameLabel = (a: string, b: string): boolean => foldText(a) === foldText(b);

/** Each once, and in one order, so that equal sets are equal values. */
export function tidyTags(tags: readonly string[]): readonly string[] {
  const given = tags.map(fitName).filter(Boolean);
  return given.filter((tag, i) => given.findIndex((other) => isSameLabel(tag, other)) === i).sort();
}

function oneLine(text: string): string {
  return text.replace(/[\s\0]+/g, ' ').trim();
}
