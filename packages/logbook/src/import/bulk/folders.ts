import { SCRATCH_FOLDER } from '../../files/ports.ts';

/** The chosen files are kept here while their import runs, since a picker's grant ends with the launch. */
export const keptFolderOf = (importId: string): string => `imports/${importId}`;
export const scratchFolderOf = (importId: string): string => `${SCRATCH_FOLDER}/imports/${importId}`;
